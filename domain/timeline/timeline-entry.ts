import { getCalendarDate } from '@/domain/dates/calendar-date';
import type { Feedback } from '@/domain/feedback/feedback';
import { OUTCOME_LABELS, type Goal } from '@/domain/goals/goal';
import { getFinishedActions, type AgendaItem, type Note } from '@/domain/one-on-ones/note';
import type { Recognition } from '@/domain/recognition/recognition';
import type { Assignment } from '@/domain/reviews/assignment';

export interface TimelinePosition {
  /** In the organisation's time zone. */
  date: string;
  /** Orders the entries of one date. It is 0 for an entry that has no time. */
  timestamp: number;
}

export type TimelineEntry = TimelinePosition & { id: string } & (
    | { kind: 'recognition'; recognition: Recognition }
    | { kind: 'feedback'; feedback: Feedback }
    | { kind: 'goal_set'; goal: Goal }
    | { kind: 'goal_ended'; goal: Goal }
    | { kind: 'action'; action: AgendaItem; noteId: string }
    | { kind: 'review'; cycleId: string; subjectId: string }
  );

export type EntryOfKind<Kind extends TimelineEntry['kind']> = Extract<TimelineEntry, { kind: Kind }>;

function getPosition(timestamp: number, timeZone: string): TimelinePosition {
  return { date: getCalendarDate(timestamp, timeZone), timestamp };
}

export function toRecognitionEntry(recognition: Recognition, timeZone: string): TimelineEntry {
  const position = getPosition(recognition.createdAt, timeZone);
  return { ...position, id: `recognition/${recognition.id}`, kind: 'recognition', recognition };
}

export function toFeedbackEntry(feedback: Feedback, timeZone: string): TimelineEntry {
  const position = getPosition(feedback.createdAt, timeZone);
  return { ...position, id: `feedback/${feedback.id}`, kind: 'feedback', feedback };
}

export function toGoalSetEntry(goal: Goal, timeZone: string): TimelineEntry {
  return { ...getPosition(goal.createdAt, timeZone), id: `goal-set/${goal.id}`, kind: 'goal_set', goal };
}

export function toGoalEndedEntry(goal: Goal, timeZone: string): TimelineEntry {
  const position = getPosition(goal.endedAt ?? goal.updatedAt, timeZone);
  return { ...position, id: `goal-ended/${goal.id}`, kind: 'goal_ended', goal };
}

/** Returns "Goal set" or, for example, "Goal partly achieved". */
export function describeGoalEvent({ kind, goal }: EntryOfKind<'goal_set' | 'goal_ended'>): string {
  return `Goal ${kind === 'goal_ended' && goal.outcome ? OUTCOME_LABELS[goal.outcome].toLowerCase() : 'set'}`;
}

/** An action has its meeting's date. One that was ticked ahead of that meeting has `today`. */
export function toActionEntries(note: Note, ownerId: string, today: string): TimelineEntry[] {
  const date = note.meetingDate < today ? note.meetingDate : today;
  return getFinishedActions(note)
    .filter((action) => action.ownerId === ownerId)
    .map((action) => ({
      id: `action/${note.id}/${action.id}`,
      date,
      timestamp: 0,
      kind: 'action',
      action,
      noteId: note.id,
    }));
}

/** The assignments of one cycle share an entry id, so the timeline keeps only the latest. */
export function toReviewEntry(
  { cycleId, subjectId, submittedAt }: Assignment,
  timeZone: string,
): TimelineEntry {
  const position = getPosition(submittedAt ?? 0, timeZone);
  return { ...position, id: `review/${cycleId}`, kind: 'review', cycleId, subjectId };
}
