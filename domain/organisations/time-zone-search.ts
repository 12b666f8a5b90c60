import { normaliseText } from '@/domain/text/normalise-text';

import timeZoneOptions from './time-zone-options.json';

/**
 * Hermes has no `Intl.supportedValuesOf`, so the options are bundled. They come from the IANA database's
 * zone.tab. An id is the CLDR spelling ("Asia/Calcutta"), which older phones also know.
 */
interface TimeZoneOption {
  id: string;
  city: string;
  country: string;
}

/** Matches each word of `query` against the city, the country and the id, and lists `leadingIds` first. */
export function searchTimeZones(query: string, leadingIds: readonly string[] = []): TimeZoneOption[] {
  const words = normaliseText(query).split(' ');
  const matches = timeZoneOptions.filter(({ id, city, country }) => {
    const searchText = normaliseText(`${city} ${country} ${id}`);
    return words.every((word) => searchText.includes(word));
  });
  return [
    ...matches.filter(({ id }) => leadingIds.includes(id)),
    ...matches.filter(({ id }) => !leadingIds.includes(id)),
  ];
}

/** Returns "London, United Kingdom", or the id itself for a time zone that is not listed. */
export function describeTimeZone(timeZone: string): string {
  const option = timeZoneOptions.find(({ id }) => id === timeZone);
  return option ? `${option.city}, ${option.country}` : timeZone.replaceAll('_', ' ');
}
