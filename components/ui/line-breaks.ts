const NO_BREAK_SPACE = '\u00a0';
const ZERO_WIDTH_SPACE = '\u200b';
const DAY_AND_MONTH = '\\b\\d\\d? (?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const UNBREAKABLE_PATTERN = new RegExp(
  [
    `(?:Due )?(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun) ${DAY_AND_MONTH}`,
    `${DAY_AND_MONTH}(?: \\d{4})?`,
    '\\d (?:min|h) ago',
    ' ·',
  ].join('|'),
  'g',
);

/** Prevents a line break inside "Due Fri 15 Jan", "15 Jan 2027" or "5 min ago", and before a "·". */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(UNBREAKABLE_PATTERN, (phrase) => phrase.replaceAll(' ', NO_BREAK_SPACE));
}

/** Lets an e-mail address that is wider than its line break before the "@", and not inside a word. */
export function insertAddressBreaks(text: string): string {
  return text.replaceAll('@', `${ZERO_WIDTH_SPACE}@`);
}
