import { formatInteger } from './format-count';

it.each([0, 999, 1000, -1200, 10_000, 1_234_567])('formats %d as toLocaleString does', (value) => {
  expect(formatInteger(value)).toBe(value.toLocaleString('en-GB'));
});
