import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod/mini';

import { countReviews } from '@/domain/cycles/review-tally';
import { assignmentSchema } from '@/domain/reviews/assignment';

import { queryCycleDocuments } from '../cycles/cycle-documents';
import { getReviewTallyReference, readReviewCounts } from '../cycles/review-tallies';
import { listDocuments } from '../platform/documents';
import type { Migration } from './migration';

const countedSchema = z.pick(assignmentSchema, { subjectId: true, status: true });

export const recordReviewTallies: Migration = {
  version: 11,
  description: 'Count each cycle’s reviews by subject for the completion rates of teams and departments',
  collection: 'cycles',
  async migrateDocument(document, transaction) {
    const cycle = { id: document.id, orgId: document.get('orgId') };
    const query = queryCycleDocuments('assignments', cycle).select('subjectId', 'status');
    const counts = countReviews(await listDocuments(query, countedSchema, transaction));
    if (isDeepStrictEqual(await readReviewCounts(cycle, transaction), counts)) return false;

    transaction.set(getReviewTallyReference(cycle.id), { orgId: cycle.orgId, ...counts });
    return true;
  },
};
