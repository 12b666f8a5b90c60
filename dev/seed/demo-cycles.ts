import { getQuestionsForKind, type Cycle } from '@/domain/cycles/cycle';
import type { Answers, AssignmentKind } from '@/domain/reviews/assignment';

export const CYCLE_IDS = {
  /** Everyone takes part. Due in five days. */
  open: 'annual-review',
  /** Only the invited engineer takes part. Its due date has passed. */
  overdue: 'new-starters',
  closed: 'autumn-check-in',
  draft: 'leadership-360',
  scheduled: 'spring-check-in',
  /** A year-end 360 in the nomination stage. */
  nominating: 'engineering-360',
  /** A 360 whose nominations are all approved. */
  reviewing: 'managers-360',
} as const;

/** Written answers by the reviewer's relation to the subject. Self and manager answers follow the questions' order. */
export const SAMPLE_ANSWERS = {
  self: [
    'I saw the offline work through from first sketch to release, and support tickets about lost edits have all but stopped.',
    'I want to share work earlier. I still polish for too long before asking for a second opinion.',
    'I’d like to lead a project with another team, and could use some coaching on running the kick-off.',
  ],
  manager: [
    'Took on the least defined piece of the roadmap and turned it into a plan that everyone could follow. The release was calm because of it.',
    'Clear writing and steady judgement. Handing over more of the routine work would free time for both.',
    'Presenting to leadership. We’ve agreed to share the next quarterly update.',
  ],
  peer: [
    'Always makes time to pair, even in a release week. I’ve learnt a lot from the review comments alone.',
    'Speak up sooner in planning. The quiet doubts usually turn out to be right.',
    'Explains trade-offs so that people outside engineering can weigh in.',
    '',
  ],
  upward: [
    'Gives us the context behind a decision, and then trusts us to get on with it.',
    'Our 1:1s are the first thing to go in a busy week. I’d like them to be the last.',
    'Backs the team in public and saves the hard questions for in private.',
  ],
} as const;

const SAMPLE_RATINGS = [4, 3, 4, 5, 3, 4, 2, 4, 5, 3, 4];

/** `seed` varies the ratings and the peers' texts. */
export function createSampleAnswers(cycle: Cycle, kind: AssignmentKind, seed: number): Answers {
  const questions = getQuestionsForKind(cycle.questions, kind);
  const samples = SAMPLE_ANSWERS[kind];
  const ratings = questions
    .filter((question) => question.kind === 'rating')
    .map(({ id }, index) => [id, SAMPLE_RATINGS[(seed * 3 + index) % SAMPLE_RATINGS.length]]);
  const texts = questions
    .filter((question) => question.kind === 'text')
    .map(({ id }, index) => [
      id,
      samples[kind === 'peer' || kind === 'upward' ? (seed + index) % samples.length : index] ?? '',
    ]);
  return Object.fromEntries([...ratings, ...texts]);
}
