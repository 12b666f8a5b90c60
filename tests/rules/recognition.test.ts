import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { getApplauseId } from '@/domain/recognition/recognition';
import { createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { OUTSIDERS } from '@/tests/support/outsiders';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let team;
let recognition;
beforeEach(async () => {
  team = await createTeamFixture();
  recognition = await createRecognitionFixture(team.colleague, [team.report]);
});

function listAs(caller, collectionName) {
  return getDocs(
    query(collection(getFirestoreAs(caller), collectionName), where('orgId', '==', recognition.orgId)),
  );
}

function applaud(
  caller,
  { recognitionId = recognition.id, memberId = caller?.id ?? team.admin.id, id } = {},
) {
  return setDoc(doc(getFirestoreAs(caller), 'applause', id ?? getApplauseId(recognitionId, memberId)), {
    orgId: caller?.orgId ?? recognition.orgId,
    recognitionId,
    memberId,
    createdAt: serverTimestamp(),
  });
}

describe.each(['recognition', 'applause'])('listing %s', (collectionName) => {
  it('allows a member', async () => {
    await assertSucceeds(listAs(team.manager, collectionName));
  });

  it.each(OUTSIDERS)('denies %s', async (_, createOutsider) => {
    await assertFails(listAs(await createOutsider(recognition.orgId), collectionName));
  });
});

describe('writing recognition directly', () => {
  it('denies a create', async () => {
    const { id: _id, ...fields } = recognition;
    await assertFails(setDoc(doc(getFirestoreAs(team.colleague), 'recognition', createUniqueId()), fields));
  });

  it('denies an update by the author', async () => {
    const reference = doc(getFirestoreAs(team.colleague), 'recognition', recognition.id);
    await assertFails(updateDoc(reference, { applauderIds: [team.admin.id] }));
  });

  it('denies a deletion by an admin', async () => {
    await assertFails(deleteDoc(doc(getFirestoreAs(team.admin), 'recognition', recognition.id)));
  });
});

it('denies a list of tombstones', async () => {
  await assertFails(listAs(team.admin, 'deletedRecognition'));
});

describe('applauding', () => {
  it('allows a first applause', async () => {
    await assertSucceeds(applaud(team.manager));
  });

  it('denies a second applause', async () => {
    await applaud(team.manager);
    await assertFails(applaud(team.manager));
  });

  it('denies another document id', async () => {
    await assertFails(applaud(team.manager, { id: createUniqueId() }));
  });

  it('denies a memberId other than the caller', async () => {
    await assertFails(applaud(team.manager, { memberId: team.admin.id }));
  });

  it('denies a recognition that does not exist', async () => {
    await assertFails(applaud(team.manager, { recognitionId: createUniqueId() }));
  });

  it.each(OUTSIDERS)('denies %s', async (_, createOutsider) => {
    await assertFails(applaud(await createOutsider(recognition.orgId)));
  });
});
