import * as z from 'zod/mini';

import { defineCollection } from '@/domain/collections/collection-definition';

import { savedMappingSchema } from './saved-mapping';

export const ROSTER_COLLECTIONS = [
  defineCollection({
    name: 'importMappings',
    schema: z.extend(savedMappingSchema, { orgId: z.string() }),
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
];
