import * as z from 'zod/mini';

import { defineCollection } from '@/domain/collections/collection-definition';
import { timestampSchema } from '@/domain/validation/field-schemas';

import { memberEventsSchema } from './member-events';
import { organisationSummarySchema } from './organisation-summary';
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
  defineCollection({
    // Holds only the ids and times of feedback and recognition, which are themselves kept and exported.
    name: 'memberEvents',
    schema: memberEventsSchema,
    memberIdFields: { memberId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'analyticsSummaries',
    schema: organisationSummarySchema,
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
];
