import type { Query } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { Cycle } from '@/domain/cycles/cycle';
import { getCycleProgressContract, sumCompletions, type CycleProgress } from '@/domain/cycles/cycle-progress';
import { hasPools } from '@/domain/cycles/cycle-settings';
import type { Nomination } from '@/domain/nominations/nomination';
import type { AssignmentKind } from '@/domain/reviews/assignment';
import { isPooledKind } from '@/domain/reviews/review-visibility';

import { defineMemberCallable } from '../platform/callables';
import {
  countCompletion,
  countPooledCompletion,
  countResults,
  NO_COMPLETION,
  readRemovedIds,
  type Completion,
} from './cycle-completion';
import { ADMIN_ONLY, queryCycleDocuments, requireCycle, type CycleAddress } from './cycle-documents';
import { IDS_PER_QUERY } from './read-subject-lines';

const NO_NOMINATIONS = { not_started: 0, waiting: 0, approved: 0 };

/** A removed participant's remaining assignments are all submitted. */
async function listRemovedKinds(cycle: CycleAddress, assignments: Query): Promise<AssignmentKind[]> {
  const snapshots = await Promise.all(
    splitIntoBatches(await readRemovedIds(cycle), IDS_PER_QUERY).map((ids) =>
      assignments.where('subjectId', 'in', ids).select('kind').get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map((assignment): AssignmentKind => assignment.get('kind')));
}

async function countKinds(cycle: Cycle): Promise<CycleProgress['kinds']> {
  const assignments = queryCycleDocuments('assignments', cycle);
  const countKind = async (kind: AssignmentKind): Promise<Completion> =>
    isPooledKind(kind, cycle.settings)
      ? NO_COMPLETION
      : countCompletion(assignments.where('kind', '==', kind));
  const [removedKinds, self, manager, peer] = await Promise.all([
    listRemovedKinds(cycle, assignments),
    countKind('self'),
    countKind('manager'),
    countKind('peer'),
  ]);

  function subtractRemoved(kind: AssignmentKind, { submittedCount, totalCount }: Completion): Completion {
    const removedCount = removedKinds.filter((removedKind) => removedKind === kind).length;
    return { submittedCount: submittedCount - removedCount, totalCount: totalCount - removedCount };
  }
  return {
    self: subtractRemoved('self', self),
    manager: subtractRemoved('manager', manager),
    peer: subtractRemoved('peer', peer),
  };
}

async function countNominations(cycle: CycleAddress): Promise<CycleProgress['nominations']> {
  const countStatus = (status: Nomination['status']): Promise<number> =>
    countResults(queryCycleDocuments('nominations', cycle).where('status', '==', status));
  const [notStarted, waiting, approved] = await Promise.all([
    countStatus('not_started'),
    countStatus('waiting'),
    countStatus('approved'),
  ]);
  return { not_started: notStarted, waiting, approved };
}

export const getCycleProgress = defineMemberCallable(
  getCycleProgressContract,
  ADMIN_ONLY,
  async ({ cycleId }, { orgId }) => {
    const cycle = await requireCycle({ id: cycleId, orgId });
    const [kinds, pooled, nominations] = await Promise.all([
      countKinds(cycle),
      hasPools(cycle.settings) ? countPooledCompletion(cycle) : NO_COMPLETION,
      cycle.settings.nominationLimit === null ? NO_NOMINATIONS : countNominations(cycle),
    ]);
    return { overall: sumCompletions([...Object.values(kinds), pooled]), kinds, nominations };
  },
);
