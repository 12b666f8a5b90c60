import { calculateEnps, calculateScores, findExtremeQuestions } from './survey-scores';

const QUESTIONS = [
  { id: 'q1', kind: 'agreement', prompt: 'First' },
  { id: 'q2', kind: 'agreement', prompt: 'Second' },
  { id: 'q3', kind: 'recommendation', prompt: 'Third' },
  { id: 'q4', kind: 'comment', prompt: 'Fourth' },
] as const;

it.each([
  [[9, 10], 100],
  [[0, 6], -100],
  [[7, 8], 0],
  [[10, 9, 6], 33],
  [[6, ...Array(300).fill(7)], 0],
  [[], null],
])('calculates the eNPS of case %#', (scores, expected) => {
  expect(calculateEnps(scores)).toBe(expected);
});

it('counts only 4 and 5 as favourable', () => {
  const responses = [
    { q1: 4, q2: 3, q3: 9 },
    { q1: 5, q2: 4, q3: 8, q4: 'Text' },
  ];

  expect(calculateScores(QUESTIONS, responses)).toEqual({
    responseCount: 2,
    favourable: 75,
    enps: 50,
    scoreByQuestionId: { q1: 100, q2: 50, q3: 50 },
  });
});

it('has no scores for a survey of comments', () => {
  expect(calculateScores([QUESTIONS[3]], [{}])).toMatchObject({ favourable: null, enps: null });
});

it('ranks only the agreement questions', () => {
  const scores = calculateScores(QUESTIONS, [{ q1: 1, q2: 5, q3: 0 }]);

  expect(findExtremeQuestions(QUESTIONS, scores)).toEqual({ strongest: QUESTIONS[1], weakest: QUESTIONS[0] });
});

it('names no weakest question when all score the same', () => {
  expect(findExtremeQuestions(QUESTIONS, calculateScores(QUESTIONS, [{ q1: 5, q2: 5, q3: 0 }]))).toBeNull();
});
