import { summarisePool } from './cycle-progress';

it('leaves a reviewer who declined and then became the manager out of the pool once', () => {
  const assignments = [
    ...['first', 'second', 'third'].map((reviewerId) => ({ reviewerId, withdrawal: null })),
    { reviewerId: 'manager', withdrawal: 'declined' as const },
  ];

  expect(summarisePool('peer', assignments, 'manager')).toEqual({
    kind: 'peer',
    askedIds: ['first', 'second', 'third'],
    isTooSmall: false,
  });
});
