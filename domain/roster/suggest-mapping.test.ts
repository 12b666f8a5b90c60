import { assignColumn, getColumns, getMappedField } from './column-mapping';
import { findUnusedColumns } from './find-unused-columns';
import { readRosterTable } from './read-roster-table';
import { restoreMapping, toSavedMapping } from './saved-mapping';

/** A table whose column 3 has `title` and `values`. */
function readTable(title: string, ...values: string[]) {
  const rows = values.map((value, index) => `Ada Ames${index};p${index}@example.com;Lead;${value}`);
  return readRosterTable([`Name;Work email;Job title;${title}`, ...rows].join('\n'));
}

it.each([
  ['Manager Work Email', 'm@example.com', 'manager'],
  ['managerUpn', 'm@example.com', 'manager'],
  ['Reports to (name)', 'Sam Lee', 'manager'],
  ['SUPERVISOR_EMP_NO', '1', 'manager'],
  ['Line manager’s surname', 'Lee', 'managerLastName'],
  ['Home Department Name', 'Sales', 'department'],
  ['Business Unit', 'Sales', 'department'],
  ['hiredate', '2020-01-31', 'startDate'],
  ['Date of joining', '31 Jan 2020', 'startDate'],
  ['Eintrittsdatum', '31.01.2020', 'startDate'],
  ['ExitDate', '31-Jan-20', 'leavingDate'],
  ['Last working day', '2020-01-31', 'leavingDate'],
  ['Terminated', '2020-01-31', 'leavingDate'],
  ['Terminated', 'No', 'leftFlag'],
  ['Is active?', 'Y', 'activeFlag'],
  ['EmployeeStatus', 'Active', 'status'],
  ['Zustand', 'Terminated', 'status'],
])('maps %j with the value %j to %s', (title, value, expectedField) => {
  expect(getMappedField(readTable(title, value).suggestedMapping, 3)).toBe(expectedField);
});

it.each([
  ['Marital status', 'Separated'],
  ['Is manager', 'Yes'],
  ['Manager job title', 'Director'],
  ['Department ID', '40'],
  ['Date of birth', '1990-01-31'],
  ['Probation end date', '2020-01-31'],
  ['State', 'MA'],
  ['Personal email', 'ada@example.org'],
])('neither uses nor points out %j', (title, value) => {
  const { columns, suggestedMapping } = readTable(title, value);

  expect([getMappedField(suggestedMapping, 3), ...findUnusedColumns(columns, suggestedMapping)]).toEqual([
    undefined,
  ]);
});

it.each([
  ['Matrix manager', 'Sam Lee', 'manager'],
  ['Approver', 'p0@example.com', 'manager'],
  ['Contract end date', '2020-01-31', 'leavingDate'],
  ['Termination date', 'Q1 2020', 'leavingDate'],
  ['Termination type', 'Voluntary', 'status'],
  ['Roster status', 'R2', 'status'],
])('points out %j without using it', (title, value, expectedField) => {
  const { columns, suggestedMapping } = readTable(title, value, value);

  expect(findUnusedColumns(columns, suggestedMapping)).toMatchObject([
    { column: { title }, field: expectedField },
  ]);
});

it('prefers the address column that is not on personal domains', () => {
  const { suggestedMapping } = readRosterTable('Email,Email 2\nada@gmail.com,ada@example.com');

  expect(suggestedMapping.email).toEqual([1]);
});

it('takes the id column that the manager column refers to', () => {
  const text = 'Employee ID,Badge no,Email,Manager ID\n1,B7,a@example.com,\n2,B8,b@example.com,B7';

  expect(readRosterTable(text).suggestedMapping.employeeId).toEqual([1]);
});

describe('a saved mapping', () => {
  const table = readTable('Squad', 'Payments');
  const saved = toSavedMapping(
    table,
    assignColumn(assignColumn(table.suggestedMapping, 3, 'department'), 2, undefined),
  );

  it('replaces the suggestion for the same layout', () => {
    expect(restoreMapping(table, saved).mapping).toEqual({ name: [0], email: [1], department: [3] });
  });

  it('only fills gaps in another layout', () => {
    const otherTable = readRosterTable('Squad,Email,Job title\nPayments,a@example.com,Lead');

    expect(restoreMapping(otherTable, saved).mapping).toEqual({ department: [0], email: [1], jobTitle: [2] });
  });

  it('holds no title of an unused column', () => {
    expect(saved?.columns.map(({ title }) => title)).toEqual(['work email', 'name', 'squad']);
  });

  it('does not hide a column that was empty last time', () => {
    const earlierTable = readTable('Leaving date', '');
    const earlierMapping = toSavedMapping(earlierTable, earlierTable.suggestedMapping);

    const { mapping } = restoreMapping(readTable('Leaving date', '2020-01-31'), earlierMapping);

    expect(getColumns(mapping, 'leavingDate')).toEqual([3]);
  });
});
