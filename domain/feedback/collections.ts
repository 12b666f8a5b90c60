import { defineCollection } from '@/domain/collections/collection-definition';

import { feedbackSchema } from './feedback';

export const FEEDBACK_COLLECTIONS = [
  defineCollection({
    name: 'feedback',
    schema: feedbackSchema,
    memberIdFields: { fromId: 'single', toId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: { sections: { feedbackGiven: ['fromId'], feedbackReceived: ['toId'] } },
    onOrganisationDeletion: 'delete',
  }),
];
