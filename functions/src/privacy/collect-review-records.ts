import type { Member } from '@/domain/members/member';

import { queryOrganisation } from '../platform/documents';
import { queryRecords, readRecords, type ExportRecord, type RecordSections } from './export-records';

async function readAssignedCycles({ id, orgId }: Member): Promise<ExportRecord[]> {
  const assignments = queryOrganisation('assignments', orgId).select('cycleId');
  const records = await queryRecords([
    assignments.where('reviewerId', '==', id),
    assignments.where('subjectId', '==', id),
  ]);
  const cycleIds = records.map(({ cycleId }) => String(cycleId));
  // An interrupted launch leaves assignments in a draft cycle, which only admins may read.
  return (await readRecords('cycles', cycleIds)).filter(({ status }) => status !== 'draft');
}

export async function collectCycles(member: Member): Promise<RecordSections> {
  return { reviewCycles: await readAssignedCycles(member) };
}

/** Answers about the member are included only once their cycle has closed. */
export async function collectReviewAnswers(member: Member): Promise<RecordSections> {
  const answers = queryOrganisation('reviewAnswers', member.orgId);
  const [cycles, reviewsWritten, reviewsAboutMember] = await Promise.all([
    readAssignedCycles(member),
    queryRecords([answers.where('reviewerId', '==', member.id)]),
    queryRecords([answers.where('subjectId', '==', member.id)]),
  ]);
  const closedCycleIds = new Set(cycles.filter(({ status }) => status === 'closed').map(({ id }) => id));
  const reviewsReceived = reviewsAboutMember.filter(
    ({ cycleId, reviewerId }) => reviewerId !== member.id && closedCycleIds.has(String(cycleId)),
  );
  return { reviewsWritten, reviewsReceived };
}
