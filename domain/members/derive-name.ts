import { MAX_MEMBER_NAME_LENGTH, memberNameSchema } from './member';

/** Returns "Ines Moreau" for "ines.moreau+hr@example.com". The member confirms it at first sign-in. */
export function deriveNameFromAddress(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[^._-]+/g) ?? [];
  const name = words
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ')
    .slice(0, MAX_MEMBER_NAME_LENGTH);
  return memberNameSchema.safeParse(name).success ? name : email.slice(0, MAX_MEMBER_NAME_LENGTH);
}
