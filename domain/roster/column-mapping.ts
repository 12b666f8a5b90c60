export const ROSTER_FIELDS = [
  'email',
  'name',
  'firstName',
  'preferredFirstName',
  'lastName',
  'jobTitle',
  'department',
  'manager',
  'managerFirstName',
  'managerLastName',
  'employeeId',
  'startDate',
  'status',
  'activeFlag',
  'leftFlag',
  'leavingDate',
] as const;

export type RosterField = (typeof ROSTER_FIELDS)[number];

/** The column indexes of each field, in order of preference. */
export type ColumnMapping = Partial<Record<RosterField, number[]>>;

export const FIELD_LABELS: Record<RosterField, string> = {
  email: 'E-mail address',
  name: 'Full name',
  firstName: 'First name',
  preferredFirstName: 'Preferred first name',
  lastName: 'Last name',
  jobTitle: 'Job title',
  department: 'Department',
  manager: 'Manager',
  managerFirstName: 'Manager’s first name',
  managerLastName: 'Manager’s last name',
  employeeId: 'Employee ID',
  startDate: 'Start date',
  status: 'Status',
  activeFlag: 'Active (yes or no)',
  leftFlag: 'Left or suspended (yes or no)',
  leavingDate: 'Leaving date',
};

/** Several columns can feed these fields. The others have one. */
export function acceptsSeveralColumns(field: RosterField): boolean {
  return ['email', 'manager', 'status', 'activeFlag', 'leftFlag', 'leavingDate'].includes(field);
}

export function getColumns(mapping: ColumnMapping, field: RosterField): number[] {
  return mapping[field] ?? [];
}

export function getMappedField(mapping: ColumnMapping, columnIndex: number): RosterField | undefined {
  return ROSTER_FIELDS.find((field) => mapping[field]?.includes(columnIndex));
}

/** Removes the column from its previous field, and gives it to `field` unless that is undefined. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: RosterField | undefined,
): ColumnMapping {
  const result: ColumnMapping = {};
  for (const otherField of ROSTER_FIELDS) {
    const indexes = getColumns(mapping, otherField).filter((index) => index !== columnIndex);
    if (indexes.length > 0) result[otherField] = indexes;
  }
  if (!field) return result;

  const keptIndexes = acceptsSeveralColumns(field) ? getColumns(result, field) : [];
  return { ...result, [field]: [...keptIndexes, columnIndex] };
}
