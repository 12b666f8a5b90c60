import { buildReportingTree, findTeamManagerId, listManagerChain, listReports } from './reporting-tree';

const tree = buildReportingTree([
  { id: 'assistant', managerId: 'director' },
  { id: 'director', managerId: null },
  { id: 'engineer', managerId: 'lead' },
  { id: 'lead', managerId: 'director' },
  { id: 'unassigned', managerId: 'deactivated' },
]);

const listIds = (members: readonly { id: string }[]) => members.map(({ id }) => id);

it('lists the reports who manage someone first', () => {
  expect(listIds(listReports(tree, 'director'))).toEqual(['lead', 'assistant']);
});

it('treats a member whose manager is not in the tree as a root', () => {
  expect(listIds(listReports(tree, null))).toEqual(['director', 'unassigned']);
});

it('lists a chain of managers from its root', () => {
  expect(listIds(listManagerChain(tree, 'engineer'))).toEqual(['director', 'lead', 'engineer']);
});

it('returns no chain for a member who is not in the tree', () => {
  expect(listManagerChain(tree, 'deactivated')).toEqual([]);
});

it.each([
  ['lead', 'lead'],
  ['engineer', 'lead'],
  ['unassigned', null],
])('finds the nearest team of %s under %s', (memberId, expectedId) => {
  expect(findTeamManagerId(tree, memberId)).toBe(expectedId);
});
