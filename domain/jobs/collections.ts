import * as z from 'zod/mini';

import { defineCollection } from '@/domain/collections/collection-definition';

import { jobDocumentSchema } from './job';

export const JOB_COLLECTIONS = [
  defineCollection({
    name: 'jobs',
    schema: jobDocumentSchema,
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
  // The checkpoint of each Firestore migration, by version.
  defineCollection({
    name: 'migrations',
    schema: z.object({ cursor: z.nullable(z.string()), isComplete: z.boolean() }),
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'keep',
  }),
];
