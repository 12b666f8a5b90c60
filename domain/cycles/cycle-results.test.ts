import { calculateAverageRating } from './cycle-results';

it('weights the average by the number of answers', () => {
  expect(calculateAverageRating([1, 0, 0, 0, 3])).toBe(4);
});

it('has no average without answers', () => {
  expect(calculateAverageRating([0, 0, 0, 0, 0])).toBeNull();
});
