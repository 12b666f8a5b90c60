import { createUnknownMember } from '@/domain/directory/directory-member';

import { listManagerChanges } from './manager-changes';

function listChangesAs(viewer, { memberStatus = 'active', managerStatus = 'active' } = {}) {
  const members = [
    { ...createUnknownMember('ravi'), status: memberStatus, pendingManagerId: 'ada' },
    { ...createUnknownMember('ada'), status: managerStatus },
  ];
  return listManagerChanges(new Map(members.map((member) => [member.id, member])), viewer);
}

it.each([
  ['the member', { id: 'ravi', role: 'employee' }],
  ['the admin who asked', { id: 'ada', role: 'admin' }],
  ['another admin', { id: 'ben', role: 'admin' }],
])('lists a change for %s', (_, viewer) => {
  expect(listChangesAs(viewer)).toMatchObject([{ member: { id: 'ravi' }, manager: { id: 'ada' } }]);
});

it('hides a change from a colleague', () => {
  expect(listChangesAs({ id: 'maya', role: 'manager' })).toEqual([]);
});

it.each(['memberStatus', 'managerStatus'])('hides a change when %s is deactivated', (field) => {
  expect(listChangesAs({ id: 'ben', role: 'admin' }, { [field]: 'deactivated' })).toEqual([]);
});
