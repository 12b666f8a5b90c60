import fc from 'fast-check';
import { Query } from 'firebase-admin/firestore';

import { addCalendarDays } from '@/domain/dates/calendar-date';
import { computeAnalytics } from '@/functions/src/analytics/compute-analytics';
import { recordFeedbackEvent, recordRecognitionEvent } from '@/functions/src/analytics/event-triggers';
import { eraseMemberStatistics } from '@/functions/src/analytics/member-statistics';
import {
  reviseAnalyticsOnActivity,
  reviseAnalyticsOnMember,
  reviseAnalyticsOnReview,
} from '@/functions/src/analytics/revision-triggers';
import { recordMemberEvents } from '@/functions/src/migrations/record-member-events';
import { recordMemberStatistics } from '@/functions/src/migrations/record-member-statistics';
import { recordReviewTallies } from '@/functions/src/migrations/record-review-tallies';
import { runMigrations } from '@/functions/src/migrations/run-migrations';
import { deleteMatchingDocuments } from '@/functions/src/platform/bulk-writes';
import { firestore } from '@/functions/src/platform/firebase';
import {
  DAYLIGHT_SAVING_CASES,
  createHistoryArbitrary,
  formatLocalDate,
  listCurrentMembers,
  MANAGER_IDS,
  VALUE_TAGS,
  type History,
} from '@/tests/support/analytics-history';
import { recountAnalytics } from '@/tests/support/analytics-recount';

// Triggers listen to the default database only. Thousands of events there would delay other test files.
jest.mock('@/functions/src/platform/firebase', () => {
  const { initializeApp } = jest.requireActual('firebase-admin/app');
  const { getFirestore } = jest.requireActual('firebase-admin/firestore');
  return { firestore: getFirestore(initializeApp(), 'analytics-recount') };
});
// Revisions have their own tests, and would triple the requests of each delivery here.
jest.mock('@/functions/src/analytics/advance-revisions');

const SEED = 20270110;
const orgId = 'organisation';
const SOURCE_COLLECTIONS = [
  'assignments',
  'feedback',
  'memberActivity',
  'memberEvents',
  'members',
  'oneOnOnes',
  'recognition',
];
const MISSING_SNAPSHOT = { exists: false, get: () => undefined };

afterAll(() => firestore.terminate());
afterEach(() => jest.restoreAllMocks());

function createSnapshot(id: number | string, fields: object) {
  const data = { ...fields, orgId };
  return { id: String(id), exists: true, data: () => data, get: (field: string) => data[field] };
}

function listEventDeliveries({ feedback, recognition }: History) {
  return [
    ...feedback.map(
      (item, index) => () => recordFeedbackEvent({ data: createSnapshot(index, item) } as never),
    ),
    ...recognition.flatMap((item, index) => {
      const snapshot = createSnapshot(index, item);
      const changes = [
        { before: MISSING_SNAPSHOT, after: snapshot },
        ...(item.isDeleted ? [{ before: snapshot, after: MISSING_SNAPSHOT }] : []),
      ];
      return changes.map((data) => () => recordRecognitionEvent({ data } as never));
    }),
  ];
}

function listMemberDeliveries(history: History) {
  const { memberChanges, activityTimes } = history;
  function createMemberSnapshot(memberId: string, changeCount: number) {
    const members = listCurrentMembers({ ...history, memberChanges: memberChanges.slice(0, changeCount) });
    return createSnapshot(
      memberId,
      members.find(({ id }) => id === memberId)!,
    );
  }

  return [
    ...memberChanges.map(([id], index) => {
      const data = { before: createMemberSnapshot(id, index), after: createMemberSnapshot(id, index + 1) };
      return () => reviseAnalyticsOnMember({ data } as never);
    }),
    ...Object.keys(activityTimes).map((id) => {
      const data = { before: MISSING_SNAPSHOT, after: createSnapshot(id, {}) };
      return () => reviseAnalyticsOnActivity({ data, params: { id } } as never);
    }),
    ...listCurrentMembers(history)
      .filter(({ status }) => status === 'deleted')
      .map(
        ({ id }) =>
          () =>
            eraseMemberStatistics({ id, orgId }),
      ),
  ];
}

