import { formatAverageRating } from '@/domain/reviews/answers';

import { calculateAverageRating } from './cycle-results';

it('weights the average by the number of answers', () => {
  expect(calculateAverageRating([1, 0, 0, 0, 3])).toBe(4);
});

it('has no average without answers', () => {
  expect(calculateAverageRating([0, 0, 0, 0, 0])).toBeNull();
});

it.each([
  [[0, 0, 0, 13, 7], '4.4'],
  [[0, 0, 7, 13, 0], '3.7'],
])('rounds the mean of %j half up, to %s', (distribution, expected) => {
  expect(formatAverageRating(calculateAverageRating(distribution))).toBe(expected);
});

it('rounds every mean that ends in 0.05 up', () => {
  for (let hundredths = 105; hundredths < 500; hundredths += 10) {
    expect(formatAverageRating(hundredths / 100)).toBe(((hundredths + 5) / 100).toFixed(1));
  }
});
