import * as z from 'zod/mini';

import { defineCollection } from '@/domain/collections/collection-definition';
import { timestampSchema } from '@/domain/validation/field-schemas';

import { queuedMailSchema } from './queued-mail';

export const MAIL_COLLECTIONS = [
  defineCollection({
    name: 'mailQueue',
    schema: queuedMailSchema,
    memberIdFields: { recipientId: 'single' },
    onMemberDeletion: { deleteBy: ['recipientId'] },
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'mailCounts',
    schema: z.object({ sentCount: z.int(), expiresAt: timestampSchema }),
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'keep',
  }),
];
