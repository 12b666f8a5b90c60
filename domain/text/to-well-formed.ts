const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Replaces each half of a split emoji with U+FFFD. It has no UTF-8 encoding, so Firestore rejects it. */
export function toWellFormed(text: string): string {
  return text.replace(LONE_SURROGATE_PATTERN, '\uFFFD');
}
