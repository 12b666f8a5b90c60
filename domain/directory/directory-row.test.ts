import { createUnknownMember } from './directory-member';
import { directoryRowSchema, fromDirectoryRow, toDirectoryRow } from './directory-row';

it('restores every field of a member', () => {
  const member = { ...createUnknownMember('a'), startDate: '2024-03-01', pendingManagerId: 'b' };

  expect(fromDirectoryRow(directoryRowSchema.parse(toDirectoryRow(member)))).toEqual(member);
});

it('reads a row that was stored without a start date or a pending manager', () => {
  const row = ['a', 'Colleague', null, null, null, null, 'employee', null, 'deactivated', false];

  expect(fromDirectoryRow(directoryRowSchema.parse(row))).toEqual(createUnknownMember('a'));
});
