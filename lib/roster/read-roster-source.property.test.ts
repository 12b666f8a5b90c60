import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readRosterEntries, resolveRoster } from '@/domain/roster/parse-roster';
import { importRowSchema } from '@/domain/roster/roster';
import { FILE_MESSAGES, RosterFileError } from '@/domain/roster/roster-file';
import { readRosterFixture } from '@/tests/support/roster-fixtures';
import { createLaidOutWorkbook, workbookLayoutArbitrary } from '@/tests/support/workbook-layouts';

import { readFileSource } from './read-roster-source';

const RUN_OPTIONS = { seed: 20270110, numRuns: 60 };
const SAMPLE_BYTES = new Uint8Array(readRosterFixture('typed-cells.xlsx'));

// The texts that the reader searches for in a worksheet's XML.
const markupArbitrary = fc.constantFrom(
  ...[
    '<',
    '>',
    '/',
    '"',
    "'",
    '&',
    ' ',
    'row>',
    'v>',
    'is>',
    'sheetData',
    ' r="XFD9999999"',
    ' t="s"',
    '$&',
    '7',
  ],
);

async function readTable(bytes: Uint8Array) {
  return (await readFileSource({ name: 'staff', bytes })).sheets[0].table;
}

/** Returns no rows for a file that is refused with a message. Any other error fails the test. */
async function parseRows(bytes: Uint8Array) {
  try {
    const table = await readTable(bytes);
    return resolveRoster(readRosterEntries(table, table.suggestedMapping), []).rows;
  } catch (error) {
    if (error instanceof RosterFileError) return [];
    throw error;
  }
}

async function expectRefusalOrValidRows(bytes: Uint8Array) {
  for (const row of await parseRows(bytes)) expect(row).toMatchObject(importRowSchema.parse(row));
}

it('reads the same cells whatever the workbook’s XML layout', async () => {
  const unit = fc.oneof(markupArbitrary, fc.constantFrom('é', '田', '😀'));
  const textArbitrary = fc.string({ unit, maxLength: 4 }).map((text) => text.trim());
  const textsArbitrary = fc.array(fc.tuple(textArbitrary, textArbitrary), { minLength: 1, maxLength: 5 });

  await fc.assert(
    fc.asyncProperty(textsArbitrary, workbookLayoutArbitrary, async (texts, layout) => {
      const rows = texts.map(([first, second], index) => [first, `p${index}@example.com`, second]);

      const { records } = await readTable(
        createLaidOutWorkbook([['Notes', 'Email', 'Team'], ...rows], layout),
      );

      expect(records).toEqual(rows.map((cells, index) => ({ rowNumber: index + 2, cells })));
    }),
    RUN_OPTIONS,
  );
});

it('refuses a distant cell whatever the workbook’s XML layout', async () => {
  const row = ['a@example.com', ...Array<string>(300).fill(''), 'x'];

  await fc.assert(
    fc.asyncProperty(workbookLayoutArbitrary, async (layout) => {
      await expect(readTable(createLaidOutWorkbook([row], layout))).rejects.toThrow(
        FILE_MESSAGES.tooManyColumns,
      );
    }),
    RUN_OPTIONS,
  );
});

it('refuses a workbook with damaged XML, or gives rows that the server accepts', async () => {
  const parts = unzipSync(SAMPLE_BYTES);
  const editArbitrary = fc.record({
    path: fc.constantFrom(...Object.keys(parts).filter((path) => path.startsWith('xl/'))),
    offset: fc.nat(),
    length: fc.nat(12),
    fragment: markupArbitrary,
  });

  await fc.assert(
    fc.asyncProperty(editArbitrary, ({ path, offset, length, fragment }) => {
      const xml = strFromU8(parts[path]);
      const start = offset % xml.length;
      const corruptedXml = xml.slice(0, start) + fragment + xml.slice(start + length);
      return expectRefusalOrValidRows(zipSync({ ...parts, [path]: strToU8(corruptedXml) }, { level: 0 }));
    }),
    RUN_OPTIONS,
  );
});

it('refuses a workbook with a damaged byte, or gives rows that the server accepts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(SAMPLE_BYTES.length - 1), fc.nat(255), (offset, byte) =>
      expectRefusalOrValidRows(SAMPLE_BYTES.with(offset, byte)),
    ),
    RUN_OPTIONS,
  );
});

it('gives all the rows of a truncated workbook, or none', async () => {
  const allRows = await parseRows(SAMPLE_BYTES);

  await fc.assert(
    fc.asyncProperty(fc.nat(SAMPLE_BYTES.length), async (length) => {
      expect([[], allRows]).toContainEqual(await parseRows(SAMPLE_BYTES.subarray(0, length)));
    }),
    RUN_OPTIONS,
  );
});
