import fc from 'fast-check';

import { computeAnalytics } from '@/functions/src/analytics/compute-analytics';
import { recordFeedbackEvent, recordRecognitionEvent } from '@/functions/src/analytics/event-triggers';
import { summariseOrganisationJob } from '@/functions/src/analytics/summary-job';
import { recordMemberEvents } from '@/functions/src/migrations/record-member-events';
import { runMigrations } from '@/functions/src/migrations/run-migrations';
import { deleteMatchingDocuments } from '@/functions/src/platform/bulk-writes';
import { firestore } from '@/functions/src/platform/firebase';
import {
  DAYLIGHT_SAVING_CASES,
  createHistoryArbitrary,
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

afterAll(() => firestore.terminate());
afterEach(() => jest.restoreAllMocks());

function createSnapshot(id: number, { createdAt, ...fields }: { createdAt: number }) {
  return { id: String(id), exists: true, data: () => ({ ...fields, orgId, createdAt }) };
}

/** Runs the trigger of every creation and deletion twice, in a random order. */
async function deliverTriggers({ feedback, recognition, deliverySeed }: History) {
  const missing = { exists: false };
  const deliveries = [
    ...feedback.map(
      (item, index) => () => recordFeedbackEvent({ data: createSnapshot(index, item) } as never),
    ),
    ...recognition.flatMap((item, index) => {
      const snapshot = createSnapshot(index, item);
      const changes = [
        { before: missing, after: snapshot },
        ...(item.isDeleted ? [{ before: snapshot, after: missing }] : []),
      ];
      return changes.map((data) => () => recordRecognitionEvent({ data } as never));
    }),
  ];
  const repeated = [...deliveries, ...deliveries];
  const permutations = fc.shuffledSubarray(repeated, { minLength: repeated.length });
  for (const deliver of fc.sample(permutations, { seed: deliverySeed, numRuns: 1 }).flat()) await deliver();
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
      updatedAt: 0,
    });
    for (const [index, assignment] of assignments.entries()) {
      addDocument(`assignments/${cycleId}-${index}`, { ...assignment, cycleId });
    }
  }
  await batch.commit();
}

/** Replaces the database's contents with a random history. */
async function storeRandomHistory(clock: (typeof DAYLIGHT_SAVING_CASES)[number]) {
  for (const collection of await firestore.listCollections()) await deleteMatchingDocuments(collection);
  const seed = SEED + DAYLIGHT_SAVING_CASES.indexOf(clock);
  const [history] = fc.sample(createHistoryArbitrary(clock), { seed, numRuns: 1, unbiased: true });
  await storeHistory(history!);
  return history!;
}

function runSummaryJob({ now }: History) {
  return summariseOrganisationJob.runStoredStep({ input: { orgId }, checkpoint: null }, now);
}

async function expectRecount(history: History) {
  await runSummaryJob(history);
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
  expect(organisation?.comparison?.departments).toHaveLength(departments.length);
  for (const department of departments)
    expect(organisation?.comparison?.departments).toContainEqual(expect.objectContaining(department));
}

function runMigration() {
  return runMigrations([recordMemberEvents], { isDryRun: false });
}

it.each(DAYLIGHT_SAVING_CASES)(
  'equals a naive recount after repeated and reordered triggers in $timeZone',
  async (clock) => {
    const history = await storeRandomHistory(clock);
    // The triggers, and not the job, must then bring the departments up to date.
    await runSummaryJob(history);

    await deliverTriggers(history);

    await expectRecount(history);
  },
);

it('equals a naive recount after a change of time zone', async () => {
  const history = await storeRandomHistory(DAYLIGHT_SAVING_CASES[0]!);
  await deliverTriggers(history);
  const timeZone = 'Australia/Lord_Howe';

  await firestore.doc(`organisations/${orgId}`).update({ timeZone });

  await expectRecount({ ...history, timeZone });
});

describe('the migration', () => {
  let history: History;

  beforeAll(async () => {
    history = await storeRandomHistory({ timeZone: 'America/New_York', time: new Date().toISOString() });
    await runSummaryJob(history);
    await runMigration();
  });

  it('gives figures that equal a naive recount', () => expectRecount(history));

  it('changes nothing when it is repeated', async () => {
    await firestore.doc(`migrations/${recordMemberEvents.version}`).delete();

    expect(await runMigration()).toMatchObject([{ changedCount: 0 }]);
  });

  it.each([
    ['a team’s', MANAGER_IDS[0]],
    ['the organisation’s', null],
  ])('lets %s figures be computed without reading an event', async (_, managerId) => {
    const collection = jest.spyOn(firestore, 'collection');

    await computeAnalytics({ orgId, managerId, now: history.now });

    const names = collection.mock.calls.flat();
    expect(names.filter((name) => ['feedback', 'recognition'].includes(name))).toEqual([]);
    expect(names).toContain(managerId ? 'memberEvents' : 'organisationEvents');
  });
});
