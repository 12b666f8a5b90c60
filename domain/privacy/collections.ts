import * as z from 'zod/mini';

import { defineCollection } from '@/domain/collections/collection-definition';
import { timestampSchema } from '@/domain/validation/field-schemas';

import { deletionRequestSchema } from './deletion-request';

export const PRIVACY_COLLECTIONS = [
  defineCollection({
    name: 'deletionRequests',
    schema: deletionRequestSchema,
    memberIdFields: { memberId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: { sections: { deletionRequests: ['memberId'] } },
    onOrganisationDeletion: 'delete',
  }),
  // The id is a keyed hash of the address.
  defineCollection({
    name: 'deletedAddresses',
    schema: z.object({
      /** The organisations that deleted a member with this address. Absent before version 0.3.0. */
      orgIds: z.optional(z.array(z.string())),
      deletedAt: timestampSchema,
    }),
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'custom',
  }),
];
