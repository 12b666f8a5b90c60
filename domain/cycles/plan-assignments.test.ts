import { planAssignments, planPeerAssignments, type ReportingLine } from './plan-assignments';

const membersById = new Map<string, ReportingLine>([
  ['chief', { status: 'active', managerId: null }],
  ['invited', { status: 'invited', managerId: 'chief' }],
  ['deactivated', { status: 'deactivated', managerId: 'chief' }],
  ['stranded', { status: 'active', managerId: 'deactivated' }],
]);

it('plans a self and a manager assignment for an invited participant', () => {
  expect(planAssignments(['invited'], membersById).assignments).toEqual([
    { subjectId: 'invited', reviewerId: 'invited', kind: 'self' },
    { subjectId: 'invited', reviewerId: 'chief', kind: 'manager' },
  ]);
});

it('drops repeated, unknown and deactivated participants', () => {
  expect(planAssignments(['chief', 'chief', 'unknown', 'deactivated'], membersById).participantIds).toEqual([
    'chief',
  ]);
});

it('names participants with a deactivated manager before those with none', () => {
  expect(planAssignments(['chief', 'stranded'], membersById).unmanagedParticipants).toEqual([
    { id: 'stranded', isManagerDeactivated: true },
    { id: 'chief', isManagerDeactivated: false },
  ]);
});

it('pairs a team without making anyone their own peer', () => {
  const pairs = planPeerAssignments(['a', 'b', 'c'], ['a', 'b', 'c', 'a']);

  expect(pairs.map(({ subjectId, reviewerId }) => subjectId + reviewerId)).toEqual([
    'ab',
    'ac',
    'ba',
    'bc',
    'ca',
    'cb',
  ]);
});
