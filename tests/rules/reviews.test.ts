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
import { OUTSIDERS } from '@/tests/support/outsiders';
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
  team = { ...fixture, bystander: await createMemberFixture({ orgId, role: 'manager' }) };
});

function assertAccess(isAllowed, operation) {
  return isAllowed ? assertSucceeds(operation) : assertFails(operation);
}

function readAs(caller, collectionName, { id }) {
  return getDocFromServer(doc(getFirestoreAs(caller), collectionName, id));
}

function listAs(caller, collectionName, fields = {}) {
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
    await assertAccess(isAllowed, readAs(team[role], 'cycles', await createCycle(status)));
  });

  it.each([
    ['admin', {}, true],
    ['manager', {}, false],
    ['report', { status: 'open' }, false],
  ])('listing by the %s with filter %j is allowed: %p', async (role, fields, isAllowed) => {
    await assertAccess(isAllowed, listAs(team[role], 'cycles', fields));
  });

  it.each([
    ['admin', true],
    ['manager', false],
  ])('reading participants by the %s is allowed: %p', async (role, isAllowed) => {
    await assertAccess(isAllowed, readAs(team[role], 'cycleParticipants', await createCycle('open')));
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

  function updateAs(caller, { id }, changes = {}) {
    return updateDoc(doc(getFirestoreAs(caller), 'assignments', id), { status: 'draft', ...changes });
  }

  it.each([
    ['colleague', true],
    ['report', true],
    ['manager', true],
    ['admin', true],
    ['bystander', false],
  ])('reading by the %s is allowed: %p', async (role, isAllowed) => {
    await assertAccess(isAllowed, readAs(team[role], 'assignments', await createAssignment()));
  });

  it('lets a reviewer list their own', async () => {
    await assertSucceeds(listAs(team.colleague, 'assignments', { reviewerId: team.colleague.id }));
  });

  it('denies a manager the list of a whole cycle', async () => {
    await assertFails(listAs(team.manager, 'assignments', { cycleId: (await createCycle('open')).id }));
  });

  it('lets the reviewer start a draft', async () => {
    await assertSucceeds(updateAs(team.colleague, await createAssignment()));
  });

  it.each(['report', 'admin'])('denies the %s starting another reviewer’s draft', async (role) => {
    await assertFails(updateAs(team[role], await createAssignment()));
  });

  it.each([{ status: 'submitted' }, { answers: {} }, { kind: 'manager' }])(
    'denies the change %j',
    async (changes) => {
      await assertFails(updateAs(team.colleague, await createAssignment(), changes));
    },
  );

  it('denies returning a submitted review to draft', async () => {
    await assertFails(updateAs(team.colleague, await createAssignment('open', { status: 'submitted' })));
  });

  it('denies starting a draft in a closed cycle', async () => {
    await assertFails(updateAs(team.colleague, await createAssignment('closed')));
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
    ['bystander', 'open', false],
    ['bystander', 'closed', false],
  ])('reading by the %s while %s is allowed: %p', async (role, status, isAllowed) => {
    await assertAccess(isAllowed, readAs(team[role], 'reviewAnswers', await createPeerReview(status)));
  });

  it.each([
    ['report', 'open', false],
    ['report', 'closed', true],
    ['manager', 'open', true],
    ['admin', 'open', true],
    ['colleague', 'closed', false],
  ])('listing a subject’s by the %s while %s is allowed: %p', async (role, status, isAllowed) => {
    const { cycleId, subjectId } = await createPeerReview(status);

    await assertAccess(isAllowed, listAs(team[role], 'reviewAnswers', { cycleId, subjectId }));
  });

  describe.each([
    ['open', false],
    ['closed', true],
  ])('about an admin while %s', (status, isAllowed) => {
    it(`reading by that admin is allowed: ${isAllowed}`, async () => {
      await assertAccess(
        isAllowed,
        readAs(team.admin, 'reviewAnswers', await createPeerReview(status, team.admin)),
      );
    });

    it(`listing the whole cycle by that admin is allowed: ${isAllowed}`, async () => {
      const { cycleId } = await createPeerReview(status, team.admin);

      await assertAccess(isAllowed, listAs(team.admin, 'reviewAnswers', { cycleId }));
    });
  });

  it.each([
    ['manager', false],
    ['bystander', true],
  ])(
    'after a move from the manager to the bystander, reading by the %s is allowed: %p',
    async (role, isAllowed) => {
      const subject = await createMemberFixture({ orgId, managerId: team.manager.id });
      const review = await createPeerReview('open', subject);
      await updateMemberFixture(subject, { managerId: team.bystander.id });

      await assertAccess(isAllowed, readAs(team[role], 'reviewAnswers', review));
    },
  );

  it('denies a reviewer who was deactivated mid-cycle', async () => {
    const reviewer = await createMemberFixture({ orgId, status: 'deactivated' });

    await assertFails(
      readAs(reviewer, 'reviewAnswers', await createPeerReview('open', team.report, reviewer)),
    );
  });

  it('denies the reviewer a direct write', async () => {
    const { id, ...fields } = await createPeerReview('open');

    await assertFails(
      setDoc(doc(getFirestoreAs(team.colleague), 'reviewAnswers', id), { ...fields, answers: {} }),
    );
  });
});

describe.each(OUTSIDERS)('%s', (_, createOutsider) => {
  let outsider;
  let review;
  beforeAll(async () => {
    outsider = await createOutsider(orgId);
    review = await createReviewFixture(await createCycle('closed'), 'self', team.report, team.report);
  });

  it.each(['cycles', 'cycleParticipants', 'assignments', 'reviewAnswers'])(
    'cannot list %s',
    async (collectionName) => {
      await assertFails(listAs(outsider, collectionName));
    },
  );

  it.each(['assignments', 'reviewAnswers'])('cannot read one of %s', async (collectionName) => {
    await assertFails(readAs(outsider, collectionName, review));
  });
});
