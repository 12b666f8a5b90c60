import * as z from 'zod/mini';

import { timestampSchema } from '@/domain/validation/field-schemas';

export const organisationSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  valueTags: z.array(z.string()),
  createdAt: timestampSchema,
});

export type Organisation = z.infer<typeof organisationSchema>;
