import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { memberNameSchema } from '@/domain/members/member';

export const confirmMembershipContract = defineContract({
  name: 'confirmMembership',
  input: z.object({ name: memberNameSchema }),
  output: z.null(),
  retriesOnce: true,
});

export const declineMembershipContract = defineContract({
  name: 'declineMembership',
  input: z.object({}),
  output: z.null(),
});
