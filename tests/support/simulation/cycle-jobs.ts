import { isCycleRunning, requireCycle } from '@/functions/src/cycles/cycle-documents';
import { startLaunch } from '@/functions/src/cycles/launch-cycle';
import { launchJob } from '@/functions/src/cycles/launch-job';
import { firestore } from '@/functions/src/platform/firebase';
import { startClose } from '@/functions/src/results/close-cycle';
import { closeCycleJob } from '@/functions/src/results/close-job';

import { listDocuments, readDocument } from '../admin';
import { createDraftFixture } from '../launched-cycle';
import { createReviewFixture } from '../review-fixtures';
import type { TeamFixture } from '../team-fixture';
import type { JobRunner } from './killed-jobs';
import { retryServerWrite } from './retry-server-write';
import { describeMismatch } from './write-log';

/** Launches and closes a cycle of the pair, and returns what is missing or repeated in the result. */
export async function launchAndCloseCycle(team: TeamFixture, runJob: JobRunner): Promise<string[]> {
  const { admin, manager, report } = team;
  const cycle = await retryServerWrite(() =>
    createDraftFixture(admin, [manager, report], { hasAcknowledgement: true }),
  );
  await runJob(launchJob, () =>
    firestore.runTransaction(async (transaction) => {
      const storedCycle = await requireCycle(cycle, transaction);
      if (isCycleRunning(storedCycle)) return;
      await startLaunch(transaction, storedCycle, { actorId: admin.id, now: Date.now() });
    }),
  );
  const assignmentCount = (await listDocuments('assignments', { cycleId: cycle.id })).length;
  await retryServerWrite(() => createReviewFixture(cycle, 'self', report, report));
  await runJob(closeCycleJob, () => startClose(cycle.id, admin));

  const auditEvents = await listDocuments('auditEvents', { targetId: cycle.id });
  const actual = {
    assignmentCount,
    auditActions: auditEvents.map(({ action }) => action).sort(),
    notifiedCount: (await listDocuments('notifications', { targetId: cycle.id, kind: 'review_assigned' }))
      .length,
    releaseCount: (await listDocuments('resultReleases', { cycleId: cycle.id })).length,
    resultsStage: (await readDocument(`cycles/${cycle.id}`))?.resultsStage,
  };
  const expected = {
    assignmentCount: 3,
    auditActions: ['cycle_closed', 'cycle_launched'],
    notifiedCount: 2,
    releaseCount: 1,
    resultsStage: 'released',
  };
  return describeMismatch(`Cycle ${cycle.id}`, actual, expected);
}
