import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { idSchema } from '@/domain/validation/field-schemas';

/** Lets a device that keeps a signed-out member's drafts learn that it must erase them. */
export const getErasureStatusContract = defineContract({
  name: 'getErasureStatus',
  service: 'signIn',
  input: z.object({ memberId: idSchema }),
  output: z.object({ isErased: z.boolean() }),
});
