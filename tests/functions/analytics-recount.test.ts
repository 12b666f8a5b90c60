import fc from 'fast-check';

import { computeAnalytics } from '@/functions/src/analytics/compute-analytics';
import { firestore } from '@/functions/src/platform/firebase';
import {
  CLOCKS,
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

const SEED = 20270110;
const HISTORY_COUNT_PER_CLOCK = 2;
const orgId = 'organisation';

afterAll(() => firestore.terminate());

/** Runs `callback` while the database holds exactly `history`. */
async function runWithHistory(history: History, callback: () => Promise<void>) {
  const creation = firestore.batch();
  const removal = firestore.batch();
  function addDocument(path: string, fields: object) {
    creation.set(firestore.doc(path), { orgId, ...fields });
    removal.delete(firestore.doc(path));
  }

  addDocument(`organisations/${orgId}`, {
    name: 'Acme',
    timeZone: history.timeZone,
    valueTags: VALUE_TAGS,
    createdAt: 0,
  });
  for (const { id, managerId, status, lastActiveAt } of listCurrentMembers(history)) {
    addDocument(`members/${id}`, { managerId, status });
    if (lastActiveAt !== undefined)
      addDocument(`memberActivity/${id}`, { lastActiveAt: new Date(lastActiveAt) });
  }
  for (const [index, item] of history.feedback.entries()) {
    addDocument(`feedback/${index}`, { ...item, createdAt: new Date(item.createdAt) });
  }
  for (const [index, item] of history.recognition.entries()) {
    addDocument(`recognition/${index}`, {
      ...item,
      recipientCount: item.recipientIds.length,
      createdAt: new Date(item.createdAt),
    });
  }
  for (const [cycleIndex, { status, assignments }] of history.cycles.entries()) {
    const cycleId = `cycle-${cycleIndex}`;
    addDocument(`cycles/${cycleId}`, { name: cycleId, status, dueDate: `${2027 - cycleIndex}-01-01` });
    for (const [index, assignment] of assignments.entries()) {
      addDocument(`assignments/${cycleId}-${index}`, { ...assignment, cycleId });
    }
  }

  await creation.commit();
  try {
    await callback();
  } finally {
    await removal.commit();
  }
}

it.each(CLOCKS)('equals a naive recount of random histories in $timeZone', async (clock) => {
  const property = fc.asyncProperty(createHistoryArbitrary(clock), (history) =>
    runWithHistory(history, async () => {
      for (const managerId of [null, ...MANAGER_IDS]) {
        const analytics = await computeAnalytics({ orgId, managerId, now: history.now });

        expect(analytics).toMatchObject(recountAnalytics(history, managerId));
      }
    }),
  );

  await fc.assert(property, {
    seed: SEED + CLOCKS.indexOf(clock),
    numRuns: HISTORY_COUNT_PER_CLOCK,
    endOnFailure: true,
  });
});
