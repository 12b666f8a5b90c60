import type { Query } from 'firebase-admin/firestore';

import { cycleSchema } from '@/domain/cycles/cycle';
import type { Member } from '@/domain/members/member';
import { areResultsReleased, canReadReview, type ReviewContent } from '@/domain/reviews/review-visibility';

import { findDocument, queryOrganisation } from '../platform/documents';
import { getReleaseReference } from '../results/result-documents';
import { queryRecords, readRecords, type ExportRecord, type RecordSections } from './export-records';

function queryMemberRecords(collection: string, field: string, { id, orgId }: Member): Query {
  return queryOrganisation(collection, orgId).where(field, '==', id);
}

/** Returns the records of `collection` about the member that they may read as its subject. */
async function listSubjectRecords(
  collection: string,
  content: ReviewContent,
  member: Member,
): Promise<ExportRecord[]> {
  const records = await queryRecords([queryMemberRecords(collection, 'subjectId', member)]);
  const readableCycleIds = new Set<string>();
  for (const id of new Set(records.map(({ cycleId }) => String(cycleId)))) {
    const cycle = await findDocument({ collection: 'cycles', id, orgId: member.orgId }, cycleSchema);
    const release = await getReleaseReference(id, member.id).get();
    const isReleased = cycle !== null && areResultsReleased(cycle, release.exists);
    if (canReadReview(content, { relation: 'subject', isAuthor: false, isReleased }))
      readableCycleIds.add(id);
  }
  return records.filter(
    ({ cycleId, reviewerId }) => reviewerId !== member.id && readableCycleIds.has(String(cycleId)),
  );
}

export async function collectCycles(member: Member): Promise<RecordSections> {
  const records = await queryRecords([
    queryMemberRecords('assignments', 'reviewerId', member).select('cycleId'),
    queryMemberRecords('assignments', 'subjectId', member).select('cycleId'),
    queryMemberRecords('pooledAssignments', 'reviewerId', member).select('cycleId'),
  ]);
  const cycles = await readRecords(
    'cycles',
    records.map(({ cycleId }) => String(cycleId)),
  );
  // An unfinished launch has assignments in a draft cycle.
  return { reviewCycles: cycles.filter(({ status }) => status !== 'draft') };
}

export async function collectReviewAnswers(member: Member): Promise<RecordSections> {
  return {
    reviewsWritten: await queryRecords([queryMemberRecords('reviewAnswers', 'reviewerId', member)]),
    reviewsReceived: await listSubjectRecords('reviewAnswers', 'named_answers', member),
  };
}

export async function collectReviewPools(member: Member): Promise<RecordSections> {
  return { reviewPoolsReceived: await listSubjectRecords('reviewPools', 'pool', member) };
}

/** The rating that the member gave, without the calibration's changes. */
export async function collectOverallRatings(member: Member): Promise<RecordSections> {
  const query = queryMemberRecords('overallRatings', 'reviewerId', member).select(
    'cycleId',
    'subjectId',
    'proposedRating',
  );
  return { overallRatingsGiven: await queryRecords([query]) };
}

export async function collectReleases(member: Member): Promise<RecordSections> {
  const shared = queryMemberRecords('resultReleases', 'releasedById', member).select(
    'cycleId',
    'subjectId',
    'summary',
    'releasedAt',
  );
  return {
    resultsReceived: await queryRecords([queryMemberRecords('resultReleases', 'subjectId', member)]),
    summariesWritten: (await queryRecords([shared])).filter(({ summary }) => summary !== ''),
  };
}
