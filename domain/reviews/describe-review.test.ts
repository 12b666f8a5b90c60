import { DEFAULT_CYCLE_SETTINGS } from '@/domain/cycles/cycle-settings';

import { describeCycleVisibility, describeReviewReaders } from './describe-review';

const SUBJECT = { name: 'Ravi Shah', status: 'active', managerId: 'm' } as const;

it('names the readers of a named review', () => {
  expect(describeReviewReaders('peer', SUBJECT, DEFAULT_CYCLE_SETTINGS)).toBe(
    'Once you submit, admins and whoever manages Ravi can read this. Ravi sees it, with your name, when the cycle closes.',
  );
});

it('does not promise a release at the close when managers share', () => {
  const settings = { ...DEFAULT_CYCLE_SETTINGS, release: 'by_manager' } as const;

  expect(describeReviewReaders('peer', SUBJECT, settings)).toContain('when the results are shared');
});

it('does not promise that a deactivated subject reads the review', () => {
  const subject = { ...SUBJECT, status: 'deactivated' } as const;

  expect(describeReviewReaders('peer', subject, DEFAULT_CYCLE_SETTINGS)).toContain('only if they return');
});

it('says that a pooled review is read without names', () => {
  expect(describeReviewReaders('upward', SUBJECT, DEFAULT_CYCLE_SETTINGS)).toContain('without names');
});

it('mentions no pool for the default settings', () => {
  expect(describeCycleVisibility(DEFAULT_CYCLE_SETTINGS)).toEqual([
    'Self, manager and peer reviews carry their author’s name. Once one is submitted, admins and the person’s manager can read it.',
    'Each person reads their results when the cycle closes.',
  ]);
});
