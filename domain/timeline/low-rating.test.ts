import { hasConstructiveFeedbackSince, hasLowRating } from './low-rating';
import { getPeriodStartDate } from './review-period';

it.each([
  [{ impact: 2, craft: 5 }, null, true],
  [{ impact: 3 }, 1, true],
  [{ impact: 3 }, 3, false],
  [{ notes: '1' }, null, false],
])('finds a low rating in %j with the overall rating %s: %s', (answers, overallRating, expected) => {
  expect(hasLowRating(answers, overallRating)).toBe(expected);
});

it.each([
  ['constructive', '2026-01-04T00:00Z', true],
  ['constructive', '2026-01-03T23:59Z', false],
  ['praise', '2026-06-01T12:00Z', false],
] as const)('counts %s feedback from %s as a warning since 4 January: %s', (tone, time, expected) => {
  const sentFeedback = [{ tone, createdAt: Date.parse(time) }];

  expect(hasConstructiveFeedbackSince(sentFeedback, '2026-01-04', 'UTC')).toBe(expected);
});

it.each([
  ['2027-01-04', '2026-01-04'],
  ['2028-02-29', '2027-02-28'],
])('starts the period of a cycle from %s on %s', (startDate, expected) => {
  expect(getPeriodStartDate({ startDate })).toBe(expected);
});
