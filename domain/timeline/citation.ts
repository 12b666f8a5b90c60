import type { Cycle } from '@/domain/cycles/cycle';
import type { CycleSettings } from '@/domain/cycles/cycle-settings';
import { getCalendarDate } from '@/domain/dates/calendar-date';
import { formatDateWithYear } from '@/domain/dates/format-date';
import type { Goal } from '@/domain/goals/goal';
import type { AgendaItem } from '@/domain/one-on-ones/note';
import { MAX_ANSWER_LENGTH } from '@/domain/reviews/answers';
import type { AssignmentKind } from '@/domain/reviews/assignment';
import { isPooledKind } from '@/domain/reviews/review-visibility';
import type { Release } from '@/domain/sharing/release';
import { getExcerpt } from '@/domain/text/get-excerpt';

import { describeGoalEvent, type TimelineEntry } from './timeline-entry';

export const MAX_QUOTATION_LENGTH = 200;

/** It names no member, because a name inside an answer would outlive that member's deletion. */
export interface Citation {
  text: string;
  sourceLabel: string;
  date: string;
}

type AppendResult = { status: 'added'; answer: string } | { status: 'duplicate' | 'too_long' };

/** What a pooled reviewer is able to quote could identify them. */
export function areCitationsAllowed(kind: AssignmentKind, settings: CycleSettings): boolean {
  return !isPooledKind(kind, settings);
}

function isGoalCitable({ visibility, ownerId }: Goal, reviewerId: string): boolean {
  return visibility === 'everyone' || ownerId === reviewerId;
}

function isWrittenBy({ authorId, editorId }: AgendaItem, memberId: string): boolean {
  return authorId === memberId && (editorId ?? authorId) === memberId;
}

/** Returns null unless `entry` is public or the reviewer wrote it, because admins read and export answers. */
export function findCitation(entry: TimelineEntry, reviewerId: string): Citation | null {
  const { date } = entry;
  switch (entry.kind) {
    case 'recognition':
      return { text: entry.recognition.message, sourceLabel: 'Recognition', date };
    case 'feedback':
      if (entry.feedback.fromId !== reviewerId) return null;
      return { text: entry.feedback.body, sourceLabel: 'My feedback', date };
    case 'goal_set':
    case 'goal_ended':
      if (!isGoalCitable(entry.goal, reviewerId)) return null;
      return { text: entry.goal.title, sourceLabel: describeGoalEvent(entry), date };
    case 'action':
      if (!isWrittenBy(entry.action, reviewerId)) return null;
      return { text: entry.action.text, sourceLabel: 'Finished 1:1 action', date };
    case 'review':
      return null;
  }
}

/** Of a past review, only the summary can be cited, and only by its author. */
export function findSummaryCitation(
  { summary, releasedById, releasedAt }: Release,
  cycle: Pick<Cycle, 'name'>,
  reviewerId: string,
  timeZone: string,
): Citation | null {
  if (releasedById !== reviewerId || summary === '') return null;
  const date = getCalendarDate(releasedAt, timeZone);
  return { text: summary, sourceLabel: `My summary of ${cycle.name}`, date };
}

export function formatCitation({ text, sourceLabel, date }: Citation): string {
  return `“${getExcerpt(text, MAX_QUOTATION_LENGTH)}” (${sourceLabel}, ${formatDateWithYear(date)})`;
}

/** Adds `citation` to `answer` as its last paragraph. */
export function appendCitation(answer: string, citation: Citation): AppendResult {
  const quotation = formatCitation(citation);
  if (answer.includes(quotation)) return { status: 'duplicate' };

  const citedAnswer = answer.trim() === '' ? quotation : `${answer.trimEnd()}\n\n${quotation}`;
  return citedAnswer.length > MAX_ANSWER_LENGTH
    ? { status: 'too_long' }
    : { status: 'added', answer: citedAnswer };
}
