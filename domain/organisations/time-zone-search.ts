import { normaliseText } from '@/domain/text/normalise-text';

import { findTimeZoneOption, listTimeZoneOptions, type TimeZoneOption } from './time-zone-options';

const wordsByOption = new WeakMap<TimeZoneOption, string[]>();

function splitIntoWords(text: string): string[] {
  return normaliseText(text.replace(/['’.]/g, '')).match(/[^\s,/_-]+/g) ?? [];
}

/** Returns "UK" for "United Kingdom", and nothing for a country of one word. */
function getCountryInitials(country: string): string {
  const initials = country.match(/\b[A-Z]/g) ?? [];
  return initials.length > 1 ? initials.join('') : '';
}

function getSearchWords(option: TimeZoneOption): string[] {
  const { ids, country, mainCities, abbreviations, longName } = option;
  const words =
    wordsByOption.get(option) ??
    splitIntoWords(
      [...ids, ...mainCities, country, getCountryInitials(country), abbreviations, longName].join(' '),
    );
  wordsByOption.set(option, words);
  return words;
}

/**
 * Returns the time zones in which each word of `query` starts a word of a city, country, name or abbreviation.
 * Whole-word matches come first ("UK" before "Ukraine"), and among equal matches `leadingIds`.
 */
export function searchTimeZones(query: string, leadingIds: readonly string[] = []): TimeZoneOption[] {
  const terms = splitIntoWords(query);

  function getRank(option: TimeZoneOption): number {
    const isWholeWordMatch = terms.every((term) => getSearchWords(option).includes(term));
    const isLeading = leadingIds.some((id) => option.ids.includes(id));
    return (isWholeWordMatch ? 0 : 2) + (isLeading ? 0 : 1);
  }

  return listTimeZoneOptions()
    .filter((option) => terms.every((term) => getSearchWords(option).some((word) => word.startsWith(term))))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Returns "London, United Kingdom", or the id itself for a time zone that is not listed. */
export function describeTimeZone(timeZone: string): string {
  const option = findTimeZoneOption(timeZone);
  return option ? `${option.city}, ${option.country}` : timeZone.replaceAll('_', ' ');
}
