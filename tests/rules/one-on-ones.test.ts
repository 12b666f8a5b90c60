import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import type { Member } from '@/domain/members/member';
import type { Note } from '@/domain/one-on-ones/note';
import { getPrivateNoteId, MAX_PRIVATE_NOTE_LENGTH } from '@/domain/one-on-ones/private-note';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { createNoteFixture, createPrivateNoteFixture } from '@/tests/support/note-fixture';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let team: TeamFixture;
let note: Note;
let actors: Record<string, Member | null>;

// The pair has ended: the report has moved to newManager since the note was written.
beforeAll(async () => {
  team = await createTeamFixture();
  note = await createNoteFixture(team, { texts: ['Budget'] });
  await createPrivateNoteFixture(note, team.manager.id, 'Private');
  const newManager = await createMemberFixture({ orgId: note.orgId, role: 'manager' });
  await updateMemberFixture(team.report, { managerId: newManager.id });
  const otherOrganisationAdmin = (await createTeamFixture()).admin;
  actors = {
    manager: team.manager,
    report: team.report,
    admin: team.admin,
    newManager,
    otherOrganisationAdmin,
    signedOut: null,
  };
});

function readDocumentAs(actorName: string, path: string) {
  return getDoc(doc(getFirestoreAs(actors[actorName] ?? null), path));
}

function listDocumentsAs(
  member: Member | null | undefined,
  collectionName: string,
  field: string,
  value: string,
  orgId = note.orgId,
) {
  const context = { firestore: getFirestoreAs(member ?? null), orgId };
  return getDocs(queryOrganisation(context, collectionName, where(field, '==', value)));
}

describe.each(['notes', 'oneOnOnes'])('%s', (collectionName) => {
  const getPath = () => `${collectionName}/${collectionName === 'notes' ? note.id : note.oneOnOneId}`;

  it.each(['manager', 'report'] as const)('lets the %s get a document', async (actorName) => {
    await assertSucceeds(readDocumentAs(actorName, getPath()));
  });

  it.each(['manager', 'report'] as const)('lets the %s list', async (actorName) => {
    await assertSucceeds(
      listDocumentsAs(team[actorName], collectionName, `${actorName}Id`, team[actorName].id),
    );
  });

  it.each(['admin', 'newManager', 'otherOrganisationAdmin', 'signedOut'])(
    'denies a get by %s',
    async (actorName) => {
      await assertFails(readDocumentAs(actorName, getPath()));
    },
  );

  it.each(['admin', 'newManager', 'otherOrganisationAdmin', 'signedOut'])(
    'denies a list by %s',
    async (actorName) => {
      await assertFails(listDocumentsAs(actors[actorName], collectionName, 'reportId', team.report.id));
    },
  );

  it('denies direct writes to the pair', async () => {
    const reference = doc(getFirestoreAs(team.manager), getPath());

    await assertFails(updateDoc(reference, { version: 2 }));
    await assertFails(deleteDoc(reference));
  });
});

describe('a note that does not exist yet', () => {
  it.each(['manager', 'report'])('can be listened to by the %s', async (actorName) => {
    await assertSucceeds(readDocumentAs(actorName, `notes/${note.oneOnOneId}_missing`));
  });

  it('is denied to anyone else, like an existing one', async () => {
    await assertFails(readDocumentAs('admin', `notes/${note.oneOnOneId}_missing`));
  });
});

describe('privateNotes', () => {
  const getPath = () => `privateNotes/${getPrivateNoteId(note.id, team.manager.id)}`;

  function writePrivateNoteAs(
    member: Member | null,
    noteId: string,
    overrides = {},
    authorId = team.manager.id,
  ) {
    const fields = {
      orgId: note.orgId,
      noteId,
      authorId,
      body: 'Text',
      version: 1,
      updatedAt: serverTimestamp(),
    };
    return setDoc(doc(getFirestoreAs(member), 'privateNotes', getPrivateNoteId(noteId, authorId)), {
      ...fields,
      ...overrides,
    });
  }

  it('lets the author get a private note', async () => {
    await assertSucceeds(readDocumentAs('manager', getPath()));
  });

  it('lets the author list', async () => {
    await assertSucceeds(listDocumentsAs(team.manager, 'privateNotes', 'authorId', team.manager.id));
  });

  it.each(['report', 'admin', 'newManager', 'otherOrganisationAdmin', 'signedOut'])(
    'denies a get by %s',
    async (actorName) => {
      await assertFails(readDocumentAs(actorName, getPath()));
    },
  );

  it.each(['report', 'admin', 'newManager', 'otherOrganisationAdmin', 'signedOut'])(
    'denies a list by %s',
    async (actorName) => {
      await assertFails(listDocumentsAs(actors[actorName], 'privateNotes', 'authorId', team.manager.id));
      await assertFails(listDocumentsAs(actors[actorName], 'privateNotes', 'noteId', note.id));
    },
  );

  it.each(['report', 'admin', 'otherOrganisationAdmin', 'signedOut'])(
    'denies a write in the author’s name to %s',
    async (actorName) => {
      await assertFails(writePrivateNoteAs(actors[actorName] ?? null, createUniqueId()));
    },
  );

  it('accepts a body of MAX_PRIVATE_NOTE_LENGTH', async () => {
    await assertSucceeds(
      writePrivateNoteAs(team.manager, createUniqueId(), { body: 'x'.repeat(MAX_PRIVATE_NOTE_LENGTH) }),
    );
  });

  it('denies a body over MAX_PRIVATE_NOTE_LENGTH', async () => {
    await assertFails(
      writePrivateNoteAs(team.manager, createUniqueId(), { body: 'x'.repeat(MAX_PRIVATE_NOTE_LENGTH + 1) }),
    );
  });

  it('requires version to rise by one', async () => {
    const noteId = createUniqueId();
    await writePrivateNoteAs(team.manager, noteId);

    await assertFails(writePrivateNoteAs(team.manager, noteId, { version: 1 }));
    await assertSucceeds(writePrivateNoteAs(team.manager, noteId, { version: 2 }));
  });

  it('rejects an extra field', async () => {
    await assertFails(writePrivateNoteAs(team.manager, createUniqueId(), { sharedWith: team.report.id }));
  });

  it('denies a deactivated member their private note', async () => {
    const manager = await createMemberFixture({ orgId: note.orgId, status: 'deactivated' });
    const ownNote = await createNoteFixture({ ...team, manager });
    const privateNote = await createPrivateNoteFixture(ownNote, manager.id, 'Private');

    await assertFails(getDoc(doc(getFirestoreAs(manager), 'privateNotes', privateNote.id)));
    await assertFails(writePrivateNoteAs(manager, ownNote.id, { version: 2 }, manager.id));
  });

  it('denies a deactivated member the lists of their 1:1s', async () => {
    const manager = await createMemberFixture({ orgId: note.orgId, status: 'deactivated' });
    await createNoteFixture({ ...team, manager });

    await assertFails(listDocumentsAs(manager, 'notes', 'managerId', manager.id));
    await assertFails(listDocumentsAs(manager, 'oneOnOnes', 'managerId', manager.id));
  });
});
