import type { Question } from '@/domain/cycles/cycle';

import {
  areAnswersEqual,
  countAnswers,
  createAnswersSchema,
  findFirstInvalidQuestion,
  MAX_ANSWER_LENGTH,
} from './answers';

const questions: Question[] = [
  { id: 'q1', kind: 'rating', prompt: 'Impact' },
  { id: 'q2', kind: 'text', prompt: 'Notes' },
  { id: 'q3', kind: 'rating', prompt: 'Craft' },
];
const isValid = (answers: object) =>
  createAnswersSchema(questions).safeParse({ q1: 1, q3: 5, ...answers }).success;

it('accepts an omitted text answer', () => {
  expect(isValid({})).toBe(true);
});

it.each([0, 6, 2.5, '3', undefined])('rejects the rating %p', (q1) => {
  expect(isValid({ q1 })).toBe(false);
});

it.each([
  [MAX_ANSWER_LENGTH, true],
  [MAX_ANSWER_LENGTH + 1, false],
])('validates text of %i characters as %p', (length, expected) => {
  expect(isValid({ q2: 'a'.repeat(length) })).toBe(expected);
});

it('rejects an answer to an unknown question', () => {
  expect(isValid({ q9: 3 })).toBe(false);
});

it('finds the first missing rating in question order', () => {
  expect(findFirstInvalidQuestion(questions, { q1: 2 })?.id).toBe('q3');
});

it('does not count blank text as an answer', () => {
  expect(countAnswers({ q1: 2, q2: '  ' })).toBe(1);
});

it('treats a draft as equal to its trimmed submission', () => {
  expect(areAnswersEqual({ q1: 2, q2: ' Good ', q4: '' }, { q1: 2, q2: 'Good' })).toBe(true);
});
