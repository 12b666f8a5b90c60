import type { RosterField } from './column-mapping';
import { readTitleWords, type TitleTerm } from './title-words';

interface TitleRule {
  field: RosterField;
  required: TitleTerm[];
  /** A title with any other known word does not match. */
  optional: TitleTerm[];
  allowsUnknownWords?: true;
}

const OWNER: TitleTerm[] = ['person', 'work'];
const EMPLOYMENT: TitleTerm[] = [...OWNER, 'employment'];
const ADDRESS: TitleTerm[] = [...EMPLOYMENT, 'address', 'id', 'preferred'];
const NAME: TitleTerm[] = ['person', 'name', 'full'];

/** A title can match several rules. For each field, an earlier rule is the better match. */
const TITLE_RULES: TitleRule[] = [
  { field: 'managerFirstName', required: ['manager', 'first'], optional: [...NAME, 'preferred'] },
  { field: 'managerLastName', required: ['manager', 'last'], optional: [...NAME, 'preferred'] },
  {
    field: 'manager',
    required: ['manager'],
    optional: [...OWNER, ...NAME, 'email', 'address', 'id', 'principal', 'display', 'preferred'],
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
  { field: 'jobTitle', required: ['job', 'title'], optional: [...OWNER, 'name'] },
  { field: 'jobTitle', required: ['title'], optional: OWNER },
  { field: 'jobTitle', required: ['job'], optional: [...OWNER, 'name', 'role'] },
  { field: 'jobTitle', required: ['role'], optional: [...OWNER, 'name', 'title'] },
  {
    field: 'department',
    required: ['department'],
    optional: [...OWNER, 'name', 'unit', 'type', 'personal'],
    allowsUnknownWords: true,
  },
  { field: 'department', required: ['unit'], optional: ['work', 'name'] },
  { field: 'employeeId', required: ['id', 'person'], optional: EMPLOYMENT, allowsUnknownWords: true },
  { field: 'employeeId', required: ['id'], optional: [...EMPLOYMENT, 'personal'], allowsUnknownWords: true },
  { field: 'startDate', required: ['start'], optional: [...EMPLOYMENT, 'date'] },
  {
    field: 'startDate',
    required: ['start', 'date'],
    optional: [...EMPLOYMENT, 'contract', 'last', 'first'],
    allowsUnknownWords: true,
  },
  { field: 'leavingDate', required: ['left'], optional: [...EMPLOYMENT, 'date'] },
  { field: 'leavingDate', required: ['end'], optional: [...EMPLOYMENT, 'date'] },
  { field: 'leftFlag', required: ['left'], optional: [...EMPLOYMENT, 'status'] },
  { field: 'activeFlag', required: ['active'], optional: [...EMPLOYMENT, 'status'] },
  { field: 'status', required: ['status'], optional: [...EMPLOYMENT, 'job', 'active', 'name', 'id'] },
  { field: 'status', required: ['active'], optional: [...EMPLOYMENT, 'left'] },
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
