import { writeFileSync } from 'node:fs';

import { createTimeZoneRows } from '@/dev/time-zones/create-time-zone-rows';

const lines = createTimeZoneRows().map((row) => JSON.stringify(row));
writeFileSync('domain/organisations/time-zone-rows.json', `[\n${lines.join(',\n')}\n]\n`);
