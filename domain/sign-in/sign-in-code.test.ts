import { applyCodeEdit, signInCodeSchema } from './sign-in-code';

it.each(['AB01CD23', 'ab01-cd23', ' AB01 – CD23\n', 'abolcd23', 'ABOICD23'])(
  'reads %j as AB01CD23',
  (text) => {
    expect(signInCodeSchema.parse(text)).toBe('AB01CD23');
  },
);

it.each([
  ['AB01', 'Enter all 8 characters of the code.'],
  ['AB01CD2U', 'A code has only digits and letters, and never a U.'],
])('names the fault in %s', (text, message) => {
  expect(signInCodeSchema.safeParse(text).error?.issues[0]?.message).toBe(message);
});

it('ignores a character typed after a complete code', () => {
  expect(applyCodeEdit('AB01CD23', 'AB01CD23X')).toBe('AB01CD23');
});

it('replaces typed characters with a pasted code', () => {
  expect(applyCodeEdit('XY', 'XYAB01-CD23')).toBe('AB01CD23');
});
