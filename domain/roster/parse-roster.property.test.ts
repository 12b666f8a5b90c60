import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';
import Papa from 'papaparse';

import { addCalendarDays } from '@/domain/dates/calendar-date';
import { findReportingLoops } from '@/domain/members/reporting-lines';
import { calendarDateSchema } from '@/domain/validation/field-schemas';
import { parseRoster, readRosterFixture } from '@/tests/support/roster-fixtures';

import { DATE_ORDERS, parseDate } from './parse-date';
import { importRowSchema } from './roster';
import { RosterFileError } from './roster-file';

const RUN_OPTIONS = { seed: 20270110, numRuns: 300 };
const DATE_RUN_OPTIONS = { ...RUN_OPTIONS, numRuns: 2000 };

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(
    ',',
    ';',
    '\t',
    '"',
    '\n',
    '\r',
    '<',
    '>',
    '(',
    '@',
    '\ufeff',
    'Manager',
    'dana@example.com',
    '1/2/03',
  ),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

/** A sample file with random ranges replaced by random fragments. */
const damagedTextArbitrary = fc
  .tuple(
    fc.constantFrom('leavers.csv', 'manager-references.csv', 'invalid-rows.csv', 'personio-semicolon.csv'),
    fc.array(fc.record({ offset: fc.nat(), length: fc.nat(12), fragment: fragmentArbitrary }), {
      maxLength: 8,
    }),
  )
  .map(([fileName, edits]) =>
    edits.reduce((text, { offset, length, fragment }) => {
      const start = offset % text.length;
      return text.slice(0, start) + fragment + text.slice(start + length);
    }, readRosterFixture(fileName).toString()),
  );
const anyTextArbitrary = fc.oneof(
  damagedTextArbitrary,
  fc.string({ unit: fragmentArbitrary, maxLength: 40 }),
);

/** Returns no rows for a file that is refused with a message. Any other error fails the test. */
function parseRows(text: string) {
  try {
    return parseRoster(text).rows;
  } catch (error) {
    if (error instanceof RosterFileError) return [];
    throw error;
  }
}

describe('any text', () => {
  it('is refused with a message, or gives rows that the server accepts unchanged', () => {
    fc.assert(
      fc.property(anyTextArbitrary, (text) => {
        for (const row of parseRows(text)) expect(row).toMatchObject(importRowSchema.parse(row));
      }),
      RUN_OPTIONS,
    );
  });

  it('gives no address twice', () => {
    fc.assert(
      fc.property(anyTextArbitrary, (text) => {
        const addresses = parseRows(text).map(({ email }) => email);
        expect(addresses).toEqual([...new Set(addresses)]);
      }),
      RUN_OPTIONS,
    );
  });

  it('gives no reporting loop', () => {
    fc.assert(
      fc.property(anyTextArbitrary, (text) => {
        const managers = new Map(parseRows(text).map(({ email, managerEmail }) => [email, managerEmail]));
        expect(findReportingLoops(managers.keys(), (email) => managers.get(email) ?? null)).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });
});

it('reads the same people whatever the delimiter, quoting, line ends and column order', () => {
  const personArbitrary = fc.record({
    name: fc.constantFrom('Zoë Ames', "Aoife O'Neill", '田中 太郎', 'Jean-Luc de la Tour'),
    jobTitle: fc.constantFrom('Lead, EMEA', 'The "Fixer"', 'R&D; Labs | North', 'Analyst'),
    managerOffset: fc.nat(),
  });
  const layoutArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    columnOrder: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  });

  fc.assert(
    fc.property(
      fc.array(personArbitrary, { minLength: 1 }),
      layoutArbitrary,
      (people, { columnOrder, ...config }) => {
        const expectedRows = people.map(({ name, jobTitle, managerOffset }, index) => ({
          name,
          jobTitle,
          email: `p${index}@example.com`,
          managerEmail: index === 0 ? null : `p${managerOffset % index}@example.com`,
        }));
        const lines = [
          ['Name', 'Job title', 'Work email', 'Manager email', 'Salary'],
          ...expectedRows.map(({ name, jobTitle, email, managerEmail }) => [
            name,
            jobTitle,
            email,
            managerEmail ?? '',
            '90000',
          ]),
        ].map((cells) => columnOrder.map((index) => cells[index]));

        expect(parseRoster(Papa.unparse(lines, config))).toMatchObject({ rows: expectedRows, problems: [] });
      },
    ),
    RUN_OPTIONS,
  );
});

describe('dates', () => {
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
      DATE_RUN_OPTIONS,
    );
  });

  it('never reads another date when no order is known', () => {
    fc.assert(
      fc.property(dateArbitrary, patternArbitrary, (date, [pattern]) => {
        expect(parseDate(format(parseISO(date), pattern), null)?.date ?? date).toBe(date);
      }),
      DATE_RUN_OPTIONS,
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
      DATE_RUN_OPTIONS,
    );
  });
});
