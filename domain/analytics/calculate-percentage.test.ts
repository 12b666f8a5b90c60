import { calculatePercentage } from './calculate-percentage';

it.each([
  [0, 0, null],
  [0, 200, 0],
  [1, 1000, 1],
  [29, 200, 15],
  [1, 3, 33],
  [2, 3, 67],
  [199, 200, 99],
  [200, 200, 100],
])('reports %i of %i as %s', (count, totalCount, expected) => {
  expect(calculatePercentage(count, totalCount)).toBe(expected);
});
