import { DEFAULT_CYCLE_SETTINGS } from './cycle-settings';
import { findNextStep } from './cycle-stage';

const cycle = {
  status: 'open',
  dueDate: '2027-03-20',
  nominationDueDate: '2027-03-05',
  settings: { ...DEFAULT_CYCLE_SETTINGS, nominationLimit: 5 },
};

it.each([
  ['people have yet to nominate', '2027-03-02', { not_started: 2 }, 1, 'nominate', 'remind'],
  ['nominations wait', '2027-03-02', { waiting: 1 }, 1, 'nominate', 'approve'],
  ['nominations wait past their due date', '2027-03-06', { waiting: 1 }, 1, 'review', 'approve'],
  ['someone never nominated', '2027-03-06', { not_started: 2 }, 1, 'review', 'remind'],
  ['reviews are overdue', '2027-03-21', {}, 1, 'close', 'close'],
  ['every review is in', '2027-03-10', {}, 4, 'close', 'close'],
])('names the next step when %s', (_, today, counts, submittedCount, stage, action) => {
  const progress = {
    overall: { submittedCount, totalCount: 4 },
    kinds: { self: { submittedCount, totalCount: 4 } },
    nominations: { not_started: 0, waiting: 0, approved: 0, ...counts },
  };

  expect(findNextStep(cycle, progress, today)).toMatchObject({ stage, action });
});

it('states no number of outstanding pooled reviews', () => {
  const progress = {
    overall: { submittedCount: 5, totalCount: 6 },
    kinds: { self: { submittedCount: 2, totalCount: 2 } },
    nominations: { not_started: 0, waiting: 0, approved: 2 },
  };
  const settings = { ...cycle.settings, peerReviews: 'pooled' };

  expect(findNextStep({ ...cycle, settings }, progress, '2027-03-10')).toMatchObject({
    title: 'Every named review is in',
    action: 'remind',
  });
});
