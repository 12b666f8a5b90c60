import { normaliseText } from '@/domain/text/normalise-text';

/** The column titles of each field in common HR and directory exports, the most specific first. */
const COLUMN_TITLES = {
  email:
    'work email, email work, work email address, business email, company email, primary email, email address, email, mail, employee email, user email, e-mail-adresse',
  fallbackEmail: 'user principal name, upn',
  name: 'display name, full name, employee name, name, employee, worker',
  preferredFirstName: 'preferred first name',
  firstName: 'first name, given name, forename, legal first name, vorname, prénom',
  lastName: 'last name, surname, family name, legal last name, nachname, nom',
  jobTitle: 'job title, employee title, business title, position title, position, designation, title, role',
  department: 'department name, department, dept, team, division, abteilung, département',
  manager:
    'manager email, manager email address, manager’s email, line manager email, supervisor email, reports to email, manager upn, manager id, manager employee id, supervisor id, manager name, supervisor name, line manager, reporting manager, manager, supervisor, reports to, reporting to, vorgesetzter',
  employeeId:
    'employee id, employee number, employee no, employee #, staff id, worker id, personalnummer, id',
  status: 'account enabled, account status, status, employee status, employment status, active, enabled',
  accountType: 'user type, account type',
};

export type RosterField = keyof typeof COLUMN_TITLES;
/** The column index of each mapped field. */
export type ColumnMapping = Partial<Record<RosterField, number>>;

const ROSTER_FIELDS = Object.keys(COLUMN_TITLES) as RosterField[];

/** Ignores case, accents, punctuation and notes such as "[Required]". */
function normaliseTitle(title: string): string {
  return normaliseText(title.replace(/\[.*\]/, '')).replace(/[^a-z0-9#]/g, '');
}

const NORMALISED_TITLES = ROSTER_FIELDS.map((field) => ({
  field,
  knownTitles: COLUMN_TITLES[field].split(',').map(normaliseTitle),
}));

export function mapColumnsByTitle(headerCells: readonly string[]): ColumnMapping {
  const titles = headerCells.map(normaliseTitle);
  const mapping: ColumnMapping = {};
  for (const { field, knownTitles } of NORMALISED_TITLES) {
    const title = knownTitles.find((knownTitle) => titles.includes(knownTitle));
    if (title !== undefined) mapping[field] = titles.indexOf(title);
  }
  return mapping;
}

export function getMappedField(mapping: ColumnMapping, columnIndex: number): RosterField | undefined {
  return ROSTER_FIELDS.find((field) => mapping[field] === columnIndex);
}

/** A column has one field and a field one column, so both lose their previous assignment. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: RosterField | undefined,
): ColumnMapping {
  const otherColumns = Object.fromEntries(
    Object.entries(mapping).filter(([, index]) => index !== columnIndex),
  );
  return field ? { ...otherColumns, [field]: columnIndex } : otherColumns;
}
