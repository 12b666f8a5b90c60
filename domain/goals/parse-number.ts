import { MAX_ABSOLUTE_VALUE, MAX_DECIMAL_COUNT } from './key-result';

/** The code point of 0 in the Arabic, Persian, Devanagari and Bengali digits that phone keypads type. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

/** Digits alone, in groups of three, or in the Indian groups of two before the last, with one kind of separator. */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([ ,.])(?:\d{3}\1)*\d{3}|[1-9]\d?([ ,.])(?:\d{2}\2)+\d{3})$/;
/** Right-to-left languages write one of these invisible marks before a minus sign. */
const DIRECTION_MARK_PATTERN = /[\u061c\u200e\u200f]/g;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

function normaliseNumberText(text: string): string {
  // NFKC converts full-width characters and no-break spaces. It would also turn "10²" into "102".
  return [...text.replace(/[\uff01-\uff5e\s]/g, (character) => character.normalize('NFKC')).trim()]
    .map(toAsciiDigit)
    .join('')
    .replace(DIRECTION_MARK_PATTERN, '')
    .replace(/^[\u2212\u2013]/, '-')
    .replace(/\u066b/g, '.')
    .replace(/['’\u066c]/g, ' ');
}

function readNumber(unsignedText: string, decimalSeparator: '.' | ','): number | null {
  const [integerText = '', fractionText = '', ...rest] = unsignedText.split(decimalSeparator);
  if (
    rest.length > 0 ||
    !INTEGER_PATTERN.test(integerText) ||
    !/^\d*$/.test(fractionText) ||
    !/\d/.test(unsignedText)
  )
    return null;

  return Number(`0${integerText.replace(/\D/g, '')}.${fractionText}0`);
}

/**
 * Returns every number that `text` can mean, with either "." or "," as the decimal separator: none for text that
 * is not a number, one for "5,9", and two for "1,200", the thousands first.
 */
export function listNumberReadings(text: string): number[] {
  const normalisedText = normaliseNumberText(text);
  const unsignedText = normalisedText.replace(/^[-+]/, '');
  const magnitudes = [readNumber(unsignedText, '.'), readNumber(unsignedText, ',')].filter(
    (magnitude) => magnitude !== null,
  );
  return [...new Set(magnitudes)]
    .sort((first, second) => second - first)
    .map((magnitude) => (normalisedText.startsWith('-') && magnitude > 0 ? -magnitude : magnitude));
}

/** Returns null unless `text` has exactly one reading. */
export function parseNumber(text: string): number | null {
  const [value, otherValue] = listNumberReadings(text);
  return value !== undefined && otherValue === undefined ? value : null;
}

/** Returns text that `parseNumber` reads as `value`. 1.125 becomes "1.1250", which cannot mean 1125. */
export function formatNumberInput(value: number): string {
  const text = String(value);
  return parseNumber(text) === value ? text : `${text}0`;
}

/** Returns the form's message for `text`, or undefined when it is a valid value of a key result. */
export function findNumberProblem(text: string): string | undefined {
  const [value, otherValue] = listNumberReadings(text);
  if (value === undefined) return 'Enter a number, such as 25 or 5.9.';
  if (otherValue !== undefined) return `Do you mean ${value} or ${formatNumberInput(otherValue)}?`;
  if (Math.abs(value) > MAX_ABSOLUTE_VALUE) return 'A number can be up to 100 billion. Try a larger unit.';
  if (Number(value.toFixed(MAX_DECIMAL_COUNT)) !== value)
    return `Use up to ${MAX_DECIMAL_COUNT} decimal places.`;
  return undefined;
}
