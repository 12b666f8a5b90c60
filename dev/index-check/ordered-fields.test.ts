import { findOrderedFieldPaths } from './ordered-fields';

describe('findOrderedFieldPaths', () => {
  it.each([
    `orderBy('dueDate')`,
    `.where('dueDate', '>=', today)`,
    `where(\n  'dueDate',\n  '!=', null)`,
    `AggregateField.sum('dueDate')`,
  ])('finds the field in %j', (source) => {
    expect(findOrderedFieldPaths(source)).toEqual(['dueDate']);
  });

  it('ignores equality filters', () => {
    expect(findOrderedFieldPaths(`where('orgId', '==', orgId), where('status', 'in', statuses)`)).toEqual([]);
  });
});
