import * as z from 'zod/mini';

import { idSchema } from '@/domain/validation/field-schemas';

export const MAX_RECIPIENT_COUNT = 10;

export const recipientIdsSchema = z.array(idSchema).check(
  z.minLength(1, 'Choose at least one person.'),
  z.maxLength(MAX_RECIPIENT_COUNT, `You can choose up to ${MAX_RECIPIENT_COUNT} people at once.`),
  z.refine((ids) => new Set(ids).size === ids.length, 'Choose each person once.'),
);
