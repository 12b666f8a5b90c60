import { suggestPeers } from './suggest-peers';

const subject = { id: 'subject', managerId: 'lead' };
const candidates = [
  { id: 'teammate', managerId: 'lead' },
  { id: 'sender', managerId: null },
  { id: 'recipient', managerId: 'lead' },
  { id: 'unrelated', managerId: null },
];
const listSuggestions = (recognition) =>
  suggestPeers(subject, candidates, recognition).map(({ member, reason }) => [member.id, reason]);

it('suggests recognised colleagues, newest first, and then teammates', () => {
  expect(
    listSuggestions([
      { fromId: 'sender', recipientIds: ['subject'], createdAt: 1 },
      { fromId: 'subject', recipientIds: ['recipient'], createdAt: 2 },
    ]),
  ).toEqual([
    ['recipient', 'You recognised them'],
    ['sender', 'Recognised you'],
    ['teammate', 'On your team'],
  ]);
});

it('leaves out a sender who is not a candidate', () => {
  const suggestions = listSuggestions([{ fromId: 'lead', recipientIds: ['subject'], createdAt: 1 }]);

  expect(suggestions.map(([id]) => id)).toEqual(['teammate', 'recipient']);
});
