import { sumNumbers } from '@/domain/cycles/cycle-results';
import { HOME_READ_LIMITS, MAX_SCREEN_READ_COUNT } from '@/domain/home/read-limits';
import { MAX_OPEN_SURVEY_COUNT } from '@/domain/surveys/survey';
import { GOAL_PAGE_SIZE } from '@/lib/goals/goal-queries';

const OTHER_READ_COUNTS = {
  memberAndOrganisation: 2,
  unchangedDirectory: 1,
  memberCycles: 1,
  pendingReleases: 2,
  releaseCycles: HOME_READ_LIMITS.unacknowledgedReleases + 2,
  surveysAndReceipts: 2 * MAX_OPEN_SURVEY_COUNT,
  goals: GOAL_PAGE_SIZE,
  setup: 1,
  nextNoteAndPrivateNote: 2,
  // The next 1:1 can be with anyone, so every pair is read: here eight reports and a manager.
  pairs: 9,
};

it('keeps Home within the maximum when every source is at its limit', () => {
  const readCounts = Object.values({ ...HOME_READ_LIMITS, ...OTHER_READ_COUNTS });

  expect(sumNumbers(readCounts)).toBeLessThanOrEqual(MAX_SCREEN_READ_COUNT);
});
