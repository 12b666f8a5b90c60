import fc from 'fast-check';
import Papa from 'papaparse';

import { findReportingLoops } from '@/domain/members/reporting-lines';
import { runSteps } from '@/domain/scheduling/steps';
import { parseRoster, readRosterFixture } from '@/tests/support/roster-fixtures';

import { readCsvRecords } from './read-csv-records';
import { importRowSchema } from './roster';
import { MAX_ROW_LENGTH, RosterFileError } from './roster-file';

const RUN_OPTIONS = { seed: 20270110, numRuns: 300 };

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
const corruptedTextArbitrary = fc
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
  corruptedTextArbitrary,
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

it('reads the same cells wherever a chunk of the text ends', () => {
  const cellArbitrary = fc.string({ unit: fc.constantFrom(',', '"', '\n', ' ', 'a', '😀'), maxLength: 5 });
  const paddingRows = Array(10).fill(['x'.repeat(MAX_ROW_LENGTH / 10 - 120), '']);

  fc.assert(
    fc.property(
      fc.array(fc.tuple(cellArbitrary, cellArbitrary), { minLength: 4 }),
      fc.nat(60),
      (cells, length) => {
        const rows = [['Email', 'Notes'], ...paddingRows, ['x'.repeat(1100 + length), '']];
        rows.push(...cells.map((row) => ['a', ...row]));

        const records = runSteps(readCsvRecords(Papa.unparse(rows, { newline: '\n' })));

        expect(records.slice(-cells.length)).toEqual(
          rows.map((row, index) => ({ rowNumber: index + 1, cells: row })).slice(-cells.length),
        );
      },
    ),
    { ...RUN_OPTIONS, numRuns: 60 },
  );
});

it('reads the same people from any mail client’s list of recipients', () => {
  const personArbitrary = fc.record({
    name: fc.constantFrom('Zoë Ames', "Aoife O'Neill", '田中 太郎', 'Jean-Luc de la Tour'),
    localPart: fc.constantFrom('zoe', "a.o'neill", 'jl+hr', 'de_la-tour'),
    template: fc.constantFrom(
      'ADDRESS',
      '<ADDRESS>',
      'NAME <ADDRESS>',
      '"NAME" <ADDRESS>',
      "'NAME' <ADDRESS>",
      'NAME<ADDRESS>',
    ),
  });

  fc.assert(
    fc.property(
      fc.array(personArbitrary, { minLength: 1 }),
      fc.constantFrom(',', ', ', ';', '; ', '\n', ',\r\n', ' '),
      (people, separator) => {
        const expectedRows = people.map(({ name, localPart, template }, index) => ({
          email: `${localPart}${index}@example.com`,
          ...(template.includes('NAME') && { name }),
        }));
        const entries = people.map(({ name, template }, index) =>
          template.replace('NAME', name).replace('ADDRESS', expectedRows[index].email),
        );

        expect(parseRoster(entries.join(separator))).toMatchObject({ rows: expectedRows, problems: [] });
      },
    ),
    RUN_OPTIONS,
  );
});
