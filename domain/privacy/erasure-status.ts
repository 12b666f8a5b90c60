import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { idSchema } from '@/domain/validation/field-schemas';

/** Reports whether a device must erase a signed-out member's drafts. */
export const getErasureStatusContract = defineContract({
  name: 'getErasureStatus',
  service: 'signIn',
  input: z.object({ memberId: idSchema }),
  output: z.object({ isErased: z.boolean() }),
});
