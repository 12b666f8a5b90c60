import type { Cycle } from '@/domain/cycles/cycle';
import type { TaskKind } from '@/domain/cycles/cycle-progress';
import type { AssignmentKind } from '@/domain/reviews/assignment';

import { notifyAvailableMembers } from '../notifications/notify-available-members';
import {
  listNamedTasks,
  listPooledTasks,
  listUnapprovedNominations,
  toNominationTasks,
  type Task,
} from './outstanding-tasks';

export type ReminderKind = TaskKind | AssignmentKind;

export function isNominationTask(kind: ReminderKind): kind is 'nomination' | 'approval' {
  return kind === 'nomination' || kind === 'approval';
}

/** Sends each member one reminder, about nominations if they have any outstanding. Returns the members' count. */
export async function remindMembers(
  cycle: Cycle,
  tasks: readonly Task<ReminderKind>[],
  eventKey: string,
): Promise<number> {
  const nominatorIds = new Set(
    tasks.filter(({ kind }) => isNominationTask(kind)).map(({ memberId }) => memberId),
  );
  const reviewerIds = tasks.map(({ memberId }) => memberId).filter((id) => !nominatorIds.has(id));
  const notification = { orgId: cycle.orgId, actorId: null, targetId: cycle.id, eventKey };
  return (
    (await notifyAvailableMembers([...nominatorIds], { ...notification, kind: 'nomination_reminder' })) +
    (await notifyAvailableMembers(reviewerIds, { ...notification, kind: 'review_reminder' }))
  );
}

/** Reminds everyone with an outstanding task. The returned ids leave out those who have only pooled reviews. */
export async function remindReviewers(
  cycle: Cycle,
  eventKey: string,
  isDue: (kind: ReminderKind) => boolean = () => true,
): Promise<string[]> {
  const [namedTasks, pooledTasks, nominations] = await Promise.all([
    listNamedTasks(cycle),
    listPooledTasks(cycle),
    listUnapprovedNominations(cycle),
  ]);
  const visibleTasks = [...namedTasks, ...toNominationTasks(nominations)].filter(({ kind }) => isDue(kind));
  const remindedIds = new Set(visibleTasks.map(({ memberId }) => memberId));
  await remindMembers(
    cycle,
    pooledTasks.filter(({ kind, memberId }) => isDue(kind) && !remindedIds.has(memberId)),
    eventKey,
  );
  await remindMembers(cycle, visibleTasks, eventKey);
  return [...remindedIds];
}
