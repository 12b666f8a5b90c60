import { insertAddressBreaks, insertNoBreakSpaces } from './line-breaks';

it.each([
  ['Due Fri 15 Jan', 'Due\u00a0Fri\u00a015\u00a0Jan'],
  ['43 min ago', '43\u00a0min\u00a0ago'],
  ['4 January 2026', '4\u00a0January 2026'],
  ['1 Jan – 7 Jan 2027', '1\u00a0Jan – 7\u00a0Jan\u00a02027'],
  ['Manager · Design', 'Manager\u00a0· Design'],
  ['15 reviews in January', '15 reviews in January'],
])('formats %j as %j', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});

it('allows a break before the "@" of an address', () => {
  expect(insertAddressBreaks('ada@example.com')).toBe('ada\u200b@example.com');
});
