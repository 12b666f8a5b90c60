import fc from 'fast-check';

import { findNumberProblem, formatNumberInput, listNumberReadings, parseNumber } from './parse-number';

const RUN_OPTIONS = { seed: 20270110, numRuns: 1000 };

const valueArbitrary = fc
  .tuple(fc.oneof(fc.integer({ min: -9999, max: 9999 }), fc.integer({ min: -1e11, max: 1e11 })), fc.nat(4))
  .map(([digits, decimalCount]) => digits / 10 ** decimalCount);

it.each([
  ['5,9', 5.9],
  ['5.9', 5.9],
  [' 42 ', 42],
  ['0,125', 0.125],
  [',5', 0.5],
  ['7.', 7],
  ['1234,567', 1234.567],
  ['1,200,000', 1_200_000],
  ['1.200.000', 1_200_000],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1 200', 1200],
  ['1’200.5', 1200.5],
  ['12,34,567', 1_234_567],
  ['−3,5', -3.5],
  ['-0', 0],
  ['٥٫٩', 5.9],
  ['１２', 12],
])('reads "%s" as %d', (text, expectedValue) => {
  expect(parseNumber(text)).toBe(expectedValue);
});

it.each([
  '',
  '-',
  '.',
  'ten',
  '5k',
  '1e3',
  '0x10',
  '10²',
  '1,2,3',
  '1.2.3',
  '1 2',
  '1_000',
  '--1',
  '1,200 000',
  'Infinity',
])('finds no number in "%s"', (text) => {
  expect(listNumberReadings(text)).toEqual([]);
});

it.each([
  ['1,200', 'Do you mean 1200 or 1.2?'],
  ['1.200', 'Do you mean 1200 or 1.2?'],
  ['-12,345', 'Do you mean -12345 or -12.3450?'],
  ['0.00001', 'Use up to 4 decimal places.'],
  ['100000000001', 'A number can be up to 100 billion. Try a larger unit.'],
  ['soon', 'Enter a number, such as 25 or 5.9.'],
])('answers "%s" with "%s"', (text, expectedMessage) => {
  expect(findNumberProblem(text)).toBe(expectedMessage);
});

it.each(['en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE', 'ar-EG', 'fa-IR', 'he-IL', 'mr-IN', 'bn-BD'])(
  'has the intended number among the readings of any number written in %s',
  (locale) => {
    const formatter = new Intl.NumberFormat(locale, { maximumFractionDigits: 4 });
    fc.assert(
      fc.property(valueArbitrary, (value) => listNumberReadings(formatter.format(value)).includes(value)),
      RUN_OPTIONS,
    );
  },
);

it('reads back any value that it formats, without asking', () => {
  fc.assert(
    fc.property(valueArbitrary, (value) => {
      const text = formatNumberInput(value);
      return parseNumber(text) === value && findNumberProblem(text) === undefined;
    }),
    RUN_OPTIONS,
  );
});

it('reads only finite numbers from any short text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789.,' -+e_") });
  fc.assert(
    fc.property(textArbitrary, (text) => listNumberReadings(text).every(Number.isFinite)),
    RUN_OPTIONS,
  );
});

it('accepts each number that its question offers', () => {
  const textArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 999 }), fc.constantFrom(',', '.'), fc.integer({ min: 100, max: 999 }))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const [, ...offeredTexts] = /^Do you mean (.+) or (.+)\?$/.exec(findNumberProblem(text) ?? '') ?? [];
      return offeredTexts.map(parseNumber).join() === listNumberReadings(text).join();
    }),
    RUN_OPTIONS,
  );
});

it('finds no number once a letter or symbol replaces a character', () => {
  const formatter = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 4 });
  fc.assert(
    fc.property(valueArbitrary, fc.nat(), fc.constantFrom(...'_ek%/:*²'), (value, offset, character) => {
      const characters = [...formatter.format(value)];
      return listNumberReadings(characters.with(offset % characters.length, character).join('')).length === 0;
    }),
    RUN_OPTIONS,
  );
});
