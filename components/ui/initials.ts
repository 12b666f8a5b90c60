const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

/** Initials of the first and last word. Emoji and punctuation are skipped, so the result can be empty. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => LETTER_OR_DIGIT_PATTERN.exec(word) ?? []);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}
