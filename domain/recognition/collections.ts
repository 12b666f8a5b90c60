import * as z from 'zod/mini';

import { defineCollection } from '@/domain/collections/collection-definition';
import { timestampSchema } from '@/domain/validation/field-schemas';

import { recognitionSchema } from './recognition';

export const RECOGNITION_COLLECTIONS = [
  defineCollection({
    name: 'recognition',
    schema: recognitionSchema,
    memberIdFields: { fromId: 'single', recipientIds: 'list', applauderIds: 'list' },
    onMemberDeletion: 'keep',
    memberExport: { sections: { recognitionGiven: ['fromId'], recognitionReceived: ['recipientIds'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'applause',
    schema: z.object({
      orgId: z.string(),
      recognitionId: z.string(),
      memberId: z.string(),
      createdAt: timestampSchema,
    }),
    memberIdFields: { memberId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: { sections: { applause: ['memberId'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'deletedRecognition',
    schema: z.object({ orgId: z.string() }),
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
];
