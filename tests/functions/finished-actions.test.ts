import { FieldValue } from 'firebase-admin/firestore';

import { recordFinishedActions } from '@/functions/src/migrations/record-finished-actions';
import { runMigrations } from '@/functions/src/migrations/run-migrations';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { createAgendaItem } from '@/tests/support/agenda-item-fixture';
import { scheduleNote } from '@/tests/support/meeting-calls';
import { createNoteFixture } from '@/tests/support/note-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

function createAgenda({ manager, report }: TeamFixture) {
  return [
    createAgendaItem('Finished', { authorId: manager.id, ownerId: report.id, done: true }),
    createAgendaItem('Open', { authorId: manager.id, ownerId: manager.id }),
  ];
}

it('records the owners of finished actions when a note is saved', async () => {
  const team = await createTeamFixture();

  await scheduleNote(team, team.manager, 2, { agenda: createAgenda(team) });

  expect(await listDocuments('notes', { orgId: team.organisation.id })).toMatchObject([
    { finishedActionOwnerIds: [team.report.id] },
  ]);
});

it('migrates a note that was stored without them', async () => {
  const team = await createTeamFixture();
  const path = `notes/${(await createNoteFixture(team, { agenda: createAgenda(team) })).id}`;
  await adminFirestore.doc(path).update({ finishedActionOwnerIds: FieldValue.delete() });

  await runMigrations([recordFinishedActions], { isDryRun: false });

  expect(await readDocument(path)).toMatchObject({ finishedActionOwnerIds: [team.report.id] });
});
