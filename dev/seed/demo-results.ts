import type { Question } from '@/domain/cycles/cycle';

/** Closed cycles whose results managers share. Everyone takes part. */
export const RESULT_CYCLE_IDS = { calibrating: 'year-end-360', sharing: 'mid-year-360' } as const;

export const RESULT_QUESTIONS: Question[] = [
  { id: 'q1', kind: 'rating', prompt: 'Impact on the team’s goals' },
  { id: 'q2', kind: 'rating', prompt: 'Quality of work' },
  { id: 'q3', kind: 'rating', prompt: 'Communication and collaboration' },
  { id: 'q4', kind: 'text', prompt: 'What stands out?' },
  { id: 'q5', kind: 'text', prompt: 'Where is the most room to grow?' },
];

export const SAMPLE_SUMMARY =
  'This was your strongest half yet. You took on work that nobody had defined, and people now come to you before they decide. Next, let’s get you in front of leadership more often.';
export const SAMPLE_LOW_RATING_SUMMARY =
  'You kept things steady through a difficult half, and colleagues trust your judgement. Let’s pick one piece of work for you to lead from start to finish.';
export const SAMPLE_COMMENT = 'Thank you. I’d like to talk about what the next level looks like.';
export const SAMPLE_MOVE_REASON =
  'Scope was wider than that of others with the same rating, across two teams.';
