import { createUnknownMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { MAX_MEMBER_COUNT } from '@/domain/members/member';
import { parseRoster } from '@/tests/support/roster-fixtures';

import { previewImport } from './preview-import';

function createMember(id: string, fields: Partial<DirectoryMember> = {}): DirectoryMember {
  return { ...createUnknownMember(id), name: id, email: `${id}@example.com`, status: 'active', ...fields };
}

function previewRows(lines: string[], members: DirectoryMember[] = []) {
  return previewImport(
    parseRoster(['Email,Title,Manager', ...lines].join('\n'), { members }),
    members,
    'admin',
  );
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

it('counts a new start date as a change', () => {
  const members = [createMember('a')];

  const { changed } = previewImport(
    parseRoster('Email,Hired\na@example.com,2024-05-06', { members }),
    members,
    'admin',
  );

  expect(changed.map(({ changes }) => changes)).toEqual([{ startDate: '2024-05-06' }]);
});

it('marks a move to the acting admin as waiting for confirmation', () => {
  const members = [createMember('a', { managerId: 'b' }), createMember('b'), createMember('admin')];

  const { changed } = previewRows(['a@example.com,,admin@example.com'], members);

  expect(changed).toMatchObject([{ isManagerPending: true, newManagerName: null }]);
});

describe('leavers', () => {
  const MEMBERS = [
    createMember('chief'),
    createMember('head', { managerId: 'chief' }),
    createMember('lead', { managerId: 'head' }),
    createMember('agent', { managerId: 'lead' }),
    createMember('admin'),
  ];

  function previewStatuses(...lines: string[]) {
    const text = ['Email,Status,Manager', ...lines].join('\n');
    return previewImport(parseRoster(text, { members: MEMBERS }), MEMBERS, 'admin');
  }

  it('lists a member who has left as a leaver, and not as skipped', () => {
    expect(previewStatuses('lead@example.com,Resigned,')).toMatchObject({
      leavers: [{ member: { id: 'lead' }, reportIds: ['agent'], reason: 'Status is “Resigned”.' }],
      skipped: [],
    });
  });

  it('lists no member who is absent from the file', () => {
    expect(previewStatuses('chief@example.com,Active,').leavers).toEqual([]);
  });

  it('suggests the nearest manager who stays, and orders reports before their managers', () => {
    const { leavers } = previewStatuses('head@example.com,Left,', 'lead@example.com,Left,');

    expect(leavers.map(({ member, successorId }) => [member.id, successorId])).toEqual([
      ['lead', 'chief'],
      ['head', 'chief'],
    ]);
  });

  it('leaves out a report whom the file moves', () => {
    const { leavers } = previewStatuses(
      'lead@example.com,Left,',
      'agent@example.com,Active,chief@example.com',
    );

    expect(leavers[0]?.reportIds).toEqual([]);
  });

  it('does not list a rehired member', () => {
    expect(previewStatuses('lead@example.com,Left,', 'lead@example.com,Active,').leavers).toEqual([]);
  });

  it('does not list the acting admin', () => {
    expect(previewStatuses('admin@example.com,Left,').leavers).toEqual([]);
  });
});
