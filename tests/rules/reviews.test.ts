import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { UNAUTHORISED_CALLERS } from '@/tests/support/unauthorised-callers';
import {
  createAssignmentFixture,
  createCycleFixture,
  createReviewFixture,
} from '@/tests/support/review-fixtures';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { createTeamFixture } from '@/tests/support/team-fixture';

let team;
let orgId;
beforeAll(async () => {
  const fixture = await createTeamFixture();
  orgId = fixture.organisation.id;
  team = { ...fixture, unrelatedManager: await createMemberFixture({ orgId, role: 'manager' }) };
});

function assertAccess(isAllowed, operation) {
  return isAllowed ? assertSucceeds(operation) : assertFails(operation);
}

function readDocumentAs(caller, collectionName, { id }) {
  return getDocFromServer(doc(getFirestoreAs(caller), collectionName, id));
}

function listDocumentsAs(caller, collectionName, fields = {}) {
  const filters = Object.entries({ orgId, ...fields }).map(([name, value]) => where(name, '==', value));
  return getDocsFromServer(query(collection(getFirestoreAs(caller), collectionName), ...filters));
}

function createCycle(status) {
  return createCycleFixture(orgId, [team.report], { status });
}

describe('cycles', () => {
  it.each([
    ['admin', 'draft', true],
    ['manager', 'draft', false],
    ['report', 'open', true],
    ['report', 'closed', true],
  ])('reading by the %s of a %s cycle is allowed: %p', async (role, status, isAllowed) => {
    await assertAccess(isAllowed, readDocumentAs(team[role], 'cycles', await createCycle(status)));
  });

  it.each([
    ['admin', {}, true],
    ['manager', {}, false],
    ['report', { status: 'open' }, false],
  ])('listing by the %s with filter %j is allowed: %p', async (role, fields, isAllowed) => {
    await assertAccess(isAllowed, listDocumentsAs(team[role], 'cycles', fields));
  });

  it.each([
    ['admin', true],
    ['manager', false],
  ])('reading participants by the %s is allowed: %p', async (role, isAllowed) => {
    await assertAccess(isAllowed, readDocumentAs(team[role], 'cycleParticipants', await createCycle('open')));
  });

  it.each(['cycles', 'cycleParticipants'])('denies an admin a direct write to %s', async (collectionName) => {
    const { id } = await createCycle('open');

    await assertFails(updateDoc(doc(getFirestoreAs(team.admin), collectionName, id), { status: 'closed' }));
  });
});

describe('assignments', () => {
  async function createAssignment(cycleStatus = 'open', overrides = {}) {
    return createAssignmentFixture(
      await createCycle(cycleStatus),
      'peer',
      team.colleague,
      team.report,
      overrides,
    );
  }

  function updateAssignmentAs(caller, { id }, changes = {}) {
    return updateDoc(doc(getFirestoreAs(caller), 'assignments', id), { status: 'draft', ...changes });
  }

  it.each([
    ['colleague', true],
    ['report', true],
    ['manager', true],
    ['admin', true],
    ['unrelatedManager', false],
  ])('reading by the %s is allowed: %p', async (role, isAllowed) => {
    await assertAccess(isAllowed, readDocumentAs(team[role], 'assignments', await createAssignment()));
  });

  it('lets a reviewer list their own', async () => {
    await assertSucceeds(listDocumentsAs(team.colleague, 'assignments', { reviewerId: team.colleague.id }));
  });

  it('denies a manager the list of a whole cycle', async () => {
    await assertFails(
      listDocumentsAs(team.manager, 'assignments', { cycleId: (await createCycle('open')).id }),
    );
  });

  it('lets the reviewer start a draft', async () => {
    await assertSucceeds(updateAssignmentAs(team.colleague, await createAssignment()));
  });

  it.each(['report', 'admin'])('denies the %s starting another reviewer’s draft', async (role) => {
    await assertFails(updateAssignmentAs(team[role], await createAssignment()));
  });

  it.each([{ status: 'submitted' }, { answers: {} }, { kind: 'manager' }])(
    'denies the change %j',
    async (changes) => {
      await assertFails(updateAssignmentAs(team.colleague, await createAssignment(), changes));
    },
  );

  it('denies returning a submitted review to draft', async () => {
    await assertFails(
      updateAssignmentAs(team.colleague, await createAssignment('open', { status: 'submitted' })),
    );
  });

  it('denies starting a draft in a closed cycle', async () => {
    await assertFails(updateAssignmentAs(team.colleague, await createAssignment('closed')));
  });

  it('denies the reviewer deleting it', async () => {
    await assertFails(
      deleteDoc(doc(getFirestoreAs(team.colleague), 'assignments', (await createAssignment()).id)),
    );
  });
});

