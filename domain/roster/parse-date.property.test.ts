import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';

import { addCalendarDays } from '@/domain/dates/calendar-date';
import { calendarDateSchema } from '@/domain/validation/field-schemas';

import { DATE_ORDERS, parseDate } from './parse-date';

const RUN_OPTIONS = { seed: 20270110, numRuns: 1000 };
const SUPPORTED_LOCALES = ['en-GB', 'en-US', 'de-DE', 'de-AT', 'fr-FR', 'es-ES'];
const OTHER_LOCALES = [
  'cs',
  'da',
  'et',
  'fi',
  'hr',
  'hu',
  'id',
  'it',
  'ja',
  'ko',
  'lt',
  'nl',
  'pl',
  'pt',
  'sv',
  'tr',
  'vi',
];

/** Each formatter writes a four-digit year. */
function createFormatterArbitrary(locales: string[], monthStyles: Intl.DateTimeFormatOptions['month'][]) {
  const formatters = locales.flatMap((locale) =>
    monthStyles.map(
      (month) => new Intl.DateTimeFormat(locale, { day: 'numeric', month, year: 'numeric', timeZone: 'UTC' }),
    ),
  );
  return fc.constantFrom(...formatters);
}

// From 1971 to 2049, where a two-digit year is exact and no date is a placeholder.
const dateArbitrary = fc.nat(28_800).map((dayCount) => addCalendarDays('1971-01-01', dayCount));
const patternArbitrary = fc.constantFrom(
  ['dd/MM/yyyy', 'day_first'],
  ['d.M.yy', 'day_first'],
  ['dd-MM-yy', 'day_first'],
  ['M/d/yyyy h:mm a', 'month_first'],
  ['MM-dd-yy', 'month_first'],
  ['yy-MM-dd', 'year_first'],
  ['yyyy-MM-dd HH:mm:ss', 'month_first'],
  ['dd-MMM-yy', 'month_first'],
  ['EEEE, MMMM do, yyyy', 'day_first'],
);

it('reads back any date in its own order', () => {
  fc.assert(
    fc.property(dateArbitrary, patternArbitrary, (date, [pattern, order]) => {
      expect(parseDate(format(parseISO(date), pattern), order)).toEqual({ date });
    }),
    RUN_OPTIONS,
  );
});

it('never reads another date when no order is known', () => {
  fc.assert(
    fc.property(dateArbitrary, patternArbitrary, (date, [pattern]) => {
      expect(parseDate(format(parseISO(date), pattern), null)?.date ?? date).toBe(date);
    }),
    RUN_OPTIONS,
  );
});

it('reads any text as a real calendar date or as none', () => {
  const unit = fc.oneof(
    fc.nat(40).map(String),
    fc.nat(99_999).map(String),
    fc.constantFrom('/', '-', '.', ' ', 'Feb', 'T', ':'),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 7 }), fc.constantFrom(...DATE_ORDERS), (text, order) => {
      expect(calendarDateSchema.safeParse(parseDate(text, order)?.date ?? '2027-01-10').success).toBe(true);
    }),
    RUN_OPTIONS,
  );
});

it('reads back a date with a month’s name in English, German, French or Spanish', () => {
  const formatterArbitrary = createFormatterArbitrary(SUPPORTED_LOCALES, ['short', 'long']);
  fc.assert(
    fc.property(dateArbitrary, formatterArbitrary, (date, formatter) => {
      const text = formatter.format(Date.parse(date));
      expect([text, parseDate(text, null)]).toEqual([text, { date }]);
    }),
    RUN_OPTIONS,
  );
});

it('never reads another date from another language', () => {
  const formatterArbitrary = createFormatterArbitrary(OTHER_LOCALES, ['numeric', 'short', 'long']);
  fc.assert(
    fc.property(dateArbitrary, formatterArbitrary, (date, formatter) => {
      const text = formatter.format(Date.parse(date));
      expect([text, parseDate(text, null)?.date ?? date]).toEqual([text, date]);
    }),
    RUN_OPTIONS,
  );
});

it('takes no longer word for the month whose name starts it', () => {
  const wordArbitrary = fc.constantFrom(
    'Marketing',
    'Junior',
    'Decline',
    'Main',
    'Separated',
    'Novice',
    'Energy',
  );
  fc.assert(
    fc.property(wordArbitrary, fc.integer({ min: 1, max: 28 }), (word, day) => {
      expect(parseDate(`${word} ${day} 2025`, null)).toBeNull();
    }),
    { ...RUN_OPTIONS, numRuns: 30 },
  );
});
