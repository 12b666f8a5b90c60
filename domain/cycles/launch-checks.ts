import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';

import { getQuestionsForKind, type Cycle } from './cycle';
import { listReviewKinds } from './cycle-settings';
import type { PlannedAssignment } from './plan-assignments';

type LaunchBlocker = 'cycle_has_no_questions' | 'kind_has_no_questions' | 'cycle_has_no_participants';

/** `participantCount` counts the invited and active participants. */
export function findLaunchBlocker(
  { questions, settings }: Pick<Cycle, 'questions' | 'settings'>,
  participantCount: number,
): LaunchBlocker | null {
  if (questions.length === 0) return 'cycle_has_no_questions';
  // Without nominations, a cycle has peer reviews only if an admin adds them.
  const kinds = listReviewKinds(settings).filter(
    (kind) => kind !== 'peer' || settings.nominationLimit !== null,
  );
  if (kinds.some((kind) => getQuestionsForKind(questions, kind).length === 0)) return 'kind_has_no_questions';
  return participantCount === 0 ? 'cycle_has_no_participants' : null;
}

/** Lists the subjects of `pooledAssignments` who have too few reviewers for their pool to be published. */
export function listSmallPools(
  pooledAssignments: readonly PlannedAssignment[],
): { subjectId: string; reviewerCount: number }[] {
  const countsBySubjectId = new Map<string, number>();
  for (const { subjectId } of pooledAssignments) {
    countsBySubjectId.set(subjectId, (countsBySubjectId.get(subjectId) ?? 0) + 1);
  }
  return [...countsBySubjectId]
    .map(([subjectId, reviewerCount]) => ({ subjectId, reviewerCount }))
    .filter(({ reviewerCount }) => reviewerCount < MIN_POOL_SIZE);
}