function listReviewDeliveries({ cycles }: History) {
  return cycles.flatMap(({ assignments }, cycleIndex) =>
    assignments
      .filter(({ status }) => status === 'submitted')
      .map(({ subjectId }, index) => {
        const data = createSnapshot(index, { cycleId: `cycle-${cycleIndex}`, subjectId });
        return () => reviseAnalyticsOnReview({ data } as never);
      }),
  );
}

/** Runs every trigger and erasure twice, in a random order. */
async function deliverTriggers(history: History) {
  const deliveries = [listEventDeliveries, listMemberDeliveries, listReviewDeliveries].flatMap((list) =>
    list(history),
  );
  const repeated = [...deliveries, ...deliveries];
  const permutations = fc.shuffledSubarray(repeated, { minLength: repeated.length });
  for (const deliver of fc.sample(permutations, { seed: history.deliverySeed, numRuns: 1 }).flat())
    await deliver();
}

async function storeHistory(history: History) {
  const batch = firestore.batch();
  const addDocument = (path: string, fields: object) => batch.set(firestore.doc(path), { orgId, ...fields });

  addDocument(`organisations/${orgId}`, {
    name: 'Acme',
    timeZone: history.timeZone,
    valueTags: VALUE_TAGS,
    createdAt: 0,
  });
  for (const { id, lastActiveAt, ...fields } of listCurrentMembers(history)) {
    addDocument(`members/${id}`, { ...fields, role: 'employee' });
    if (lastActiveAt !== undefined)
      addDocument(`memberActivity/${id}`, { lastActiveAt: new Date(lastActiveAt) });
  }
  const today = formatLocalDate(history.now, history.timeZone);
  for (const { managerId, reportId, dayOffset, isSkipped } of history.meetings) {
    const meetings = [{ meetingDate: addCalendarDays(today, dayOffset), isSkipped }];
    addDocument(`oneOnOnes/${managerId}_${reportId}`, { meetings });
  }
  for (const [index, item] of history.feedback.entries()) {
    addDocument(`feedback/${index}`, { ...item, createdAt: new Date(item.createdAt) });
  }
  for (const [index, { isDeleted, ...item }] of history.recognition.entries()) {
    if (isDeleted) continue;
    addDocument(`recognition/${index}`, {
      ...item,
      recipientCount: item.recipientIds.length,
      createdAt: new Date(item.createdAt),
    });
  }
  for (const [cycleIndex, { status, assignments }] of history.cycles.entries()) {
    const cycleId = `cycle-${cycleIndex}`;
    addDocument(`cycles/${cycleId}`, {
      name: cycleId,
      status,
      dueDate: `${2027 - cycleIndex}-01-01`,
    });
    for (const [index, assignment] of assignments.entries()) {
      addDocument(`assignments/${cycleId}-${index}`, { ...assignment, cycleId });
    }
  }
  await batch.commit();
}

/** Empties the database, and returns a random history. */
async function createRandomHistory(clock: (typeof DAYLIGHT_SAVING_CASES)[number]) {
  for (const collection of await firestore.listCollections()) await deleteMatchingDocuments(collection);
  const seed = SEED + DAYLIGHT_SAVING_CASES.indexOf(clock);
  return fc.sample(createHistoryArbitrary(clock), { seed, numRuns: 1, unbiased: true })[0]!;
}

