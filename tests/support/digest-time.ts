import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { DIGEST_HOUR } from '@/domain/digests/digest';

/** Returns the digest's hour, `dayCount` days from now. */
export function getDigestTime(dayCount: number, timeZone = 'Europe/London') {
  const day = addDays(TZDate.tz(timeZone), dayCount);
  return set(day, { hours: DIGEST_HOUR, minutes: 0, seconds: 0, milliseconds: 0 }).getTime();
}
