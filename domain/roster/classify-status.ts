import { normaliseText } from '@/domain/text/normalise-text';

export const STATUS_FIELDS = ['status', 'activeFlag', 'leftFlag'] as const;

export type StatusField = (typeof STATUS_FIELDS)[number];
/** `guest` also covers bots and service accounts. */
export type EmploymentStatus = 'current' | 'left' | 'guest';

function createWordSet(words: string): Set<string> {
  return new Set(words.split(' '));
}

const TRUE_WORDS = createWordSet('true yes y 1 x ja wahr oui vrai si');
const FALSE_WORDS = createWordSet('false no n 0 nein falsch non faux');
const DEPARTURE_WORDS = createWordSet(
  'terminated inactive suspended disabled deactivated deprovisioned offboarded archived deleted former ex left leaver exited resigned retired dismissed fired separated departed deceased redundant alumni inaktiv ausgeschieden ausgetreten gesperrt inactif sorti inactivo',
);
const GUEST_WORDS = createWordSet('guest bot gast');
const CURRENT_WORDS = createWordSet(
  'active current employed enabled working leave sabbatical probation probationary onboarding notice full part fulltime parttime permanent regular exempt salaried hourly member admin owner aktiv actif activo elternzeit',
);
/** These qualify a current status without changing it. */
const NEUTRAL_WORDS = createWordSet(
  'employee staff user on of in time absence period non paid unpaid parental maternity paternity sick medical annual long term primary workspace org assignment',
);
/** With one of these, "terminated" may not have happened yet, or may have been reversed. */
const QUALIFIER_WORDS = createWordSet('not non pending future scheduled planned will be rehired reinstated');

/** Returns null when `value` is not a yes or a no. */
export function parseFlag(value: string): boolean | null {
  const word = normaliseText(value).replace(/[.,]0+$/, '');
  if (TRUE_WORDS.has(word)) return true;
  return FALSE_WORDS.has(word) ? false : null;
}

/** Returns null when `value` is ambiguous. */
export function classifyStatusText(value: string): EmploymentStatus | null {
  const text = normaliseText(value).replace(/\b(not|no longer|non) ?-?(active|employed)\b/, 'inactive');
  const words = text.match(/[a-z\d]+/g) ?? [];
  const hasWordIn = (wordSet: Set<string>): boolean => words.some((word) => wordSet.has(word));

  if (hasWordIn(DEPARTURE_WORDS))
    return hasWordIn(CURRENT_WORDS) || hasWordIn(QUALIFIER_WORDS) ? null : 'left';
  if (hasWordIn(GUEST_WORDS)) return hasWordIn(QUALIFIER_WORDS) ? null : 'guest';
  const hasOnlyKnownWords = words.every((word) => CURRENT_WORDS.has(word) || NEUTRAL_WORDS.has(word));
  return hasWordIn(CURRENT_WORDS) && hasOnlyKnownWords ? 'current' : null;
}

/** Classifies a non-blank cell of a column that feeds `field`. Returns null when the admin must decide. */
export function classifyStatus(field: StatusField, value: string): EmploymentStatus | null {
  const flag = parseFlag(value);
  // Under a plain "Status" title, 0, 1 and X are codes that could mean either.
  if (flag === null || (field === 'status' && /^[\dx]/i.test(value))) return classifyStatusText(value);
  return flag === (field === 'leftFlag') ? 'left' : 'current';
}
