import { FieldPath } from 'firebase-admin/firestore';

import type { Cycle } from '@/domain/cycles/cycle';
import {
  addOverallRating,
  addPoolToResults,
  addReviewToResults,
  createEmptyResults,
  type GroupResults,
} from '@/domain/cycles/cycle-results';
import { getCycleResultsContract } from '@/domain/results/results-contracts';
import { getPoolContent } from '@/domain/results/review-pool';

import {
  ADMIN_ONLY,
  queryCycleDocuments,
  requireCycle,
  requireParticipants,
} from '../cycles/cycle-documents';
import { defineMemberCallable } from '../platform/callables';
import { streamDocuments } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { readAdminView, type AdminView } from './result-documents';

async function readDepartments(memberIds: readonly string[]): Promise<Map<string, string | null>> {
  if (memberIds.length === 0) return new Map();
  const references = memberIds.map((id) => firestore.collection('members').doc(id));
  const members = await firestore.getAll(...references, { fieldMask: ['department'] });
  return new Map(members.map((member) => [member.id, member.get('department') ?? null]));
}

/** Returns the groups in whose figures a subject counts. */
type GroupFinder = (subjectId: string) => GroupResults[];

async function addNamedReviews(cycle: Cycle, view: AdminView, findGroups: GroupFinder): Promise<void> {
  const ratingPaths = cycle.questions
    .filter(({ kind }) => kind === 'rating')
    .map(({ id }) => new FieldPath('answers', id));
  const query = queryCycleDocuments('reviewAnswers', cycle).select(
    'kind',
    'subjectId',
    'reviewerId',
    ...ratingPaths,
  );
  for await (const review of streamDocuments(query)) {
    const { subjectId, reviewerId, kind, answers = {} } = review.data();
    if (!view.canRead('named_answers', subjectId, reviewerId)) continue;
    for (const group of findGroups(subjectId)) addReviewToResults(group, { kind, answers });
  }
}

async function addPools(cycle: Cycle, view: AdminView, findGroups: GroupFinder): Promise<void> {
  const query = queryCycleDocuments('reviewPools', cycle).select(
    'kind',
    'subjectId',
    'reviewCount',
    'hasMinimumSize',
    'ratings',
  );
  for await (const pool of streamDocuments(query)) {
    const { subjectId, kind, reviewCount, hasMinimumSize, ratings } = pool.data();
    if (!view.canRead(getPoolContent({ hasMinimumSize }), subjectId)) continue;
    for (const group of findGroups(subjectId)) addPoolToResults(group, { kind, reviewCount, ratings });
  }
}

async function addOverallRatings(cycle: Cycle, view: AdminView, findGroups: GroupFinder): Promise<void> {
  const query = queryCycleDocuments('overallRatings', cycle).select('subjectId', 'rating');
  for await (const overallRating of streamDocuments(query)) {
    const { subjectId, rating } = overallRating.data();
    if (!view.canRead('final_rating', subjectId)) continue;
    for (const group of findGroups(subjectId)) addOverallRating(group, rating);
  }
}

export const getCycleResults = defineMemberCallable(
  getCycleResultsContract,
  ADMIN_ONLY,
  async ({ cycleId }, caller) => {
    const cycle = await requireCycle({ id: cycleId, orgId: caller.orgId });
    const [{ participantIds }, view] = await Promise.all([
      requireParticipants(cycle),
      readAdminView(cycle, caller),
    ]);
    const departmentsById = await readDepartments(participantIds);

    const total = createEmptyResults(cycle.questions);
    const groupsByDepartment = new Map(
      [...new Set(departmentsById.values())].map((name) => [
        name,
        { ...createEmptyResults(cycle.questions), name, participantCount: 0 },
      ]),
    );
    for (const name of departmentsById.values()) {
      const group = groupsByDepartment.get(name);
      if (group) group.participantCount += 1;
    }

    const findGroups: GroupFinder = (subjectId) => {
      const name = departmentsById.get(subjectId);
      // A removed participant has no entry, and so is in no figure.
      const group = name === undefined ? undefined : groupsByDepartment.get(name);
      return group ? [total, group] : [];
    };
    await Promise.all(
      [addNamedReviews, addPools, addOverallRatings].map((add) => add(cycle, view, findGroups)),
    );
    return {
      ...total,
      departments: [...groupsByDepartment.values()],
      isOwnWithheld: departmentsById.has(caller.id) && !view.isReleased,
    };
  },
);
