import { defineCollection } from '@/domain/collections/collection-definition';

import { cycleParticipantsSchema, cycleSchema } from './cycle';
import { pooledTallySchema } from './pooled-tally';

export const CYCLE_COLLECTIONS = [
  defineCollection({
    name: 'cycles',
    schema: cycleSchema,
    memberIdFields: { scheduledById: 'single' },
    onMemberDeletion: 'keep',
    memberExport: 'custom',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'cycleParticipants',
    schema: cycleParticipantsSchema,
    memberIdFields: { participantIds: 'list', removedIds: 'list' },
    onMemberDeletion: 'custom',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'pooledTallies',
    schema: pooledTallySchema,
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
];
