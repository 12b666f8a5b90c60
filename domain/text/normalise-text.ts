// These letters have no Unicode decomposition, so NFD leaves them unchanged.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

function removeAccents(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text;
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Returns the form in which names are compared: lower case, without accents or repeated whitespace. */
export function normaliseText(text: string): string {
  return removeAccents(text.toLowerCase()).replace(/\s+/g, ' ').trim();
}
