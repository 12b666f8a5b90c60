import { INVALID_NAMES, VALID_NAMES } from '@/tests/support/member-names';

import { deriveNameFromAddress } from './derive-name';
import { memberNameSchema, optionalMemberNameSchema } from './member';

it.each(VALID_NAMES)('accepts the name %s', (name) => {
  expect(memberNameSchema.parse(name)).toBe(name);
});

it.each(INVALID_NAMES)('refuses a name that %s', (_, name) => {
  expect(memberNameSchema.safeParse(name).success).toBe(false);
});

it('accepts a blank optional name', () => {
  expect(optionalMemberNameSchema.parse(' ')).toBe('');
});

it('does not derive "Former member" from an address', () => {
  expect(deriveNameFromAddress('former.member@example.com')).toBe('former.member@example.com');
});
