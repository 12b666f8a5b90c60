import { normaliseText } from '@/domain/text/normalise-text';

/** The words of column titles, by what they mean. A word that is listed twice has both meanings. */
const WORDS_BY_TERM = {
  email: 'email emails mail courriel correo',
  address: 'address adresse',
  principal: 'upn principal',
  work: 'work business company corporate corp office official professional professionnel geschaftlich dienstlich',
  personal: 'personal private privat home recovery alternate alternative secondary other personnel',
  person: 'employee emp ee worker staff user person member mitarbeiter colleague',
  name: 'name names nom nombre forename vorname prenom surname nachname nickname',
  full: 'full legal real complet',
  display: 'display',
  first: 'first given forename vorname prenom',
  last: 'last family surname nachname famille apellido apellidos',
  preferred: 'preferred nickname',
  job: 'job position designation occupation poste fonction funktion stelle puesto stellenbezeichnung',
  title: 'title',
  role: 'role',
  department: 'department departments dept abteilung departement departamento',
  unit: 'team division unit bereich',
  manager: 'manager managers mgr supervisor superior boss vorgesetzter vorgesetzte fuhrungskraft responsable',
  id: 'id number no nr num # code guid personalnummer matricule',
  status: 'status statut estado',
  state: 'state',
  type: 'type',
  employment: 'employment account assignment lifecycle hr',
  active: 'active enabled employed aktiv actif',
  left: 'termination terminated term leaving leaver left exit exited separation separated resignation resigned departure offboarding offboarded suspended disabled inactive deactivated deleted archived blocked austritt austritts sortie',
  end: 'end ended ends',
  start:
    'start started starting hire hired join joined joining doj commencement eintritt eintritts embauche entree',
  date: 'date dt datum day on at',
  contract: 'contract',
  /** The column is about someone or something other than this person's current employment. */
  unrelated:
    'emergency spouse partner kin middle maiden previous former old birth marital visa tax pay payroll salary bank phone mobile probation review training benefit benefits insurance leave 2sv 2fa mfa password license licence username',
  filler:
    'of the s d de is line direct immediate current primary main required optional reporting text description',
};

export type TitleTerm = keyof typeof WORDS_BY_TERM;

interface TitleWords {
  terms: ReadonlySet<TitleTerm>;
  /** Words outside brackets that have no listed meaning. */
  unknownWordCount: number;
}

const PHRASE_REPLACEMENTS: [RegExp, string][] = [
  [/\be mail/g, 'email'],
  [/\b(reports? ?to|reporting ?to|managed by|team lead(er)?|people lead(er)?)\b/g, 'manager'],
  [/\blast (working day|day( of work| worked)?)\b/g, 'leaving date'],
  [/\bleave date\b/g, 'contract end date'],
  [/\bprincipal ?name\b/g, 'principal'],
  [/\buser name\b/g, 'username'],
  [/\bknown as\b/g, 'nickname'],
];
const MAX_TITLE_LENGTH = 100;
const MIN_PREFIX_LENGTH = 3;

const TERMS_BY_WORD = new Map<string, TitleTerm[]>();
for (const [term, words] of Object.entries(WORDS_BY_TERM) as [TitleTerm, string][]) {
  for (const word of words.split(' ')) TERMS_BY_WORD.set(word, [...(TERMS_BY_WORD.get(word) ?? []), term]);
}

/** Also reads a compound of known words, such as "fullname". Returns null for an unknown word. */
function findTerms(word: string): TitleTerm[] | null {
  const terms = TERMS_BY_WORD.get(word);
  if (terms) return terms;

  for (let length = word.length - 2; length >= MIN_PREFIX_LENGTH; length -= 1) {
    const prefixTerms = TERMS_BY_WORD.get(word.slice(0, length));
    const suffixTerms = prefixTerms && findTerms(word.slice(length));
    if (prefixTerms && suffixTerms) return [...prefixTerms, ...suffixTerms];
  }
  return null;
}

function splitWords(title: string): string[] {
  const spacedTitle = title.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/([A-Z])([A-Z][a-z])/g, '$1 $2');
  const text = normaliseText(spacedTitle.replaceAll('#', ' # ')).replace(
    /[^a-z0-9#\u00c0-\u1fff\u3040-\uffff]+/g,
    ' ',
  );
  return PHRASE_REPLACEMENTS.reduce((result, [phrase, word]) => result.replace(phrase, word), text)
    .split(' ')
    .filter(Boolean);
}

export function readTitleWords(title: string): TitleWords {
  if (title.length > MAX_TITLE_LENGTH) return { terms: new Set(), unknownWordCount: 1 };

  const terms = new Set(splitWords(title).flatMap((word) => findTerms(word) ?? []));
  terms.delete('filler');
  const wordsOutsideBrackets = splitWords(title.replace(/\[.*?\]|\(.*?\)/g, ' '));
  return { terms, unknownWordCount: wordsOutsideBrackets.filter((word) => !findTerms(word)).length };
}
