import type { Cycle } from '@/domain/cycles/cycle';
import type { TaskKind } from '@/domain/cycles/cycle-progress';
import { nominationSchema, type Nomination } from '@/domain/nominations/nomination';
import type { AssignmentKind } from '@/domain/reviews/assignment';
import { UNSUBMITTED_STATUSES } from '@/domain/reviews/assignment-status';

import { listDocuments, streamDocuments } from '../platform/documents';
import { queryCycleDocuments } from './cycle-documents';

export interface Task<Kind = TaskKind> {
  memberId: string;
  subjectId: string;
  kind: Kind;
}

async function listUnsubmittedAssignments<Kind>(
  collection: 'assignments' | 'pooledAssignments',
  cycle: Cycle,
  reviewerId?: string,
): Promise<Task<Kind>[]> {
  const query = queryCycleDocuments(collection, cycle)
    .where('status', 'in', UNSUBMITTED_STATUSES)
    .select('reviewerId', 'subjectId', 'kind', 'withdrawal');
  const tasks: Task<Kind>[] = [];
  for await (const assignment of streamDocuments(
    reviewerId ? query.where('reviewerId', '==', reviewerId) : query,
  )) {
    if (assignment.get('withdrawal')) continue;
    tasks.push({
      memberId: assignment.get('reviewerId'),
      subjectId: assignment.get('subjectId'),
      kind: assignment.get('kind'),
    });
  }
  return tasks;
}

export function listNamedTasks(cycle: Cycle, reviewerId?: string): Promise<Task[]> {
  return listUnsubmittedAssignments('assignments', cycle, reviewerId);
}

/** For reminders only: no response or count may depend on the result. */
export function listPooledTasks(cycle: Cycle): Promise<Task<AssignmentKind>[]> {
  return listUnsubmittedAssignments('pooledAssignments', cycle);
}

export async function listUnapprovedNominations(cycle: Cycle): Promise<Nomination[]> {
  if (cycle.settings.nominationLimit === null || cycle.status !== 'open') return [];
  const query = queryCycleDocuments('nominations', cycle).where('status', 'in', ['not_started', 'waiting']);
  return listDocuments(query, nominationSchema);
}

/** A waiting nomination without an approver is not assigned to a member: any admin can approve it. */
export function toNominationTasks(nominations: readonly Nomination[]): Task[] {
  return nominations.flatMap(({ status, subjectId, approverId }): Task[] => {
    if (status === 'not_started') return [{ memberId: subjectId, subjectId, kind: 'nomination' }];
    return status === 'waiting' && approverId !== null
      ? [{ memberId: approverId, subjectId, kind: 'approval' }]
      : [];
  });
}
