import { describeNotification } from './describe-notification';

it('names the new manager', () => {
  expect(describeNotification('manager_changed', { actorName: 'Maya', cycleName: undefined })).toBe(
    'Maya is now your manager',
  );
});

it('says so when the manager was removed', () => {
  expect(describeNotification('manager_changed', { actorName: undefined, cycleName: undefined })).toBe(
    'You no longer have a manager assigned',
  );
});

it('names the cycle of released results', () => {
  expect(describeNotification('results_released', { actorName: undefined, cycleName: 'Spring' })).toBe(
    'Your results for Spring are ready',
  );
});

it('omits the cycle until its name is known', () => {
  expect(describeNotification('results_released', { actorName: undefined, cycleName: undefined })).toBe(
    'Your results are ready',
  );
});
