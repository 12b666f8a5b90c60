import { buildPoolParts } from './build-pool';

const QUESTIONS = [
  { id: 'qRating', kind: 'rating', prompt: '' },
  { id: 'qKeep', kind: 'text', prompt: '' },
  { id: 'qStop', kind: 'text', prompt: '' },
] as const;
const REVIEWS = [...'abcdefgh'].map((text, index) => ({
  qRating: (index % 2) + 4,
  qKeep: text,
  qStop: text,
}));

it('keeps ratings only as a distribution', () => {
  expect(buildPoolParts(QUESTIONS, REVIEWS)[0].ratings).toEqual({ qRating: [0, 0, 0, 4, 4] });
});

it('does not depend on the order of the reviews', () => {
  expect(buildPoolParts(QUESTIONS, [...REVIEWS].reverse())).toEqual(buildPoolParts(QUESTIONS, REVIEWS));
});

it('orders the texts of each question separately', () => {
  const [{ texts }] = buildPoolParts(QUESTIONS, REVIEWS);

  expect(texts.qKeep).not.toEqual(texts.qStop);
});

it('leaves out blank texts', () => {
  expect(buildPoolParts(QUESTIONS, [{ qKeep: '' }, {}, { qKeep: 'a' }])[0].texts).toEqual({ qKeep: ['a'] });
});

it('continues in further parts when the texts exceed one document', () => {
  const reviews = Array.from({ length: 100 }, () => ({ qKeep: '語'.repeat(4000) }));

  const parts = buildPoolParts(QUESTIONS, reviews);

  expect(parts.map(({ reviewCount, texts }) => [reviewCount, texts.qKeep.length])).toEqual([
    [100, 66],
    [0, 34],
  ]);
});
