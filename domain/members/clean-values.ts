import { normaliseText } from '@/domain/text/normalise-text';

// A character outside printable ASCII, or a leading, repeated or trailing space. Most values have none.
const NEEDS_CLEANING_PATTERN = /[^ -~]|^ | {2}| $/;
const TRAILING_NOTE_PATTERN = / [([]([^()[\]]*)[)\]]$/;
const NAME_PART_PATTERN = /^[^\d=()<>@"]+$/;
const NAME_SUFFIX_PATTERN = /^(jr|sr|jnr|snr|ii|iii|iv|ph\.?d|m\.?d|mba|msc|bsc|cpa|cfa|esq|obe|mbe)\.?$/i;

/** Composes accents, removes zero-width characters, and collapses and trims whitespace. */
export function cleanText(text: string): string {
  if (!NEEDS_CLEANING_PATTERN.test(text)) return text;
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

function normaliseApostrophes(text: string): string {
  return text.replace(/[‘’ʼ]/g, "'");
}

/** Returns "ada@example.com" for "Ada Ames <mailto:Ada@example.com>". The result may not be a valid address. */
export function cleanAddress(text: string): string {
  const cleanedText = normaliseApostrophes(cleanText(text));
  const address = /^[^<>]*<([^<>]*)>$/.exec(cleanedText)?.[1] ?? cleanedText;
  return address
    .trim()
    .replace(/^(mailto|smtp): ?/i, '')
    .toLowerCase();
}

/** Splits "Dana Keller (1001)" into "Dana Keller" and "1001". `note` is blank when there is none. */
export function splitTrailingNote(text: string): { value: string; note: string } {
  const match = TRAILING_NOTE_PATTERN.exec(text);
  return match ? { value: text.slice(0, match.index), note: match[1] ?? '' } : { value: text, note: '' };
}

function moveGivenNameFirst(name: string): string {
  if (!name.includes(',')) return name;

  const parts = name.split(',').map((part) => part.trim());
  const [surname, givenName, ...otherParts] = parts.filter((part) => !NAME_SUFFIX_PATTERN.test(part));
  if (!surname || !givenName || otherParts.length > 0 || !NAME_PART_PATTERN.test(name)) return name;
  return [givenName, surname, ...parts.filter((part) => NAME_SUFFIX_PATTERN.test(part))].join(' ');
}

/** Returns "Dana O'Neill" for "O’Neill, Dana (1001) [On leave]". */
export function cleanName(text: string): string {
  const name = normaliseApostrophes(cleanText(text));
  return moveGivenNameFirst(splitTrailingNote(splitTrailingNote(name).value).value);
}

function rankLetterCase(spelling: string): number {
  if (spelling === spelling.toLowerCase()) return 0;
  return spelling === spelling.toUpperCase() ? 1 : 2;
}

/** Maps each normalised department to its best spelling: mixed case, upper case, lower case; then by frequency. */
function selectCanonicalSpellings(departments: readonly (string | null)[]): Map<string, string> {
  const counts = new Map<string, number>();
  for (const department of departments) {
    if (department) counts.set(department, (counts.get(department) ?? 0) + 1);
  }
  const rankedSpellings = [...counts].sort(
    ([first, firstCount], [second, secondCount]) =>
      rankLetterCase(second) - rankLetterCase(first) || secondCount - firstCount,
  );
  return new Map(rankedSpellings.reverse().map(([spelling]) => [normaliseText(spelling), spelling]));
}

/**
 * Returns a function that gives each department one spelling, so that "sales" joins "Sales".
 * A spelling in `existingDepartments` takes precedence over one in `newDepartments`.
 */
export function createDepartmentMatcher(
  existingDepartments: readonly (string | null)[],
  newDepartments: readonly (string | null)[] = [],
): (department: string) => string {
  const spellings = new Map([
    ...selectCanonicalSpellings(newDepartments),
    ...selectCanonicalSpellings(existingDepartments),
  ]);
  return (department) => spellings.get(normaliseText(department)) ?? cleanText(department);
}
