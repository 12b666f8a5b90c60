import timeZoneRows from '@/domain/organisations/time-zone-rows.json';

import { createTimeZoneRows } from './create-time-zone-rows';

it('matches the bundled rows, which `npm run time-zones` regenerates', () => {
  expect(createTimeZoneRows()).toEqual(timeZoneRows);
});
