import { getNotificationRoute } from './notification-route';

it.each([
  ['feedback_received', '/feedback/target'],
  ['feedback_replied', '/feedback/target'],
  ['feedback_requested', '/feedback?tab=requests'],
  ['recognition_received', '/recognition/target'],
  ['meeting_scheduled', '/notes/target'],
  ['meeting_moved', '/notes/target'],
  ['review_assigned', '/reviews'],
  ['review_reminder', '/reviews'],
  ['results_released', '/reviews/results/target'],
  ['manager_changed', '/people/target'],
  ['deletion_requested', '/deletion-requests'],
] as const)('routes %s to %s', (kind, expectedHref) => {
  expect(getNotificationRoute({ kind, targetId: 'target', recipientId: 'me' }).href).toBe(expectedHref);
});

it('opens the member’s own page when their manager was removed', () => {
  expect(getNotificationRoute({ kind: 'manager_changed', targetId: null, recipientId: 'me' }).href).toBe(
    '/people/me',
  );
});
