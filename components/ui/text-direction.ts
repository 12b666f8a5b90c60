const LETTER_PATTERN = /\p{L}/u;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The first letter decides the direction, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter);
}
