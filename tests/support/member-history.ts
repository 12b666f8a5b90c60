import type { Member } from '@/domain/members/member';
import { getAssignmentId, type Assignment } from '@/domain/reviews/assignment';

import {
  createFeedbackFixture,
  createFeedbackRequestFixture,
  createRecognitionFixture,
} from './feedback-fixtures';
import { createCheckInFixture, createGoalFixture } from './goal-fixtures';
import { createPhotoFixture } from './privacy-fixtures';
import { storeFixture } from './store-fixture';
import { createUniqueId } from './unique-values';

type Person = Pick<Member, 'id' | 'orgId'>;

async function createCycle(orgId: string, status: string, participantIds: string[]): Promise<string> {
  const { id } = await storeFixture('cycles', {
    id: createUniqueId(),
    orgId,
    name: `The ${status} cycle`,
    startDate: '2026-01-05',
    dueDate: '2026-01-30',
    status,
    questions: [{ id: 'q1', kind: 'text', prompt: 'What went well?' }],
    createdAt: 0,
    updatedAt: 0,
  });
  await storeFixture('cycleParticipants', { id, orgId, participantIds, removedIds: [] });
  return id;
}

async function createPeerReview(
  cycleId: string,
  reviewer: Person,
  subject: Person,
  status: Assignment['status'],
) {
  const fields = { cycleId, reviewerId: reviewer.id, subjectId: subject.id, kind: 'peer' as const };
  const identity = { ...fields, id: getAssignmentId(fields), orgId: subject.orgId };
  const submittedAt = status === 'submitted' ? Date.now() : null;
  await storeFixture('assignments', { ...identity, status, submittedAt });
  if (submittedAt)
    await storeFixture('reviewAnswers', { ...identity, answers: { q1: 'A lot.' }, submittedAt });
  return identity.id;
}

async function createReviewHistory(member: Person, manager: Person, colleague: Person) {
  const participantIds = [member.id, colleague.id];
  const [draftCycleId, openCycleId, closedCycleId] = await Promise.all([
    createCycle(member.orgId, 'draft', participantIds),
    createCycle(member.orgId, 'open', participantIds),
    createCycle(member.orgId, 'closed', participantIds),
  ]);
  await storeFixture('nominations', {
    id: `${closedCycleId}_${member.id}`,
    orgId: member.orgId,
    cycleId: closedCycleId,
    subjectId: member.id,
    approverId: manager.id,
    status: 'approved',
    nomineeIds: [colleague.id],
    approvedById: manager.id,
  });
  const createResultKey = (subject: Person) => ({
    id: `${closedCycleId}_${subject.id}`,
    orgId: subject.orgId,
    cycleId: closedCycleId,
    subjectId: subject.id,
  });
  const written = { ...createResultKey(colleague), reviewerId: member.id };
  await Promise.all([
    storeFixture('pooledAssignments', { ...written, status: 'submitted' }),
    storeFixture('pooledAnswers', written),
    storeFixture('overallRatings', { ...written, proposedRating: 3 }),
    storeFixture('resultReleases', {
      ...createResultKey(colleague),
      releasedById: member.id,
      summary: 'Well done.',
    }),
    storeFixture('resultReleases', createResultKey(member)),
    storeFixture('reviewPools', createResultKey(member)),
  ]);
  return {
    draftCycleId,
    openCycleId,
    open: {
      submittedByMember: await createPeerReview(openCycleId, member, manager, 'submitted'),
      submittedAboutMember: await createPeerReview(openCycleId, manager, member, 'submitted'),
      unsubmittedByMember: await createPeerReview(openCycleId, member, colleague, 'draft'),
      unsubmittedAboutMember: await createPeerReview(openCycleId, colleague, member, 'not_started'),
      unrelated: await createPeerReview(openCycleId, colleague, manager, 'draft'),
    },
    closed: {
      submittedAboutMember: await createPeerReview(closedCycleId, manager, member, 'submitted'),
      unsubmittedByMember: await createPeerReview(closedCycleId, member, colleague, 'draft'),
    },
  };
}

/** Gives `member` a document in every collection that can refer to a member. */
export async function createMemberHistory(member: Person, manager: Person, colleague: Person) {
  const { id: memberId, orgId } = member;
  const pair = { orgId, managerId: manager.id, reportId: memberId };
  const noteId = `${manager.id}_${memberId}_note`;
  const [feedbackGiven, feedbackReceived, recognition, requestSent, requestReceived, reviews] =
    await Promise.all([
      createFeedbackFixture(member, colleague),
      createFeedbackFixture(colleague, member, { replyBody: 'Thank you.', repliedAt: Date.now() }),
      createRecognitionFixture(colleague, [member, manager]),
      createFeedbackRequestFixture(member, colleague),
      createFeedbackRequestFixture(colleague, member),
      createReviewHistory(member, manager, colleague),
      createRecognitionFixture(member, [colleague]),
      createPhotoFixture(member),
      createGoalFixture(member).then((goal) => createCheckInFixture(goal)),
      storeFixture('memberActivity', { id: memberId, orgId, lastActiveAt: Date.now() }),
      storeFixture('devices', {
        id: `${memberId}_phone`,
        orgId,
        memberId,
        deviceId: 'phone',
        pushToken: null,
      }),
      storeFixture('pushTickets', {
        id: createUniqueId(),
        orgId,
        memberId,
        pushToken: 'token',
        createdAt: Date.now(),
      }),
      storeFixture('surveyReceipts', {
        id: `survey_${memberId}`,
        orgId,
        surveyId: 'survey',
        memberId,
        groupIndex: 0,
        submissionId: null,
      }),
      storeFixture('notificationPreferences', { id: memberId, orgId, mutedCategories: [] }),
      storeFixture('notifications', {
        id: createUniqueId(),
        orgId,
        recipientId: memberId,
        kind: 'manager_changed',
      }),
      storeFixture('oneOnOnes', { id: `${manager.id}_${memberId}`, ...pair, meetings: [] }),
      storeFixture('notes', { id: noteId, ...pair, meetingDate: '2026-01-05', agenda: [], isDeleted: false }),
      ...[memberId, manager.id].map((authorId) =>
        storeFixture('privateNotes', {
          id: `${noteId}_${authorId}`,
          orgId,
          noteId,
          authorId,
          body: 'Private.',
        }),
      ),
    ]);
  await storeFixture('applause', {
    id: `${recognition.id}_${memberId}`,
    orgId,
    recognitionId: recognition.id,
    memberId,
  });
  return { feedbackGiven, feedbackReceived, requestSent, requestReceived, reviews };
}

export type MemberHistory = Awaited<ReturnType<typeof createMemberHistory>>;
