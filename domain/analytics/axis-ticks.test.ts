import { calculateAxisTicks } from './axis-ticks';

it.each([
  [0, [0, 1, 2]],
  [3, [0, 1, 2, 3]],
  [5, [0, 2, 4, 6]],
  [20, [0, 5, 10, 15, 20]],
  [21, [0, 10, 20, 30]],
  [2751, [0, 1000, 2000, 3000]],
])('returns round integer ticks for maxValue %i', (maxValue, expectedTicks) => {
  expect(calculateAxisTicks(maxValue)).toEqual(expectedTicks);
});
