import { describeFeedbackReaders } from './describe-feedback-readers';

const people = {
  sender: { id: 'chloe', name: 'Chloe Dubois', status: 'active' },
  recipient: { id: 'ravi', name: 'Ravi Patel', status: 'active' },
  manager: { id: 'maya', name: 'Maya Lindqvist', status: 'active' },
};

it.each([
  ['chloe', 'recipient', 'Only you and Ravi can read this.'],
  ['ravi', 'recipient', 'Only you and Chloe can read this.'],
  ['chloe', 'recipient_manager', 'Only you, Ravi and their manager (now Maya) can read this.'],
  ['ravi', 'recipient_manager', 'Only you, Chloe and your manager (now Maya) can read this.'],
  ['maya', 'recipient_manager', 'Only Chloe, Ravi and their manager (now you) can read this.'],
])('describes to %s the readers of %s feedback', (viewerId, visibility, expected) => {
  expect(describeFeedbackReaders({ ...people, viewerId, visibility })).toBe(expected);
});

it.each([
  [
    'no manager',
    { manager: undefined },
    'Only you and Ravi can read this. Ravi has no manager now; a future one could read it too.',
  ],
  [
    'a deactivated manager',
    { manager: { ...people.manager, status: 'deactivated' } },
    'Only you and Ravi can read this. Ravi has no manager now; a future one could read it too.',
  ],
  [
    'a deactivated recipient',
    { recipient: { ...people.recipient, status: 'deactivated' } },
    'Only you and the recipient’s manager (now Maya) can read this. The recipient is no longer active.',
  ],
  [
    'no recipient yet',
    { recipient: undefined, manager: undefined },
    'Only you, the recipient and their manager can read this.',
  ],
])('describes shared feedback with %s', (_description, overrides, expected) => {
  expect(
    describeFeedbackReaders({ ...people, viewerId: 'chloe', visibility: 'recipient_manager', ...overrides }),
  ).toBe(expected);
});
