import { insertNoBreakSpaces } from './line-breaks';

it.each([
  ['Due Fri 15 Jan', 'Due Fri\u00a015\u00a0Jan'],
  ['43 min ago', '43\u00a0min\u00a0ago'],
  ['4 January 2026', '4\u00a0January 2026'],
  ['1 Jan – 7 Jan 2027', '1\u00a0Jan – 7\u00a0Jan\u00a02027'],
  ['15 reviews in January', '15 reviews in January'],
])('formats %j as %j', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});
