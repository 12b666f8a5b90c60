import type { Query } from 'firebase-admin/firestore';

import { cycleSchema } from '@/domain/cycles/cycle';
import { getDueDate } from '@/domain/cycles/cycle-dates';
import type { Member } from '@/domain/members/member';
import { assignmentSchema, type Assignment } from '@/domain/reviews/assignment';
import { describeDueDate, UNSUBMITTED_STATUSES } from '@/domain/reviews/assignment-status';
import { pooledAssignmentSchema } from '@/domain/reviews/pooled-assignment';
import { formatCount } from '@/domain/text/format-count';

import type { DigestSource } from '../notifications/digest-source';
import { findDocument, listDocuments, queryOrganisation } from '../platform/documents';

async function listUnsubmittedAssignments({ id, orgId }: Member): Promise<Assignment[]> {
  const queryUnsubmittedAssignments = (collection: string): Query =>
    queryOrganisation(collection, orgId)
      .where('reviewerId', '==', id)
      .where('status', 'in', UNSUBMITTED_STATUSES);
  const [namedAssignments, pooledAssignments] = await Promise.all([
    listDocuments(queryUnsubmittedAssignments('assignments'), assignmentSchema),
    listDocuments(queryUnsubmittedAssignments('pooledAssignments'), pooledAssignmentSchema),
  ]);
  return [...namedAssignments, ...pooledAssignments.filter(({ withdrawal }) => withdrawal === null)];
}

/** Returns one due date for each review that the member can still submit, earliest first. */
async function listDueDates(member: Member): Promise<string[]> {
  const assignments = await listUnsubmittedAssignments(member);
  const cycleIds = [...new Set(assignments.map(({ cycleId }) => cycleId))];
  const cycles = await Promise.all(
    cycleIds.map((id) => findDocument({ collection: 'cycles', id, orgId: member.orgId }, cycleSchema)),
  );
  return assignments
    .flatMap(({ cycleId, kind }) => {
      const cycle = cycles.find((candidate) => candidate?.id === cycleId);
      return cycle?.status === 'open' ? getDueDate(cycle, kind) : [];
    })
    .sort();
}

// A cycle's name can itself be private, as "Probation review" is, so the items are grouped by due date.
export const reviewDigestSource: DigestSource = {
  notificationKinds: ['review_assigned', 'review_reminder'],
  async listWaitingItems(member, { today }) {
    const dueDates = await listDueDates(member);
    return [...new Set(dueDates)].map((dueDate) => ({
      title: `${formatCount(dueDates.filter((date) => date === dueDate).length, 'review')} to write`,
      detail: describeDueDate(dueDate, today),
      path: '/reviews',
    }));
  },
};
