import { countReach, describeReach, type Recipient } from './reach';

function createRecipient({ member = {}, preferences = {}, hasPushToken = false }) {
  return {
    member: { status: 'active', invitationSentAt: null, ...member },
    preferences: { mutedCategories: [], isDigestEnabled: true, ...preferences },
    hasPushToken,
  } as unknown as Recipient;
}

it.each([
  ['a push token', { hasPushToken: true }, 'push'],
  ['no push token', {}, 'email'],
  ['a sent invitation', { member: { status: 'invited', invitationSentAt: 1 } }, 'email'],
  ['an unsent invitation', { member: { status: 'invited' } }, 'inbox'],
  ['the digest turned off', { preferences: { isDigestEnabled: false } }, 'inbox'],
  ['the category muted', { hasPushToken: true, preferences: { mutedCategories: ['reviews'] } }, 'inbox'],
])('counts a member with %s', (_description, overrides, channel) => {
  expect(countReach([createRecipient(overrides)], 'reviews')).toMatchObject({ [channel]: 1 });
});

it('names only the channels that reach someone', () => {
  expect(describeReach({ push: 8, email: 3, inbox: 0 })).toBe(
    'Reminder for 11 people: 8 by phone alert, 3 by the morning e-mail.',
  );
});