describe('reviewAnswers', () => {
  async function createPeerReview(cycleStatus, subject = team.report, reviewer = team.colleague) {
    return createReviewFixture(await createCycle(cycleStatus), 'peer', reviewer, subject);
  }

  it.each([
    ['colleague', 'open', true],
    ['colleague', 'closed', true],
    ['report', 'open', false],
    ['report', 'closed', true],
    ['manager', 'open', true],
    ['manager', 'closed', true],
    ['admin', 'open', true],
    ['admin', 'closed', true],
    ['unrelatedManager', 'open', false],
    ['unrelatedManager', 'closed', false],
  ])('reading by the %s while %s is allowed: %p', async (role, status, isAllowed) => {
    await assertAccess(
      isAllowed,
      readDocumentAs(team[role], 'reviewAnswers', await createPeerReview(status)),
    );
  });

  it.each([
    ['report', 'open', false],
    ['report', 'closed', true],
    ['manager', 'open', true],
    ['admin', 'open', true],
    ['colleague', 'closed', false],
  ])('listing a subject’s by the %s while %s is allowed: %p', async (role, status, isAllowed) => {
    const { cycleId, subjectId } = await createPeerReview(status);

    await assertAccess(isAllowed, listDocumentsAs(team[role], 'reviewAnswers', { cycleId, subjectId }));
  });

  describe.each([
    ['open', false],
    ['closed', true],
  ])('about an admin while %s', (status, isAllowed) => {
    it(`reading by that admin is allowed: ${isAllowed}`, async () => {
      await assertAccess(
        isAllowed,
        readDocumentAs(team.admin, 'reviewAnswers', await createPeerReview(status, team.admin)),
      );
    });

    it(`listing the whole cycle by that admin is allowed: ${isAllowed}`, async () => {
      const { cycleId } = await createPeerReview(status, team.admin);

      await assertAccess(isAllowed, listDocumentsAs(team.admin, 'reviewAnswers', { cycleId }));
    });
  });

  it.each([
    ['manager', false],
    ['unrelatedManager', true],
  ])(
    'after a move from the manager to the unrelated manager, reading by the %s is allowed: %p',
    async (role, isAllowed) => {
      const subject = await createMemberFixture({ orgId, managerId: team.manager.id });
      const review = await createPeerReview('open', subject);
      await updateMemberFixture(subject, { managerId: team.unrelatedManager.id });

      await assertAccess(isAllowed, readDocumentAs(team[role], 'reviewAnswers', review));
    },
  );

  it('denies a reviewer who was deactivated mid-cycle', async () => {
    const reviewer = await createMemberFixture({ orgId, status: 'deactivated' });

    await assertFails(
      readDocumentAs(reviewer, 'reviewAnswers', await createPeerReview('open', team.report, reviewer)),
    );
  });

  it('denies the reviewer a direct write', async () => {
    const { id, ...fields } = await createPeerReview('open');

    await assertFails(
      setDoc(doc(getFirestoreAs(team.colleague), 'reviewAnswers', id), { ...fields, answers: {} }),
    );
  });
});

describe.each(UNAUTHORISED_CALLERS)('%s', (_, createUnauthorisedCaller) => {
  let unauthorisedCaller;
  let review;
  beforeAll(async () => {
    unauthorisedCaller = await createUnauthorisedCaller(orgId);
    review = await createReviewFixture(await createCycle('closed'), 'self', team.report, team.report);
  });

  it.each(['cycles', 'cycleParticipants', 'assignments', 'reviewAnswers'])(
    'cannot list %s',
    async (collectionName) => {
      await assertFails(listDocumentsAs(unauthorisedCaller, collectionName));
    },
  );

  it.each(['assignments', 'reviewAnswers'])('cannot read one of %s', async (collectionName) => {
    await assertFails(readDocumentAs(unauthorisedCaller, collectionName, review));
  });
});
