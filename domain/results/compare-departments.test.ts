import { addReviewToResults, createEmptyResults } from '@/domain/cycles/cycle-results';

import { calculateDifference, compareDepartments, describeDifference } from './compare-departments';

function createDepartment(name, reviews) {
  const results = createEmptyResults([{ id: 'q', kind: 'rating', prompt: '' }]);
  for (const [kind, rating] of reviews) addReviewToResults(results, { kind, answers: { q: rating } });
  return { ...results, name, participantCount: 1 };
}

it('ranks departments by others’ ratings, with the unrated last', () => {
  const departments = [
    createDepartment('Unrated', [['self', 5]]),
    createDepartment('Sales', [
      ['self', 5],
      ['manager', 2],
    ]),
    createDepartment('Design', [
      ['manager', 4],
      ['peer', 3],
    ]),
  ];

  expect(compareDepartments({ departments }, { type: 'questions' })).toMatchObject([
    { name: 'Design', othersMean: 3.5 },
    { name: 'Sales', othersMean: 2, selfMean: 5 },
    { name: 'Unrated', othersMean: null },
  ]);
});

it('describes the difference between the rounded means', () => {
  expect(describeDifference(calculateDifference(3.65, 3.64))).toBe('0.1 above the average');
});
