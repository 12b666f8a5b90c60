import { defineCollection } from '@/domain/collections/collection-definition';

import { feedbackRequestSchema } from './feedback-request';

export const FEEDBACK_REQUEST_COLLECTIONS = [
  defineCollection({
    name: 'feedbackRequests',
    schema: feedbackRequestSchema,
    memberIdFields: { requesterId: 'single', responderId: 'single' },
    onMemberDeletion: 'custom',
    memberExport: { sections: { feedbackRequests: ['requesterId', 'responderId'] } },
    onOrganisationDeletion: 'delete',
  }),
];
