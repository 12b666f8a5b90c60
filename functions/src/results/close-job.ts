import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import type { Cycle } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';

import { requireCycle, requireParticipants, updateCycle, type CycleAddress } from '../cycles/cycle-documents';
import { tallyPublishedPools } from '../cycles/pooled-tallies';
import { defineJob } from '../jobs/define-job';
import { notifyAvailableMembers } from '../notifications/notify-available-members';
import { firestore } from '../platform/firebase';
import { publishPools } from './publish-pools';
import { createPendingReleases, createReleases, describeReleaseEvent } from './releases';
import { querySubjectRange } from './result-documents';
import { startSharing } from './start-sharing';

/** Bounds the pooled answers that one step holds in memory. */
const SUBJECT_PAGE_SIZE = 200;
const ACCESS_PAGE_SIZE = 500;

const checkpointSchema = z.discriminatedUnion('phase', [
  z.object({ phase: z.literal('publish'), lastSubjectId: z.string() }),
  z.object({ phase: z.literal('archive') }),
]);

type Checkpoint = z.infer<typeof checkpointSchema>;

async function listSubjectsWithResults(cycle: Cycle, sortedSubjectIds: readonly string[]): Promise<string[]> {
  const snapshots = await Promise.all(
    (['reviewAnswers', 'reviewPools'] as const).map((collection) =>
      querySubjectRange(collection, cycle, sortedSubjectIds).select('subjectId').get(),
    ),
  );
  return [...new Set(snapshots.flatMap(({ docs }) => docs.map((item): string => item.get('subjectId'))))];
}

async function publishPage(address: CycleAddress, lastSubjectId: string): Promise<Checkpoint> {
  const [cycle, { participantIds, removedIds }] = await Promise.all([
    requireCycle(address),
    requireParticipants(address),
  ]);
  const subjectIds = [...participantIds, ...removedIds]
    .filter((id) => id > lastSubjectId)
    .sort()
    .slice(0, SUBJECT_PAGE_SIZE);
  const nextSubjectId = subjectIds.at(-1);
  if (nextSubjectId === undefined) {
    if (hasPools(cycle.settings)) await tallyPublishedPools(cycle);
    return { phase: 'archive' };
  }

  const currentIds = subjectIds.filter((id) => !removedIds.includes(id));
  await publishPools(cycle, currentIds);
  if (cycle.settings.release === 'by_manager') {
    await createPendingReleases(cycle, currentIds);
  } else {
    const reviewedIds = await listSubjectsWithResults(cycle, subjectIds);
    await createReleases(
      cycle,
      reviewedIds.filter((id) => currentIds.includes(id)),
    );
    await notifyAvailableMembers(reviewedIds, describeReleaseEvent(cycle));
  }
  return { phase: 'publish', lastSubjectId: nextSubjectId };
}

/** Moves the cycle among some members' past cycles. Returns whether any remain. */
async function archivePage({ id }: CycleAddress): Promise<boolean> {
  const query = firestore.collection('memberCycles').where('openCycleIds', 'array-contains', id);
  const page = await query.select().limit(ACCESS_PAGE_SIZE).get();
  const batch = firestore.batch();
  for (const { ref } of page.docs) batch.update(ref, { openCycleIds: FieldValue.arrayRemove(id) });
  await batch.commit();
  return page.size === ACCESS_PAGE_SIZE;
}

function completePreparation(address: CycleAddress): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { id, resultsStage, settings } = await requireCycle(address, transaction);
    if (resultsStage !== 'preparing') return;

    if (settings.release === 'at_close') updateCycle(transaction, id, { resultsStage: 'released' });
    else if (settings.hasCalibration) updateCycle(transaction, id, { resultsStage: 'calibrating' });
    else startSharing(transaction, address);
  });
}

/** Publishes the pools of a closed cycle, and releases its results or queues them for the managers to share. */
export const closeCycleJob = defineJob({
  kind: 'closeCycle',
  input: z.object({ id: z.string(), orgId: z.string() }),
  checkpoint: checkpointSchema,
  async runStep({ input: cycle, checkpoint }) {
    if (checkpoint?.phase !== 'archive') {
      return { checkpoint: await publishPage(cycle, checkpoint?.lastSubjectId ?? '') };
    }
    if (await archivePage(cycle)) return { checkpoint };
    await completePreparation(cycle);
    return null;
  },
});
