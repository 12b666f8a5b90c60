import { defineCollection } from '@/domain/collections/collection-definition';

import { feedbackSchema } from './feedback';
import { sendQuotaSchema } from './send-quota';

export const FEEDBACK_COLLECTIONS = [
  defineCollection({
    name: 'feedback',
    schema: feedbackSchema,
    memberIdFields: { fromId: 'single', toId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: { sections: { feedbackGiven: ['fromId'], feedbackReceived: ['toId'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'sendQuotas',
    schema: sendQuotaSchema,
    memberIdFields: { id: 'single' },
    onMemberDeletion: { deleteBy: ['id'] },
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
];
