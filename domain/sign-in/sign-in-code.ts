import * as z from 'zod/mini';

/** Crockford's base32, which omits I, L, O and U. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 8;
export const CODE_GROUP_LENGTH = 4;
export const MAX_CODE_ATTEMPT_COUNT = 5;

/** The lifetime of a code, a single sign-on request and a `signInToken`. */
export const SIGN_IN_LIFETIME_MINUTES = 15;
export const SIGN_IN_LIFETIME_MS = SIGN_IN_LIFETIME_MINUTES * 60_000;

/** Ignores case, spaces and dashes, and reads I and L as 1 and O as 0. */
export function normaliseCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
}

export function formatCode(code: string): string {
  return `${code.slice(0, CODE_GROUP_LENGTH)}-${code.slice(CODE_GROUP_LENGTH)}`;
}

/** Returns the code field's next value. A whole code pasted after typed characters replaces them. */
export function applyCodeEdit(currentCode: string, editedText: string): string {
  const characters = normaliseCode(editedText);
  const isPasted = characters.length >= currentCode.length + CODE_LENGTH;
  return isPasted ? characters.slice(-CODE_LENGTH) : characters.slice(0, CODE_LENGTH);
}

export const signInCodeSchema = z
  .string()
  .check(
    z.overwrite(normaliseCode),
    z.length(CODE_LENGTH, `Enter all ${CODE_LENGTH} characters of the code.`),
    z.regex(new RegExp(`^[${CODE_ALPHABET}]*$`), 'A code has only digits and letters, and never a U.'),
  );
