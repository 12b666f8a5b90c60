import type { Query } from 'firebase-admin/firestore';

import type { CollectionName } from '@/domain/collections/collection-registry';
import { getQuestionsForKind, type Cycle } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';
import { getSubjectDocumentId, reviewAnswersSchema } from '@/domain/reviews/assignment';
import { canJoinPool, MIN_POOL_SIZE, pooledAssignmentSchema } from '@/domain/reviews/pooled-assignment';
import { listPooledKinds } from '@/domain/reviews/review-visibility';

import { readReportingLines } from '../directory/read-reporting-lines';
import { createMissingDocuments, type NewDocument } from '../platform/bulk-writes';
import { listDocuments } from '../platform/documents';
import { firestore } from '../platform/firebase';
import { buildPoolParts } from './build-pool';
import { querySubjectRange } from './result-documents';

/** Publishes the pools of `subjectIds`, which must be sorted, that have enough eligible reviews. */
export async function publishPools(cycle: Cycle, subjectIds: readonly string[]): Promise<void> {
  if (subjectIds.length === 0 || !hasPools(cycle.settings)) return;
  const queryRange = (collection: CollectionName): Query => querySubjectRange(collection, cycle, subjectIds);
  const [assignments, reviews, subjectsById] = await Promise.all([
    listDocuments(queryRange('pooledAssignments'), pooledAssignmentSchema),
    listDocuments(queryRange('pooledAnswers'), reviewAnswersSchema),
    readReportingLines(cycle.orgId, subjectIds),
  ]);
  const answersById = new Map(reviews.map(({ id, answers }) => [id, answers]));
  const kinds = listPooledKinds(cycle.settings);
  const documents: NewDocument[] = [];

  for (const [subjectId, { managerId }] of subjectsById) {
    for (const kind of kinds) {
      const pool = assignments.filter((item) => item.subjectId === subjectId && item.kind === kind);
      const roles = { subjectId, managerId, chooserIds: pool.map(({ chosenById }) => chosenById) };
      const answers = pool
        .filter(({ reviewerId, withdrawal }) => withdrawal === null && canJoinPool(reviewerId, roles))
        .map(({ id }) => answersById.get(id))
        .filter((review) => review !== undefined);
      if (answers.length < MIN_POOL_SIZE) continue;

      const poolId = `${getSubjectDocumentId(cycle.id, subjectId)}_${kind}`;
      documents.push(
        ...buildPoolParts(getQuestionsForKind(cycle.questions, kind), answers).map((part, index) => ({
          reference: firestore.collection('reviewPools').doc(`${poolId}_${index}`),
          data: { orgId: cycle.orgId, cycleId: cycle.id, subjectId, kind, ...part },
        })),
      );
    }
  }
  // A published pool is never replaced, so a repeated step cannot show the effect of one review.
  await createMissingDocuments(documents);
}
