import { getCalendarDate } from '@/domain/dates/calendar-date';
import type { Feedback } from '@/domain/feedback/feedback';
import type { Answers } from '@/domain/reviews/assignment';

const MAX_LOW_RATING = 2;

export function hasLowRating(answers: Answers, overallRating: number | null): boolean {
  return [...Object.values(answers), overallRating].some(
    (answer) => typeof answer === 'number' && answer <= MAX_LOW_RATING,
  );
}

export function hasConstructiveFeedbackSince(
  sentFeedback: readonly Pick<Feedback, 'tone' | 'createdAt'>[],
  sinceDate: string,
  timeZone: string,
): boolean {
  return sentFeedback.some(
    ({ tone, createdAt }) => tone === 'constructive' && getCalendarDate(createdAt, timeZone) >= sinceDate,
  );
}
