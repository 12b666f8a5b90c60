import { isExists } from 'date-fns/isExists';

import { addCalendarDays } from '@/domain/dates/calendar-date';
import { normaliseText } from '@/domain/text/normalise-text';

export const DATE_ORDERS = ['day_first', 'month_first', 'year_first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];
/** The `YYYY-MM-DD` date that a text means under each order in which it is valid. */
type DateReadings = Partial<Record<DateOrder, string>>;

/** Each month's names in English, German, French and Spanish. The start of a name abbreviates it. */
const MONTH_NAMES = [
  ['january', 'janner', 'janvier', 'enero'],
  ['february', 'fevrier', 'febrero'],
  ['march', 'maerz', 'mrz', 'mars', 'marzo'],
  ['april', 'avril', 'abril'],
  ['may', 'mai', 'mayo'],
  ['june', 'juin', 'junio'],
  ['july', 'juillet', 'julio'],
  ['august', 'aout', 'agosto'],
  ['september', 'septembre', 'septiembre'],
  ['october', 'oktober', 'octobre', 'octubre'],
  ['november', 'novembre', 'noviembre'],
  ['december', 'dezember', 'decembre', 'diciembre'],
];
const MIN_ABBREVIATION_LENGTH = 3;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_PATTERN = /(t|,? |,? at )\d{1,2}:\d\d.*$/;
// Systems write zeros, or the first day that they can store, for "no date".
const PLACEHOLDER_PATTERN = /^[0\s./:-]+$/;
const PLACEHOLDER_DATES = ['1753-01-01', '1899-12-30', '1899-12-31', '1900-01-01', '1970-01-01'];
// Days since the spreadsheet epoch, from 1954 to 2173, or 31 December 9999.
const DAY_NUMBER_PATTERN = /^([2-9]\d{4}|2958465)([.,]\d+)?$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const MAX_DATE_LENGTH = 60;
/** A two-digit year below this is in the 2000s, as in Excel. */
const CENTURY_PIVOT = 50;

function createDate(yearText = '', monthText = '', dayText = ''): string | undefined {
  if (!/^(\d\d|[1-9]\d{3})-\d\d?-\d\d?$/.test(`${yearText}-${monthText}-${dayText}`)) return undefined;

  const century = Number(yearText) < CENTURY_PIVOT ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  if (!isExists(Number(year), Number(monthText) - 1, Number(dayText))) return undefined;
  return `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}

/** Returns 0 unless `word` names or abbreviates exactly one month. */
function findMonthNumber(word: string): number {
  const [month, otherMonth] = MONTH_NAMES.filter((names) => names.some((name) => name.startsWith(word)));
  return month && !otherMonth && word.length >= MIN_ABBREVIATION_LENGTH ? MONTH_NAMES.indexOf(month) + 1 : 0;
}

/** Reads a date in an unambiguous format: a leading four-digit year, a month's name or a day number. */
function readUnambiguousDate(text: string, parts: readonly string[]): string | undefined {
  if (DAY_NUMBER_PATTERN.test(text)) return addCalendarDays(SPREADSHEET_EPOCH, parseInt(text, 10));
  if (/^\d{8}$/.test(text)) return createDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  if (parts.length !== 3) return undefined;

  const monthName = parts.find((part) => /^[a-z]/.test(part));
  if (monthName === undefined) return parts[0]?.length === 4 ? createDate(...parts) : undefined;

  const month = String(findMonthNumber(monthName));
  const [first, second] = parts.filter((part) => part !== monthName);
  return first?.length === 4 ? createDate(first, month, second) : createDate(second, month, first);
}

/** Returns no reading for a text that is not a date. A time of day is ignored. */
export function listDateReadings(value: string): DateReadings {
  if (value.length > MAX_DATE_LENGTH) return {};

  const text = normaliseText(value)
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th|er)\b/, '$1')
    .replace(/ de /g, ' ');
  const parts = text.match(/\d+|[a-z]+/g) ?? [];
  const date = readUnambiguousDate(text, parts);
  if (date) return { day_first: date, month_first: date, year_first: date };
  if (!/^\d+([./-]) ?\d+\1 ?\d+\.?$/.test(text)) return {};

  const [first, second, third] = parts;
  return {
    day_first: createDate(third, second, first),
    month_first: createDate(third, first, second),
    year_first: text.includes('-') ? createDate(first, second, third) : undefined,
  };
}

export function listDistinctDates(readings: DateReadings): string[] {
  return [...new Set(Object.values(readings))].filter((date) => date !== undefined);
}

export function isDateLike(value: string): boolean {
  return listDistinctDates(listDateReadings(value)).length > 0;
}

/** `date` is null for a blank or a placeholder. Returns null when `value` is unreadable, or ambiguous under `order`. */
export function parseDate(value: string, order: DateOrder | null): { date: string | null } | null {
  if (value === '' || PLACEHOLDER_PATTERN.test(value) || value.startsWith('0001-01-01'))
    return { date: null };

  const readings = listDateReadings(value);
  const dates = listDistinctDates(readings);
  const date = dates.length === 1 ? dates[0] : order && readings[order];
  if (!date) return null;
  return { date: PLACEHOLDER_DATES.includes(date) ? null : date };
}
