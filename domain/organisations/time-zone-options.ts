import timeZoneRows from './time-zone-rows.json';

/** The form of `time-zone-rows.json`, which `npm run time-zones` generates. Lists are joined by "|". */
export type TimeZoneRow = [
  ids: string,
  country: string,
  mainCities: string,
  abbreviations: string,
  offsetMinutes: number,
  longName: string,
];

export interface TimeZoneOption {
  id: string;
  /** `id`, then its earlier names and the time zones that keep the same time in that country. */
  ids: string[];
  city: string;
  country: string;
  mainCities: string[];
  /** For standard and summer time, such as "GMT BST". */
  abbreviations: string;
  /** From UTC, in standard time. */
  offsetMinutes: number;
  /** Such as "Pacific Time". */
  longName: string;
}

/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(id: string): string {
  return id.replace(/.*\//, '').replaceAll('_', ' ');
}

function toTimeZoneOption(row: TimeZoneRow): TimeZoneOption {
  const [joinedIds, country, joinedCities, abbreviations, offsetMinutes, longName] = row;
  const ids = joinedIds.split('|');
  const id = ids[0] ?? joinedIds;
  const mainCities = joinedCities.split('|');
  return { id, ids, city: getTimeZoneCity(id), country, mainCities, abbreviations, offsetMinutes, longName };
}

let options: readonly TimeZoneOption[] | undefined;

/** Hermes has no `Intl.supportedValuesOf`, so the options are bundled. They are parsed on first use. */
export function listTimeZoneOptions(): readonly TimeZoneOption[] {
  options ??= (timeZoneRows as TimeZoneRow[]).map(toTimeZoneOption);
  return options;
}

export function findTimeZoneOption(timeZone: string): TimeZoneOption | undefined {
  return listTimeZoneOptions().find(({ ids }) => ids.includes(timeZone));
}
