import timeZones from '@vvo/tzdb/raw-time-zones.json';

import { getTimeZoneCity, type TimeZoneRow } from '@/domain/organisations/time-zone-options';

const UTC_ROW: TimeZoneRow = ['UTC|Etc/UTC|GMT', 'Worldwide', '', 'UTC', 0, 'Coordinated Universal Time'];

/** Keeps the fields of `@vvo/tzdb` that the app uses, which are a third of its size. */
export function createTimeZoneRows(): TimeZoneRow[] {
  const rows = [...timeZones]
    .sort((first, second) => getTimeZoneCity(first.name).localeCompare(getTimeZoneCity(second.name), 'en'))
    .map((zone): TimeZoneRow => [
      [...new Set([zone.name, ...zone.group])].join('|'),
      zone.countryName,
      zone.mainCities.join('|'),
      [zone.abbreviation, zone.dstAbbreviation].join(' ').trim(),
      zone.rawOffsetInMinutes,
      zone.alternativeName,
    ]);
  return [UTC_ROW, ...rows];
}
