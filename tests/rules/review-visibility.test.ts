import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';

import { DEFAULT_CYCLE_SETTINGS } from '@/domain/cycles/cycle-settings';
import { assignmentKindSchema } from '@/domain/reviews/assignment';
import { getReviewCollections, isPoolMembership } from '@/domain/reviews/pooled-assignment';
import {
  areResultsReleased,
  canReadReview,
  getReaderRelation,
  isPooledKind,
} from '@/domain/reviews/review-visibility';
import { isPermissionDenied } from '@/lib/errors/firebase-error-code';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { UNAUTHORISED_CALLERS } from '@/tests/support/unauthorised-callers';
import {
  createOverallRatingFixture,
  createPendingReleaseFixture,
  createPooledReviewFixture,
  createReleaseFixture,
  createYearEndFixture,
  YEAR_END_SETTINGS,
} from '@/tests/support/results-fixtures';
import { createReviewFixture, VALID_ANSWERS } from '@/tests/support/review-fixtures';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture } from '@/tests/support/team-fixture';

let team;
let orgId;
let readers;
beforeAll(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
  const adminSubject = await createMemberFixture({ orgId, role: 'admin', managerId: team.manager.id });
  const unrelatedManager = await createMemberFixture({ orgId, role: 'manager' });
  const { report, manager, admin, colleague } = team;
  readers = { report, adminSubject, manager, admin, colleague, unrelatedManager };
});

function isAllowed(read: Promise<unknown>) {
  return read.then(
    () => true,
    (error) => (isPermissionDenied(error) ? false : Promise.reject(error)),
  );
}

function listDocumentsAs(caller, collectionName, fields, ...constraints) {
  const filters = Object.entries({ orgId, ...fields }).map(([name, value]) => where(name, '==', value));
  return getDocsFromServer(
    query(collection(getFirestoreAs(caller), collectionName), ...filters, ...constraints),
  );
}

/** Stores a review of every kind, a pool and a rating. Returns each document's address, content and author. */
async function createSubjectDocuments(cycle, subject) {
  const authors = { self: subject, manager: team.manager, peer: team.colleague, upward: team.colleague };
  const documents = [];
  for (const kind of assignmentKindSchema.options) {
    const isPooled = isPooledKind(kind, cycle.settings);
    const { id } = await (isPooled ? createPooledReviewFixture : createReviewFixture)(
      cycle,
      kind,
      authors[kind],
      subject,
    );
    const content = isPooled ? 'pooled_answers' : 'named_answers';
    documents.push({
      collectionName: getReviewCollections(isPooled).answers,
      id,
      content,
      author: authors[kind],
    });
  }
  const rating = await createOverallRatingFixture(cycle, team.manager, subject, 4);
  await storeFixture('reviewPools', {
    id: rating.id,
    orgId,
    cycleId: cycle.id,
    subjectId: subject.id,
    hasMinimumSize: true,
  });
  return [
    ...documents,
    { collectionName: 'overallRatings', id: rating.id, content: 'overall_rating' },
    { collectionName: 'reviewPools', id: rating.id, content: 'minimum_pool' },
  ];
}

describe.each(['report', 'adminSubject'])('about the %s', (subjectName) => {
  it.each([
    ['an open default cycle', DEFAULT_CYCLE_SETTINGS, 'open', false],
    ['a closed default cycle', DEFAULT_CYCLE_SETTINGS, 'closed', false],
    ['an open year-end', YEAR_END_SETTINGS, 'open', false],
    ['a closed, unshared year-end', YEAR_END_SETTINGS, 'closed', false],
    ['a shared year-end', YEAR_END_SETTINGS, 'closed', true],
  ])('the rules agree with canReadReview in %s', async (_, settings, status, hasRelease) => {
    const subject = readers[subjectName];
    const cycle = await createYearEndFixture(orgId, [subject], { settings, status });
    const documents = await createSubjectDocuments(cycle, subject);
    if (hasRelease) {
      const { id } = await createReleaseFixture(cycle, subject);
      documents.push({ collectionName: 'resultReleases', id, content: 'release' });
    }

    const actual = {};
    const expected = {};
    for (const [readerName, reader] of Object.entries(readers)) {
      const readerContext = {
        relation: getReaderRelation(reader, subject),
        isReleased: areResultsReleased(cycle, hasRelease),
      };
      await Promise.all(
        documents.map(async ({ collectionName, id, content, author }) => {
          const key = `${readerName} ${collectionName}/${id}`;
          expected[key] = {
            get: canReadReview(content, { ...readerContext, isAuthor: author?.id === reader.id }),
            list: canReadReview(content, { ...readerContext, isAuthor: false }),
          };
          actual[key] = {
            get: await isAllowed(getDocFromServer(doc(getFirestoreAs(reader), collectionName, id))),
            list: await isAllowed(
              listDocumentsAs(reader, collectionName, { cycleId: cycle.id, subjectId: subject.id }),
            ),
          };
        }),
      );
    }
    expect(actual).toEqual(expected);
  });
});

