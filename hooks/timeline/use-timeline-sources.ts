import { useCurrentMember, useOrganisation } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { Note } from '@/domain/one-on-ones/note';
import { getReaderRelation } from '@/domain/reviews/review-visibility';
import type { TimelineSource } from '@/domain/timeline/merge-timeline';
import {
  toActionEntries,
  toFeedbackEntry,
  toGoalEndedEntry,
  toGoalSetEntry,
  toRecognitionEntry,
  toReviewEntry,
  type TimelineEntry,
} from '@/domain/timeline/timeline-entry';
import { useToday } from '@/hooks/dates/use-now';
import { useGoalScope } from '@/hooks/goals/use-goal-scope';
import { useLiveQuery, type LiveQueryResult } from '@/hooks/live-queries/use-live-query';
import type { Identified, LiveQuery } from '@/lib/live-queries/live-query';
import {
  createFinishedActionsQuery,
  createGoalsEndedQuery,
  createGoalsSetQuery,
  createOwnFeedbackQuery,
  createSharedFeedbackQuery,
  createSubmittedAssignmentsQuery,
  createTimelineRecognitionQuery,
} from '@/lib/timeline/timeline-queries';

type LiveSource = TimelineSource & LiveQueryResult<unknown>;

function useSource<Item extends Identified>(
  liveQuery: LiveQuery<Item> | null,
  toEntries: (item: Item, timeZone: string) => TimelineEntry | TimelineEntry[],
): LiveSource {
  const { timeZone } = useOrganisation();
  const result = useLiveQuery(liveQuery);
  return { ...result, entries: result.items.flatMap((item) => toEntries(item, timeZone)) };
}

/** Listens to each kind of record about `person` that the rules let the member read. */
export function useTimelineSources(person: DirectoryMember): LiveSource[] {
  const session = useSession();
  const today = useToday();
  const goalScope = useGoalScope(person.id);
  const relation = getReaderRelation(useCurrentMember(), person);
  const isManager = relation === 'manager';
  const hasReviews = isManager || relation === 'subject';
  const toOwnedActions = (note: Note): TimelineEntry[] => toActionEntries(note, person.id, today);

  return [
    useSource(createTimelineRecognitionQuery(session, person.id), toRecognitionEntry),
    useSource(createOwnFeedbackQuery(session, person.id), toFeedbackEntry),
    useSource(isManager ? createSharedFeedbackQuery(session, person.id) : null, toFeedbackEntry),
    useSource(createGoalsSetQuery(session, goalScope), toGoalSetEntry),
    useSource(createGoalsEndedQuery(session, goalScope), toGoalEndedEntry),
    useSource(createFinishedActionsQuery(session, 'managerId', person.id), toOwnedActions),
    useSource(createFinishedActionsQuery(session, 'reportId', person.id), toOwnedActions),
    useSource(hasReviews ? createSubmittedAssignmentsQuery(session, person.id) : null, toReviewEntry),
  ];
}
