// The schema and the rules are tested with the same names, which keeps them equal.

export const VALID_NAMES = [
  'Zoë O’Neill-Søren',
  '田中太郎',
  'علی\u200cرضا',
  'דנה\u200f',
  'Ana 👩\u200d💻',
  'Former Memberg',
];

export const INVALID_NAMES = [
  ['is blank', ' '],
  ['has only zero-width characters', '\u200b\u200d\u2060'],
  ['has only a Hangul filler', '\u3164'],
  ['has only a blank Braille pattern', '\u2800'],
  ['has only a combining mark', '\u0301'],
  ['has only a tag character', '\u{e0041}'],
  ['holds a line break', 'Sam\nTaylor'],
  ['holds a null character', 'Sam\u0000'],
  ['holds a line separator', 'Sam\u2028Taylor'],
  ['holds a direction override', 'Sam \u202erolyaT'],
  ['holds a direction isolate', 'Sam \u2067Taylor'],
  ['reads "Former member"', 'Former member'],
  ['reads "Former member" in another case and spacing', 'FORMER\u00a0 Member'],
  ['reads "Former member" with a hidden character', 'Former mem\u200bber'],
];
