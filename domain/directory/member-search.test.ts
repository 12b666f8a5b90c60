import { createUnknownMember } from './directory-member';
import { findFuzzyMatches, findPrefixMatches, sortMembersByName } from './member-search';
import { suggestColleagues } from './suggest-colleagues';

const createMember = (name, overrides = {}) => ({ ...createUnknownMember(name), name, ...overrides });
const getNames = (members) => members.map(({ name }) => name);

const members = [
  createMember('Ana Silva', { jobTitle: 'Designer', department: 'Marketing' }),
  createMember('Mark O’Neill-Søren'),
  createMember('Tomáš Novák', { email: 'tnovak@example.com' }),
];

it.each([
  ['tomas', 'Tomáš Novák'],
  ['  NOV tom ', 'Tomáš Novák'],
  ['tnovak@ex', 'Tomáš Novák'],
  ["o'neill", 'Mark O’Neill-Søren'],
  ['soren', 'Mark O’Neill-Søren'],
  ['design', 'Ana Silva'],
])('finds the prefix match for "%s"', (query, expected) => {
  expect(getNames(findPrefixMatches(members, query))).toEqual([expected]);
});

it.each([
  ['太郎', '田中太郎'],
  ['田中 太郎', '田中太郎'],
  ['田中太郎', '田中　太郎'],
  ['민준', '김민준'],
  ['ใจดี', 'สมชายใจดี'],
])('finds %s in the name %s', (query, name) => {
  expect(getNames(findPrefixMatches([...members, createMember(name)], query))).toEqual([name]);
});

it('does not match inside a word of a spaced name', () => {
  expect(findPrefixMatches(members, 'ilva')).toEqual([]);
});

it('ranks a name match above a department match', () => {
  expect(getNames(findPrefixMatches(members, 'mark'))).toEqual(['Mark O’Neill-Søren', 'Ana Silva']);
});

it.each(['Tomsa Novak', 'novack', 'thomas', 'nvoak'])('finds the misspelt name "%s"', async (query) => {
  expect(getNames(await findFuzzyMatches(members, query, new AbortController().signal))).toEqual([
    'Tomáš Novák',
  ]);
});

it('sorts accented names with their base letter', () => {
  const names = getNames(sortMembersByName(['Zoe', 'Émile', 'ben'].map((name) => createMember(name))));
  expect(names).toEqual(['ben', 'Émile', 'Zoe']);
});

it('suggests recent recipients, then the manager, reports and teammates', () => {
  const colleagues = [
    createMember('other'),
    createMember('teammate', { managerId: 'manager' }),
    createMember('report', { managerId: 'me' }),
    createMember('manager'),
    createMember('recent'),
  ];

  const suggestions = suggestColleagues(colleagues, { id: 'me', managerId: 'manager' }, [
    'recent',
    'departed',
  ]);

  expect(getNames(suggestions)).toEqual(['recent', 'manager', 'report', 'teammate', 'other']);
});
