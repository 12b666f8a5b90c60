import { FILE_MESSAGES, MAX_SHEET_COUNT } from '@/domain/roster/roster-file';
import { splitWorkbook } from '@/domain/roster/split-workbook';
import { unpackWorkbook } from '@/domain/roster/unpack-workbook';
import { runSteps } from '@/domain/scheduling/steps';
import { createWorkbook } from '@/tests/support/roster-fixtures';
import { createLaidOutWorkbook } from '@/tests/support/workbook-layouts';

import { readFileSource } from './read-roster-source';

const ROW_COUNT = 1200;

interface Layout {
  prefix: string;
  rowStep: number;
}

// Only the last row has a third cell, and the second cell's text looks like a reference.
const getCells = (index: number) => [
  `p${index}@example.com`,
  `r="${index % 7}"`,
  index === ROW_COUNT - 1 ? 'x' : '',
];

function createSharedStringWorkbook({ prefix, rowStep }: Layout) {
  const rows = Array.from({ length: ROW_COUNT * rowStep }, (_, index) =>
    index % rowStep === 0 ? getCells(index / rowStep) : [],
  );
  return createLaidOutWorkbook(rows, { prefix });
}

it('splits a long worksheet into sections', () => {
  const bytes = createSharedStringWorkbook({ prefix: '', rowStep: 1 });

  expect([...splitWorkbook(runSteps(unpackWorkbook(bytes)))].length).toBeGreaterThan(2);
});

it.each([
  { prefix: '', rowStep: 1 },
  { prefix: '', rowStep: 3 },
  { prefix: 'x:', rowStep: 1 },
])('keeps each row’s number and cells across sections in the layout %j', async (layout) => {
  const { sheets } = await readFileSource({ name: 'staff', bytes: createSharedStringWorkbook(layout) });

  expect(sheets[0].table.records).toEqual(
    Array.from({ length: ROW_COUNT }, (_, index) => ({
      rowNumber: index * layout.rowStep + 1,
      cells: getCells(index),
    })),
  );
});

it('refuses a workbook with one sheet too many', async () => {
  const bytes = createWorkbook(...Array(MAX_SHEET_COUNT + 1).fill('Email\na@example.com'));

  await expect(readFileSource({ name: 'staff', bytes })).rejects.toThrow(FILE_MESSAGES.tooManySheets);
});
