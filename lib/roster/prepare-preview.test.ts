import { readRosterTable } from '@/domain/roster/read-roster-table';

import { PREVIEW_BATCH_SIZE, preparePreview } from './prepare-preview';

/** Previews `rowCount` people who all report to the last one. */
async function previewRows(rowCount: number) {
  const rows = Array.from({ length: rowCount - 1 }, (_, index) => `p${index}@example.com,last@example.com`);
  const table = readRosterTable(['Email,Manager', ...rows, 'last@example.com,'].join('\n'));
  const completedCounts: number[] = [];
  const preview = await preparePreview(table, {
    mapping: table.suggestedMapping,
    members: [],
    onProgress: ({ completedCount }) => completedCounts.push(completedCount),
  });
  return { preview, completedCounts };
}

it('reports progress around each batch', async () => {
  const { completedCounts } = await previewRows(PREVIEW_BATCH_SIZE + 1);

  expect(completedCounts).toEqual([0, PREVIEW_BATCH_SIZE, PREVIEW_BATCH_SIZE + 1]);
});

it('reports no progress for a single batch', async () => {
  const { completedCounts } = await previewRows(PREVIEW_BATCH_SIZE);

  expect(completedCounts).toEqual([]);
});

it('resolves a manager whose row is in a later batch', async () => {
  const { preview } = await previewRows(PREVIEW_BATCH_SIZE + 1);

  expect(preview.added[0]?.row.managerEmail).toBe('last@example.com');
});