/** Stores `history` with the derived documents of its start, so that only its triggers can update them. */
async function storeUntriggeredHistory(history: History) {
  const cycles = history.cycles.map(({ status, assignments }) => ({
    status,
    assignments: assignments.map(({ subjectId }) => ({ subjectId, status: 'not_started' as const })),
  }));
  await storeHistory({
    ...history,
    memberChanges: [],
    activityTimes: {},
    feedback: [],
    recognition: [],
    cycles,
  });
  await runMigrations([recordMemberStatistics, recordReviewTallies], { isDryRun: false });
  await storeHistory(history);
}

async function expectRecount(history: History) {
  for (const managerId of [null, ...MANAGER_IDS]) {
    const analytics = await computeAnalytics({ orgId, managerId, now: history.now });
    const expected = recountAnalytics(history, managerId).analytics;
    expect(analytics).toMatchObject(expected);
    // An exact comparison also shows that a team's trend holds no feedback.
    expect(analytics.team).toEqual(expected.team);
  }

  const { organisation } = await computeAnalytics({ orgId, managerId: null, now: history.now });
  const { months, departments } = recountAnalytics(history, null);
  expect(organisation?.months).toEqual(months);
  expect(organisation?.comparison.departments).toHaveLength(departments.length);
  expect(organisation?.comparison.departments).toEqual(expect.arrayContaining(departments));
}

it.each(DAYLIGHT_SAVING_CASES)(
  'equals a naive recount after repeated and reordered triggers in $timeZone',
  async (clock) => {
    const history = await createRandomHistory(clock);
    await storeUntriggeredHistory(history);

    await deliverTriggers(history);

    await expectRecount(history);
  },
);

it('equals a naive recount after a change of time zone', async () => {
  // A meeting's offset is from the local date, which the change moves.
  const history = { ...(await createRandomHistory(DAYLIGHT_SAVING_CASES[0]!)), meetings: [] };
  await storeHistory(history);
  for (const deliver of listEventDeliveries(history)) await deliver();
  await runMigrations([recordMemberStatistics, recordReviewTallies], { isDryRun: false });
  const timeZone = 'Australia/Lord_Howe';

  await firestore.doc(`organisations/${orgId}`).update({ timeZone });

  await expectRecount({ ...history, timeZone });
});

describe('the migrations', () => {
  const migrations = [recordMemberEvents, recordMemberStatistics, recordReviewTallies];
  let history: History;

  beforeAll(async () => {
    history = await createRandomHistory({ timeZone: 'America/New_York', time: new Date().toISOString() });
    await storeHistory(history);
    await runMigrations(migrations, { isDryRun: false });
  });

  it('give figures that equal a naive recount', () => expectRecount(history));

  it('change nothing when they are repeated', async () => {
    await deleteMatchingDocuments(firestore.collection('migrations'));

    const results = await runMigrations(migrations, { isDryRun: false });

    expect(results.map(({ changedCount }) => changedCount)).toEqual([0, 0, 0]);
  });

  it('let a team’s figures be computed without reading an event', async () => {
    const collection = jest.spyOn(firestore, 'collection');

    await computeAnalytics({ orgId, managerId: MANAGER_IDS[0], now: history.now });

    const names = collection.mock.calls.flat();
    expect(names.filter((name) => ['feedback', 'recognition'].includes(name))).toEqual([]);
    expect(names).toContain('memberEvents');
  });

  it('let the organisation’s first figures be computed from derived documents and aggregations', async () => {
    await firestore.doc(`analyticsSummaries/${orgId}`).delete();
    const getQuery = jest.spyOn(Query.prototype, 'get');
    const getAll = jest.spyOn(firestore, 'getAll');

    await computeAnalytics({ orgId, managerId: null, now: history.now });

    const results = await Promise.all(
      [getQuery, getAll].flatMap(({ mock }) => mock.results.map(({ value }) => value)),
    );
    const names = results.flatMap((result) => result.docs ?? result).map(({ ref }) => ref.parent.id);
    expect(names.filter((name) => SOURCE_COLLECTIONS.includes(name))).toEqual([]);
    expect(names).toEqual(expect.arrayContaining(['cycles', 'memberStatistics']));
  });
});
