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
import { UNAUTHORISED_CALLERS } from '@/tests/support/unauthorised-callers';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let team;
let recognition;
beforeEach(async () => {
  team = await createTeamFixture();
  recognition = await createRecognitionFixture(team.colleague, [team.report]);
});

function listDocumentsAs(caller, collectionName) {
  return getDocs(
    query(collection(getFirestoreAs(caller), collectionName), where('orgId', '==', recognition.orgId)),
  );
}

function createApplauseAs(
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
    await assertSucceeds(listDocumentsAs(team.manager, collectionName));
  });

  it.each(UNAUTHORISED_CALLERS)('denies %s', async (_, createUnauthorisedCaller) => {
    await assertFails(listDocumentsAs(await createUnauthorisedCaller(recognition.orgId), collectionName));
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
  await assertFails(listDocumentsAs(team.admin, 'deletedRecognition'));
});

describe('applauding', () => {
  it('allows a first applause', async () => {
    await assertSucceeds(createApplauseAs(team.manager));
  });

  it('denies a second applause', async () => {
    await createApplauseAs(team.manager);
    await assertFails(createApplauseAs(team.manager));
  });

  it('denies another document id', async () => {
    await assertFails(createApplauseAs(team.manager, { id: createUniqueId() }));
  });

  it('denies a memberId other than the caller', async () => {
    await assertFails(createApplauseAs(team.manager, { memberId: team.admin.id }));
  });

  it('denies a recognition that does not exist', async () => {
    await assertFails(createApplauseAs(team.manager, { recognitionId: createUniqueId() }));
  });

  it.each(UNAUTHORISED_CALLERS)('denies %s', async (_, createUnauthorisedCaller) => {
    await assertFails(createApplauseAs(await createUnauthorisedCaller(recognition.orgId)));
  });
});
