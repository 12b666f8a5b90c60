import { normaliseText } from '@/domain/text/normalise-text';
import { createTextSchema } from '@/domain/validation/field-schemas';

export const MAX_VALUE_TAG_COUNT = 20;
export const MAX_VALUE_TAG_LENGTH = 30;

export const DEFAULT_VALUE_TAGS = ['Teamwork', 'Ownership', 'Customer focus', 'Curiosity', 'Kindness'];

export const valueTagSchema = createTextSchema({
  label: 'A value',
  maxLength: MAX_VALUE_TAG_LENGTH,
  requiredMessage: 'Enter a value.',
});

/** Compares without regard to case, accents or spacing. */
export function hasValueTag(valueTags: readonly string[], valueTag: string): boolean {
  return valueTags.map(normaliseText).includes(normaliseText(valueTag));
}
