import * as z from 'zod/mini';

import { defineCollection } from '@/domain/collections/collection-definition';
import { timestampSchema } from '@/domain/validation/field-schemas';

import { revisionSchema } from './revision';

export const ANALYTICS_COLLECTIONS = [
  defineCollection({
    name: 'memberActivity',
    schema: z.object({
      id: z.string(),
      orgId: z.string(),
      lastActiveAt: z.optional(timestampSchema),
      /** Replaces `lastActiveAt` while the member is deactivated. */
      suspendedLastActiveAt: z.optional(timestampSchema),
    }),
    memberIdFields: { id: 'single' },
    onMemberDeletion: { deleteBy: ['id'] },
    memberExport: { sections: { activity: ['id'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'analyticsRevisions',
    schema: revisionSchema,
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'custom',
  }),
];
