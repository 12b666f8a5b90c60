import { createSubjectReport, describeComparisons } from './subject-report';

const CYCLE = {
  questions: [
    { id: 'qRating', kind: 'rating', prompt: 'Impact' },
    { id: 'qText', kind: 'text', prompt: 'Notes' },
  ],
};
const createReview = (kind, answers) => ({ id: kind, reviewerId: kind, kind, answers });
const POOL = {
  kind: 'upward',
  reviewCount: 3,
  ratings: { qRating: [0, 0, 0, 0, 3] },
  texts: { qText: ['a'] },
};

it('compares the self rating with the mean of every other rating', () => {
  const reviews = [createReview('self', { qRating: 2 }), createReview('manager', { qRating: 3 })];

  expect(createSubjectReport(CYCLE, reviews, [POOL]).comparisons).toMatchObject([
    { selfRating: 2, othersAverage: 4.5 },
  ]);
});

it('has no comparison without a self-review', () => {
  expect(createSubjectReport(CYCLE, [], [POOL]).comparisons).toEqual([]);
});

it('shows the manager’s words first, and not again in the detail', () => {
  const report = createSubjectReport(CYCLE, [createReview('manager', { qText: 'Well done' })], []);

  expect(report).toMatchObject({ managerWords: { answers: [{ text: 'Well done' }] }, details: [] });
});

it('joins the parts of a pool', () => {
  const secondPart = { ...POOL, reviewCount: 0, ratings: {}, texts: { qText: ['b'] } };

  expect(createSubjectReport(CYCLE, [], [POOL, secondPart]).details[1].pools).toMatchObject([
    { texts: ['a', 'b'] },
  ]);
});

it.each([
  [[3.4], 'Others rated you close to your own ratings.'],
  [[4, 2, 3], 'Compared with your own ratings, others rated you higher on 1 and lower on 1 of 3 questions.'],
])('describes others’ means of %j against a self rating of 3', (averages, expected) => {
  const comparisons = averages.map((othersAverage) => ({ selfRating: 3, othersAverage }));

  expect(describeComparisons(comparisons, null)).toBe(expected);
});
