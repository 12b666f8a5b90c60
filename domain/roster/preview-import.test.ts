import { createUnknownMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { MAX_MEMBER_COUNT } from '@/domain/members/member';
import { parseRoster } from '@/tests/support/roster-fixtures';

import { previewImport } from './preview-import';

function createMember(id: string, fields: Partial<DirectoryMember> = {}): DirectoryMember {
  return { ...createUnknownMember(id), name: id, email: `${id}@example.com`, status: 'active', ...fields };
}

function previewRows(lines: string[], members: DirectoryMember[] = []) {
  return previewImport(parseRoster(['Email,Title,Manager', ...lines].join('\n'), { members }), members);
}

it('orders the pending rows managers first', () => {
  const { pendingRows } = previewRows([
    'a@example.com,,b@example.com',
    'b@example.com,,c@example.com',
    'c@example.com,,',
  ]);

  expect(pendingRows.map(({ row }) => row.name)).toEqual(['C', 'B', 'A']);
});

it('lists the fields of an existing member that change', () => {
  const { changed } = previewRows(['a@example.com,Lead,'], [createMember('a', { jobTitle: 'Analyst' })]);

  expect(changed.map(({ changes }) => changes)).toEqual([{ jobTitle: 'Lead' }]);
});

it('keeps existing values where a cell is blank', () => {
  const members = [createMember('a', { jobTitle: 'Lead', managerId: 'b' }), createMember('b')];

  expect(previewRows(['a@example.com,,'], members).pendingRows).toEqual([]);
});

it('skips a deactivated member', () => {
  const preview = previewRows(['a@example.com,Lead,'], [createMember('a', { status: 'deactivated' })]);

  expect(preview).toMatchObject({ pendingRows: [], skipped: [{ code: 'deactivated_member' }] });
});

it('reports a loop that passes through an existing reporting line', () => {
  const members = [createMember('a'), createMember('b', { managerId: 'a' })];

  const { problems } = previewRows(['a@example.com,,b@example.com'], members);

  expect(problems).toMatchObject([{ rowNumber: 2, code: 'reporting_loop' }]);
});

it.each([
  [MAX_MEMBER_COUNT - 1, false],
  [MAX_MEMBER_COUNT, true],
])('with %i members, one more exceeds the limit: %s', (memberCount, expected) => {
  const members = Array.from({ length: memberCount }, (_, index) => createMember(`m${index}`));

  expect(previewRows(['new@example.com,,'], members).exceedsMemberLimit).toBe(expected);
});
