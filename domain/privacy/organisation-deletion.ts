import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';

/** For an admin who is the organisation's only member. Invited and deactivated people count as members. */
export const deleteOrganisationContract = defineContract({
  name: 'deleteOrganisation',
  input: z.null(),
  output: z.null(),
});
