import * as z from 'zod/mini';

import { formatInteger } from '@/domain/text/format-count';
import { toWellFormed } from '@/domain/text/to-well-formed';

/** A Firestore document id. The pattern excludes "/", which would address another document. */
export const idSchema = z.string().check(z.regex(/^[\w-]{1,200}$/));

/** Epoch milliseconds. Firestore timestamps are converted to this form when a document is read. */
export const timestampSchema = z.number();

/** A calendar date, `YYYY-MM-DD`, in the organisation's time zone. */
export const calendarDateSchema = z.iso.date('Choose a valid date.');

interface TextSchemaOptions {
  /** The subject of the length message, such as "Feedback". */
  label: string;
  maxLength: number;
  /** The message for blank text. Without it, blank text is valid. */
  requiredMessage?: string;
}

/** Trimmed user text. Length is counted in UTF-16 code units, as `size()` counts it in firestore.rules. */
export function createTextSchema({
  label,
  maxLength,
  requiredMessage,
}: TextSchemaOptions): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite(toWellFormed),
    z.trim(),
    z.minLength(requiredMessage ? 1 : 0, requiredMessage),
    z.refine(
      (text) => text.length <= maxLength,
      `${label} can be up to ${formatInteger(maxLength)} characters.`,
    ),
  );
}
