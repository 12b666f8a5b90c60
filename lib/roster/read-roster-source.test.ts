import { zipSync } from 'fflate';

import { MAX_MEMBER_COUNT } from '@/domain/members/member';
import { readRosterEntries, resolveRoster } from '@/domain/roster/parse-roster';
import {
  FILE_MESSAGES,
  MAX_CELL_LENGTH,
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTE_COUNT,
  MAX_LINE_COUNT,
  MAX_ROW_LENGTH,
  MAX_UNPACKED_BYTE_COUNT,
} from '@/domain/roster/roster-file';
import {
  createWorkbook,
  createWorkbookFromXml,
  formatCellXml,
  readRosterFixture,
} from '@/tests/support/roster-fixtures';
import { formatPerson, ROSTER_SAMPLES } from '@/tests/support/roster-samples';

import { readFileSource } from './read-roster-source';

// The app bundles this build, which needs a Web Worker for a large compressed part. Node has none, like Hermes.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

async function parseFile(contents: Uint8Array | string) {
  const [{ table }] = (await readFileSource({ name: 'staff', bytes: Buffer.from(contents) })).sheets;
  return resolveRoster(readRosterEntries(table, table.suggestedMapping), []);
}

function createRows(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `p${index}@example.com,"Lead,\nEMEA"`);
  return ['Email,Title', ...rows].join('\n');
}

it.each(ROSTER_SAMPLES)('reads $fileName', async ({ bytes, people, problems }) => {
  const roster = await parseFile(bytes);

  expect({
    people: roster.rows.map((row) => formatPerson({ ...row })),
    problems: roster.problems.map(({ rowNumber, code }) => `${rowNumber} ${code}`),
  }).toEqual({ people, problems });
});

it('reads the numbers, dates and flags of a workbook whose first sheet has no addresses', async () => {
  expect(await parseFile(readRosterFixture('typed-cells.xlsx'))).toMatchObject({
    rows: [
      { rowNumber: 4, name: 'Zoë Ames', startDate: '2021-03-04' },
      { managerEmail: 'zoe@example.com', startDate: '2024-12-01' },
    ],
    problems: [{ name: 'Cy Cole', code: 'inactive_account' }],
  });
});

it('offers each sheet that holds addresses', async () => {
  const bytes = createWorkbook('Email\na@example.com', 'Notes', 'Email\nb@example.com');

  const { sheets } = await readFileSource({ name: 'staff', bytes });

  expect(sheets.map(({ name }) => name)).toEqual(['Sheet 1', 'Sheet 3']);
});

it('reads a workbook with the maximum number of rows', async () => {
  expect((await parseFile(createWorkbook(createRows(MAX_MEMBER_COUNT)))).rows).toHaveLength(MAX_MEMBER_COUNT);
});

it('numbers the rows of a CSV file that spans many chunks', async () => {
  const { rows } = await parseFile(createRows(MAX_MEMBER_COUNT));

  expect(rows.map(({ rowNumber, jobTitle }) => [rowNumber, jobTitle])).toEqual(
    Array.from({ length: MAX_MEMBER_COUNT }, (_, index) => [index + 2, 'Lead, EMEA']),
  );
});

const SINGLE_ROW_CSV = 'Email,Notes\na@example.com,';
const ADDRESS_ROW_XML = `<row r="1">${formatCellXml('A1', 'a@example.com')}</row>`;

it('accepts a cell of the maximum length', async () => {
  expect((await parseFile(SINGLE_ROW_CSV + 'x'.repeat(MAX_CELL_LENGTH))).rows).toHaveLength(1);
});

it('accepts a workbook whose last row is only formatted', async () => {
  const bytes = createWorkbookFromXml(`${ADDRESS_ROW_XML}<row r="1048576" ht="12"/>`);

  expect((await parseFile(bytes)).rows).toHaveLength(1);
});

it.each([
  ['Latin-1 text', () => Buffer.from('Name\nJürgen', 'latin1'), FILE_MESSAGES.notUtf8Csv],
  ['UTF-16 text', () => Buffer.from('Email\na@example.com', 'utf16le'), FILE_MESSAGES.notUtf8Csv],
  ['JSON', () => '[{"email":"a@example.com"}]', FILE_MESSAGES.notUtf8Csv],
  ['text without addresses', () => 'Minutes of the meeting', FILE_MESSAGES.noAddresses],
  ['an unclosed quotation mark', () => `${SINGLE_ROW_CSV}"Ada\nb@example.com,Ben`, 'Row 2 has a stray'],
  ['one byte too many', () => 'x'.repeat(MAX_FILE_BYTE_COUNT + 1), FILE_MESSAGES.tooLarge],
  ['one row too many', () => createRows(MAX_MEMBER_COUNT + 1), FILE_MESSAGES.tooManyRows],
  ['one line too many', () => SINGLE_ROW_CSV + '\n'.repeat(MAX_LINE_COUNT), FILE_MESSAGES.tooManyLines],
  [
    'one column too many',
    () => SINGLE_ROW_CSV + ','.repeat(MAX_COLUMN_COUNT - 1),
    FILE_MESSAGES.tooManyColumns,
  ],
  [
    'a cell that is too long',
    () => SINGLE_ROW_CSV + 'x'.repeat(MAX_CELL_LENGTH + 1),
    FILE_MESSAGES.cellTooLong,
  ],
  ['a row that is too long', () => SINGLE_ROW_CSV + 'x'.repeat(MAX_ROW_LENGTH), FILE_MESSAGES.rowTooLong],
  ['an .xls file', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), FILE_MESSAGES.unreadableWorkbook],
  ['another kind of archive', () => zipSync({ 'a.txt': Uint8Array.of(1) }), FILE_MESSAGES.unreadableWorkbook],
  [
    'a truncated workbook',
    () => createWorkbook(SINGLE_ROW_CSV).subarray(0, 450),
    FILE_MESSAGES.unreadableWorkbook,
  ],
  [
    'a workbook that unpacks past the limit',
    () => createWorkbookFromXml(' '.repeat(MAX_UNPACKED_BYTE_COUNT)),
    FILE_MESSAGES.workbookTooLarge,
  ],
  [
    'a workbook with a distant column',
    () => createWorkbookFromXml(`<row r="1">${formatCellXml('XFD1', 'x')}</row>`),
    FILE_MESSAGES.tooManyColumns,
  ],
  [
    'a workbook with a distant row',
    () => createWorkbookFromXml(`<row r="999999">${formatCellXml('A999999', 'x')}</row>`),
    FILE_MESSAGES.tooManyLines,
  ],
  [
    'a workbook with a long cell',
    () => createWorkbook(SINGLE_ROW_CSV + 'x'.repeat(MAX_CELL_LENGTH + 1)),
    FILE_MESSAGES.cellTooLong,
  ],
  [
    'a workbook with a long row',
    () => createWorkbook(SINGLE_ROW_CSV + 'x'.repeat(MAX_ROW_LENGTH * 10)),
    FILE_MESSAGES.rowTooLong,
  ],
])('refuses %s', async (_, createContents, expectedMessage) => {
  await expect(parseFile(createContents())).rejects.toThrow(expectedMessage);
});
