import { deriveNameFromAddress } from './derive-name';
import { describeDelivery } from './invitations';

const NO_DELIVERY = { queuedCount: 0, alreadySentCount: 0, overLimitCount: 0, dailyLimit: 1000 };

it.each([
  ['ines.moreau@example.com', 'Ines Moreau'],
  ['ines_moreau+hr@example.com', 'Ines Moreau'],
  ['_@example.com', '_@example.com'],
])('derives a name from %s', (email, expectedName) => {
  expect(deriveNameFromAddress(email)).toBe(expectedName);
});

it('names the daily limit when invitations exceed it', () => {
  expect(describeDelivery({ ...NO_DELIVERY, queuedCount: 3, overLimitCount: 2 })).toBe(
    '2 invitations not sent. You can send 1,000 invitations a day, so try again tomorrow.',
  );
});

it('does not call a queued invitation sent', () => {
  expect(describeDelivery({ ...NO_DELIVERY, queuedCount: 1 })).toBe('Invitation on its way');
});
