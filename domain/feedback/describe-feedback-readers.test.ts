import { describeFeedbackReaders } from './describe-feedback-readers';

const people = {
  sender: { id: 'chloe', name: 'Chloe Dubois' },
  recipient: { id: 'ravi', name: 'Ravi Patel' },
  manager: { id: 'maya', name: 'Maya Lindqvist' },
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
