import { createUnknownMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { readRosterTable } from '@/domain/roster/read-roster-table';
import { NO_ANSWERS } from '@/domain/roster/reading-rules';

import { PREVIEW_BATCH_SIZE, preparePreview } from './prepare-preview';

/** Previews `rowCount` people who all report to the last one. */
async function previewRows(rowCount: number, members: DirectoryMember[] = []) {
  const rows = Array.from({ length: rowCount - 1 }, (_, index) => `p${index}@example.com,last@example.com`);
  const table = readRosterTable(['Email,Manager', ...rows, 'last@example.com,'].join('\n'));
  const completedCounts: number[] = [];
  const preview = await preparePreview(
    { table, mapping: table.suggestedMapping, answers: NO_ANSWERS, acceptedCodes: [] },
    {
      members,
      actorId: 'admin',
      today: '2027-01-10',
      findDeletedAddresses: async () => ['last@example.com'],
      onProgress: ({ completedCount }) => completedCounts.push(completedCount),
    },
  );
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

it('skips the address of a deleted member, and places nobody under it', async () => {
  const { preview } = await previewRows(2, [{ ...createUnknownMember('former'), status: 'deleted' }]);

  expect(preview).toMatchObject({
    skipped: [{ rowNumber: 3, code: 'deleted_member' }],
    added: [{ row: { managerEmail: null } }],
  });
});
