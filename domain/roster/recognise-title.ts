import type { RosterField } from './column-mapping';
import { readTitleWords, type TitleTerm } from './title-words';

interface TitleRule {
  field: RosterField;
  required: TitleTerm[];
  /** A title with any other known word does not match. */
  optional: TitleTerm[];
  allowsUnknownWords?: true;
}

const OWNER_TERMS: TitleTerm[] = ['person', 'work'];
const EMPLOYMENT_TERMS: TitleTerm[] = [...OWNER_TERMS, 'employment'];
const ADDRESS: TitleTerm[] = [...EMPLOYMENT_TERMS, 'address', 'id', 'preferred'];
const NAME: TitleTerm[] = ['person', 'name', 'full'];

/** A title can match several rules. For each field, an earlier rule is the better match. */
const TITLE_RULES: TitleRule[] = [
  { field: 'managerFirstName', required: ['manager', 'first'], optional: [...NAME, 'preferred'] },
  { field: 'managerLastName', required: ['manager', 'last'], optional: [...NAME, 'preferred'] },
  {
    field: 'manager',
    required: ['manager'],
    optional: [...OWNER_TERMS, ...NAME, 'email', 'address', 'id', 'principal', 'display', 'preferred'],
  },
  { field: 'email', required: ['email', 'work'], optional: ADDRESS, allowsUnknownWords: true },
  { field: 'email', required: ['email'], optional: ADDRESS, allowsUnknownWords: true },
  { field: 'email', required: ['principal'], optional: NAME },
  { field: 'email', required: ['email', 'personal'], optional: ADDRESS },
  { field: 'firstName', required: ['first'], optional: NAME },
  { field: 'preferredFirstName', required: ['preferred', 'first'], optional: NAME },
  { field: 'lastName', required: ['last'], optional: NAME },
  { field: 'lastName', required: ['last', 'name'], optional: [...NAME, 'preferred'] },
  { field: 'name', required: ['name'], optional: [...NAME, 'display'] },
  { field: 'name', required: ['name', 'preferred'], optional: NAME },
  { field: 'preferredFirstName', required: ['preferred', 'name'], optional: NAME },
  { field: 'name', required: ['person'], optional: ['unit'] },
  { field: 'jobTitle', required: ['job', 'title'], optional: [...OWNER_TERMS, 'name'] },
  { field: 'jobTitle', required: ['title'], optional: OWNER_TERMS },
  { field: 'jobTitle', required: ['job'], optional: [...OWNER_TERMS, 'name', 'role'] },
  { field: 'jobTitle', required: ['role'], optional: [...OWNER_TERMS, 'name', 'title'] },
  {
    field: 'department',
    required: ['department'],
    optional: [...OWNER_TERMS, 'name', 'unit', 'type', 'personal'],
    allowsUnknownWords: true,
  },
  { field: 'department', required: ['unit'], optional: ['work', 'name'] },
  { field: 'employeeId', required: ['id', 'person'], optional: EMPLOYMENT_TERMS, allowsUnknownWords: true },
  {
    field: 'employeeId',
    required: ['id'],
    optional: [...EMPLOYMENT_TERMS, 'personal'],
    allowsUnknownWords: true,
  },
  { field: 'startDate', required: ['start'], optional: [...EMPLOYMENT_TERMS, 'date'] },
  {
    field: 'startDate',
    required: ['start', 'date'],
    optional: [...EMPLOYMENT_TERMS, 'contract', 'last', 'first'],
    allowsUnknownWords: true,
  },
  { field: 'leavingDate', required: ['left'], optional: [...EMPLOYMENT_TERMS, 'date'] },
  { field: 'leavingDate', required: ['end'], optional: [...EMPLOYMENT_TERMS, 'date'] },
  { field: 'leftFlag', required: ['left'], optional: [...EMPLOYMENT_TERMS, 'status'] },
  { field: 'activeFlag', required: ['active'], optional: [...EMPLOYMENT_TERMS, 'status'] },
  { field: 'status', required: ['status'], optional: [...EMPLOYMENT_TERMS, 'job', 'active', 'name', 'id'] },
  { field: 'status', required: ['active'], optional: [...EMPLOYMENT_TERMS, 'left'] },
];

interface TitleMatch {
  field: RosterField;
  /** Lower is better. */
  rank: number;
}

/** Returns the fields that the words of `title` allow. The column's values decide among them. */
export function recogniseTitle(title: string): TitleMatch[] {
  const { terms, unknownWordCount } = readTitleWords(title);
  if (terms.size === 0) return [];

  return TITLE_RULES.flatMap(({ field, required, optional, allowsUnknownWords }, index) => {
    const isMatch =
      required.every((term) => terms.has(term)) &&
      [...terms].every((term) => required.includes(term) || optional.includes(term)) &&
      (unknownWordCount === 0 || allowsUnknownWords);
    return isMatch ? { field, rank: index + unknownWordCount / 100 } : [];
  });
}

export function countKnownTitles(cells: readonly string[]): number {
  return cells.filter((cell) => !cell.includes('@') && recogniseTitle(cell).length > 0).length;
}
