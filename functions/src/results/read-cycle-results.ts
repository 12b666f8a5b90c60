import { FieldPath, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Cycle } from '@/domain/cycles/cycle';
import { exportCycleContract, getCycleResultsContract } from '@/domain/results/results-contracts';
import type { ExportKind, ExportRecord } from '@/domain/cycles/cycle-export';
import { addReviewToResults, createEmptyResults } from '@/domain/cycles/cycle-results';
import { assignmentSchema, reviewAnswersSchema } from '@/domain/reviews/assignment';
import { parseDocument } from '@/domain/validation/parse-document';

import { defineMemberCallable } from '../platform/callables';
import { streamDocuments } from '../platform/documents';
import { auditExportPage } from './audit-export-page';
import { ADMIN_ONLY, queryCycleDocuments, requireCycle } from '../cycles/cycle-documents';

const EXPORT_PAGE_SIZE = 5000;
/** Ends a page early when its answers are long, which bounds the response and the function's memory. */
const MAX_EXPORT_PAGE_LENGTH = 2_000_000;

/** Mirrors the `reviewAnswers` rule: an admin waits for the close to read what others wrote about them. */
function isWithheld(review: QueryDocumentSnapshot, cycle: Cycle, adminId: string): boolean {
  return (
    cycle.status !== 'closed' && review.get('subjectId') === adminId && review.get('reviewerId') !== adminId
  );
}

function toExportRecord(document: QueryDocumentSnapshot, kind: ExportKind): ExportRecord {
  return kind === 'results'
    ? { ...parseDocument(document, reviewAnswersSchema), status: 'submitted' }
    : { ...parseDocument(document, assignmentSchema), answers: {} };
}

export const getCycleResults = defineMemberCallable(
  getCycleResultsContract,
  ADMIN_ONLY,
  async ({ cycleId }, caller) => {
    const cycle = await requireCycle({ id: cycleId, orgId: caller.orgId });
    const results = createEmptyResults(cycle.questions);
    const ratingPaths = results.questions.map(({ questionId }) => new FieldPath('answers', questionId));
    const query = queryCycleDocuments('reviewAnswers', cycle).select(
      'kind',
      'subjectId',
      'reviewerId',
      ...ratingPaths,
    );

    for await (const review of streamDocuments(query)) {
      if (isWithheld(review, cycle, caller.id)) results.withheldCount += 1;
      else addReviewToResults(results, { kind: review.get('kind'), answers: review.get('answers') ?? {} });
    }
    return results;
  },
);

export const exportCycle = defineMemberCallable(
  exportCycleContract,
  ADMIN_ONLY,
  async ({ cycleId, kind, cursor }, { id: actorId, orgId }) => {
    const cycle = await requireCycle({ id: cycleId, orgId });
    await auditExportPage({ orgId, actorId, cycleId, kind, isFirstPage: cursor === null });

    const query = queryCycleDocuments(kind === 'results' ? 'reviewAnswers' : 'assignments', cycle)
      .orderBy(FieldPath.documentId())
      .limit(EXPORT_PAGE_SIZE);
    const records: ExportRecord[] = [];
    let readCount = 0;
    let pageLength = 0;
    for await (const document of streamDocuments(cursor === null ? query : query.startAfter(cursor))) {
      if (kind === 'progress' || !isWithheld(document, cycle, actorId)) {
        const record = toExportRecord(document, kind);
        records.push(record);
        pageLength += JSON.stringify(record).length;
      }
      readCount += 1;
      if (readCount === EXPORT_PAGE_SIZE || pageLength >= MAX_EXPORT_PAGE_LENGTH) {
        return { records, nextCursor: document.id };
      }
    }
    return { records, nextCursor: null };
  },
);
