import { defineCollection } from '@/domain/collections/collection-definition';

import { cycleParticipantsSchema, cycleSchema } from './cycle';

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
];
