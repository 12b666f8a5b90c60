import * as z from 'zod/mini';

import { defineCollection } from '@/domain/collections/collection-definition';

import { memberSchema } from './member';

export const MEMBER_COLLECTIONS = [
  defineCollection({
    name: 'members',
    schema: memberSchema,
    memberIdFields: {
      id: 'single',
      managerId: 'single',
      pendingManagerId: 'single',
      formerManagerIds: 'list',
      invitedById: 'single',
    },
    onMemberDeletion: 'custom',
    memberExport: { sections: { profile: ['id'] } },
    onOrganisationDeletion: 'custom',
  }),
  defineCollection({
    name: 'invitationQuotas',
    schema: z.object({ orgId: z.string(), usedCount: z.int() }),
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
];
