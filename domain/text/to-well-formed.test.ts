import { toWellFormed } from './to-well-formed';

it.each([
  ['keeps a whole emoji', 'Well done 🎉', 'Well done 🎉'],
  ['replaces a lone high surrogate', 'Well done \uD83C', 'Well done \uFFFD'],
  ['replaces a lone low surrogate', '\uDF89🎉', '\uFFFD🎉'],
])('%s', (_description, text, expected) => {
  expect(toWellFormed(text)).toBe(expected);
});
