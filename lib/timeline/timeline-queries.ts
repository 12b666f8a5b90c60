import { orderBy, Timestamp, where } from 'firebase/firestore';

import type { Feedback } from '@/domain/feedback/feedback';
import { goalSchema, type Goal } from '@/domain/goals/goal';
import { noteSchema, type Note } from '@/domain/one-on-ones/note';
import type { Recognition } from '@/domain/recognition/recognition';
import { assignmentSchema, type Assignment } from '@/domain/reviews/assignment';
import {
  createGivenFeedbackQuery,
  createReceivedFeedbackQuery,
  createReportFeedbackQuery,
  NO_FEEDBACK_FILTER,
} from '@/lib/feedback/feedback-queries';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import {
  createEndedGoalsQuery,
  createGoalCacheKey,
  listGoalFilters,
  type GoalScope,
} from '@/lib/goals/goal-queries';
import { createMemberCacheKey, createReportCacheKey } from '@/lib/live-queries/cache-keys';
import type { Identified, LiveQuery } from '@/lib/live-queries/live-query';
import { createRecognitionFeedQuery } from '@/lib/recognition/recognition-queries';
import type { MemberContext } from '@/lib/session/member-context';

/** Per source. A timeline has up to eight, and shares a screen's 80 documents with a report's overview. */
export const TIMELINE_PAGE_SIZE = 5;

/** The page size belongs to a listener, so the query gets a cache key of its own. */
function toTimelineQuery<Item extends Identified>(liveQuery: LiveQuery<Item>): LiveQuery<Item> {
  const { cacheKey } = liveQuery;
  return {
    ...liveQuery,
    cacheKey: { ...cacheKey, name: `timeline/${cacheKey.name}` },
    pageSize: TIMELINE_PAGE_SIZE,
  };
}

export function createTimelineRecognitionQuery(
  context: MemberContext,
  personId: string,
): LiveQuery<Recognition> {
  return toTimelineQuery(createRecognitionFeedQuery(context, personId));
}

/** All the feedback to the member or, for another person, what the member sent them. */
export function createOwnFeedbackQuery(context: MemberContext, personId: string): LiveQuery<Feedback> {
  return toTimelineQuery(
    personId === context.memberId
      ? createReceivedFeedbackQuery(context, NO_FEEDBACK_FILTER)
      : createGivenFeedbackQuery(context, { tone: null, personId }),
  );
}

export function createSharedFeedbackQuery(context: MemberContext, reportId: string): LiveQuery<Feedback> {
  return toTimelineQuery(createReportFeedbackQuery(context, reportId, null));
}

export function createGoalsSetQuery(context: MemberContext, scope: GoalScope): LiveQuery<Goal> {
  return toTimelineQuery({
    cacheKey: createGoalCacheKey(scope, 'set'),
    schema: goalSchema,
    source: queryOrganisation(context, 'goals', ...listGoalFilters(scope), orderBy('createdAt', 'desc')),
  });
}

export function createGoalsEndedQuery(context: MemberContext, scope: GoalScope): LiveQuery<Goal> {
  return toTimelineQuery(createEndedGoalsQuery(context, scope));
}

/** The notes in which the member is the `memberField` and `ownerId` has finished an action. */
export function createFinishedActionsQuery(
  context: MemberContext,
  memberField: 'managerId' | 'reportId',
  ownerId: string,
): LiveQuery<Note> {
  return toTimelineQuery({
    cacheKey: createMemberCacheKey(`finished-actions/${memberField}/${ownerId}`),
    schema: noteSchema,
    source: queryOrganisation(
      context,
      'notes',
      where(memberField, '==', context.memberId),
      where('finishedActionOwnerIds', 'array-contains', ownerId),
      orderBy('meetingDate', 'desc'),
    ),
  });
}

/** The submitted self and manager reviews about the member or one of their reports. */
export function createSubmittedAssignmentsQuery(
  context: MemberContext,
  subjectId: string,
): LiveQuery<Assignment> {
  const name = 'submitted-assignments';
  return toTimelineQuery({
    cacheKey:
      subjectId === context.memberId ? createMemberCacheKey(name) : createReportCacheKey(subjectId, name),
    schema: assignmentSchema,
    source: queryOrganisation(
      context,
      'assignments',
      where('subjectId', '==', subjectId),
      where('kind', 'in', ['self', 'manager']),
      where('submittedAt', '>', Timestamp.fromMillis(0)),
      orderBy('submittedAt', 'desc'),
    ),
  });
}

/** A report's reviews of one kind in `cycleIds`, which must not be empty. */
export function createReportAssignmentsQuery(
  context: MemberContext,
  reportId: string,
  kind: 'self' | 'manager',
  cycleIds: readonly string[],
): LiveQuery<Assignment> {
  return {
    cacheKey: createReportCacheKey(reportId, `assignments/${kind}/${cycleIds.join()}`),
    schema: assignmentSchema,
    source: queryOrganisation(
      context,
      'assignments',
      where('subjectId', '==', reportId),
      where('kind', '==', kind),
      where('cycleId', 'in', cycleIds),
    ),
  };
}
