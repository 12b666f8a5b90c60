import type { Member } from '@/domain/members/member';

import { queryOrganisation } from '../platform/documents';
import { queryRecords, readRecords, type ExportRecord } from './export-records';

type RecordSections = Record<string, ExportRecord[]>;

/** Returns the documents in which any of `fields` holds the member's id. */
function listRecords(member: Member, collection: string, ...fields: string[]): Promise<ExportRecord[]> {
  return queryRecords(
    fields.map((field) => queryOrganisation(collection, member.orgId).where(field, '==', member.id)),
  );
}

async function collectReviewRecords(member: Member): Promise<RecordSections> {
  const [reviewAssignments, reviewsWritten, reviewsAboutMember] = await Promise.all([
    listRecords(member, 'assignments', 'reviewerId', 'subjectId'),
    listRecords(member, 'reviewAnswers', 'reviewerId'),
    listRecords(member, 'reviewAnswers', 'subjectId'),
  ]);
  const cycleIds = reviewAssignments.map(({ cycleId }) => String(cycleId));
  // An interrupted launch leaves assignments in a draft cycle, which only admins may read.
  const reviewCycles = (await readRecords('cycles', cycleIds)).filter(({ status }) => status !== 'draft');
  const closedCycleIds = new Set(
    reviewCycles.filter(({ status }) => status === 'closed').map(({ id }) => id),
  );
  const reviewsReceived = reviewsAboutMember.filter(
    ({ cycleId, reviewerId }) => reviewerId !== member.id && closedCycleIds.has(String(cycleId)),
  );
  return { reviewCycles, reviewAssignments, reviewsWritten, reviewsReceived };
}

/** Collects what the member wrote, and what firestore.rules lets them read about themselves. */
export async function collectMemberRecords(member: Member): Promise<RecordSections> {
  const pendingSections = {
    profile: readRecords('members', [member.id]),
    photos: listRecords(member, 'photos', 'memberId'),
    activity: readRecords('memberActivity', [member.id]),
    devices: listRecords(member, 'devices', 'memberId'),
    feedbackGiven: listRecords(member, 'feedback', 'fromId'),
    feedbackReceived: listRecords(member, 'feedback', 'toId'),
    feedbackRequests: listRecords(member, 'feedbackRequests', 'requesterId', 'responderId'),
    recognitionGiven: listRecords(member, 'recognition', 'fromId'),
    recognitionReceived: queryRecords([
      queryOrganisation('recognition', member.orgId).where('recipientIds', 'array-contains', member.id),
    ]),
    applause: listRecords(member, 'applause', 'memberId'),
    oneOnOnes: listRecords(member, 'oneOnOnes', 'managerId', 'reportId'),
    sharedNotes: listRecords(member, 'notes', 'managerId', 'reportId'),
    privateNotes: listRecords(member, 'privateNotes', 'authorId'),
    notifications: listRecords(member, 'notifications', 'recipientId'),
    notificationPreferences: readRecords('notificationPreferences', [member.id]),
    deletionRequests: readRecords('deletionRequests', [member.id]),
    auditEvents: member.role === 'admin' ? listRecords(member, 'auditEvents', 'actorId', 'targetId') : [],
  };

  const [sections, reviewSections] = await Promise.all([
    Promise.all(Object.entries(pendingSections).map(async ([name, records]) => [name, await records])),
    collectReviewRecords(member),
  ]);
  return { ...Object.fromEntries(sections), ...reviewSections };
}