describe.each(['admin', 'manager'])('the %s, who has a pooled assignment about the subject,', (role) => {
  it.each([
    ['a submitted peer review', 'peer', VALID_ANSWERS, null, false],
    ['a submitted upward review', 'upward', VALID_ANSWERS, null, false],
    ['an unsubmitted review', 'peer', null, null, false],
    ['a declined review', 'peer', null, 'declined', false],
    ['a removed review', 'peer', VALID_ANSWERS, 'removed', true],
  ])(
    'reads a pool of the minimum size as canReadReview says, given %s',
    async (_, kind, answers, withdrawal, isReadable) => {
      const reader = team[role];
      const cycle = await createYearEndFixture(orgId, [team.report], { status: 'closed' });
      const address = { cycleId: cycle.id, subjectId: team.report.id };
      const assignment = await createPooledReviewFixture(cycle, kind, reader, team.report, answers, {
        withdrawal,
      });
      await storeFixture('reviewPools', { id: cycle.id, orgId, ...address, hasMinimumSize: true });
      const facts = {
        relation: role,
        isAuthor: false,
        isReleased: false,
        isPoolMember: isPoolMembership(assignment),
      };

      expect({
        table: canReadReview('minimum_pool', facts),
        get: await isAllowed(getDocFromServer(doc(getFirestoreAs(reader), 'reviewPools', cycle.id))),
        list: await isAllowed(listDocumentsAs(reader, 'reviewPools', address)),
        largerPools: await isAllowed(
          listDocumentsAs(reader, 'reviewPools', { ...address, hasMinimumSize: false }),
        ),
      }).toEqual({ table: isReadable, get: isReadable, list: isReadable, largerPools: true });
    },
  );
});

describe('in a closed year-end', () => {
  const COLLECTION_NAMES = [
    'pooledAssignments',
    'pooledAnswers',
    'reviewPools',
    'overallRatings',
    'pendingReleases',
    'resultReleases',
  ];
  let cycleId;
  beforeAll(async () => {
    const cycle = await createYearEndFixture(orgId, [team.report], { status: 'closed' });
    cycleId = cycle.id;
    await createSubjectDocuments(cycle, team.report);
    await createPendingReleaseFixture(cycle, team.report);
    await createReleaseFixture(cycle, team.report);
  });

  it.each(['reviewAnswers', 'reviewPools', 'overallRatings'])(
    'denies an admin a list of %s that could hold their own',
    (collectionName) => assertFails(listDocumentsAs(team.admin, collectionName, { cycleId })),
  );

  it('denies an admin the pooled tally', async () => {
    await storeFixture('pooledTallies', { id: cycleId, orgId });

    await assertFails(getDocFromServer(doc(getFirestoreAs(team.admin), 'pooledTallies', cycleId)));
    await assertFails(listDocumentsAs(team.admin, 'pooledTallies', {}));
  });

  it('lets an admin list the ratings of everyone else', async () => {
    await assertSucceeds(
      listDocumentsAs(team.admin, 'overallRatings', { cycleId }, where('subjectId', '!=', team.admin.id)),
    );
  });

  it.each([
    ['colleague', assertSucceeds],
    ['admin', assertFails],
    ['manager', assertFails],
  ])('decides whether the %s lists the colleague’s pooled assignments', async (role, assertOutcome) => {
    await assertOutcome(listDocumentsAs(team[role], 'pooledAssignments', { reviewerId: team.colleague.id }));
  });

  it.each([
    ['manager', assertSucceeds],
    ['colleague', assertFails],
  ])('decides whether the %s lists the manager’s pending releases', async (role, assertOutcome) => {
    await assertOutcome(listDocumentsAs(team[role], 'pendingReleases', { managerId: team.manager.id }));
  });

  it.each([
    ['report', assertSucceeds],
    ['manager', assertSucceeds],
    ['colleague', assertFails],
  ])('decides whether the %s learns that the report’s results are unshared', async (role, assertOutcome) => {
    await assertOutcome(
      listDocumentsAs(team[role], 'pendingReleases', { cycleId, subjectId: team.report.id }),
    );
  });

  it.each([
    ['report', 'resultReleases', { comment: 'Changed' }],
    ['manager', 'overallRatings', { rating: 5 }],
    ['admin', 'reviewPools', { reviewCount: 1 }],
    ['admin', 'pendingReleases', { managerId: null }],
  ])('denies the %s a direct write to %s', async (role, collectionName, changes) => {
    await assertFails(
      updateDoc(doc(getFirestoreAs(team[role]), collectionName, `${cycleId}_${team.report.id}`), changes),
    );
  });

  it.each(UNAUTHORISED_CALLERS)('denies every list to %s', async (_, createUnauthorisedCaller) => {
    const unauthorisedCaller = await createUnauthorisedCaller(orgId);

    for (const collectionName of COLLECTION_NAMES) {
      await assertFails(
        listDocumentsAs(unauthorisedCaller, collectionName, { cycleId, subjectId: team.report.id }),
      );
    }
  });
});

it.each([
  ['colleague', assertSucceeds],
  ['admin', assertFails],
])('decides whether the %s starts the colleague’s pooled draft', async (role, assertOutcome) => {
  const cycle = await createYearEndFixture(orgId, [team.report]);
  const { id } = await createPooledReviewFixture(cycle, 'peer', team.colleague, team.report, null);

  await assertOutcome(
    updateDoc(doc(getFirestoreAs(team[role]), 'pooledAssignments', id), { status: 'draft' }),
  );
});
