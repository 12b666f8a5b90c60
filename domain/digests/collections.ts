import { defineCollection } from '@/domain/collections/collection-definition';

import { digestRecordSchema } from './digest';

export const DIGEST_COLLECTIONS = [
  defineCollection({
    name: 'digestRecords',
    schema: digestRecordSchema,
    memberIdFields: { id: 'single' },
    onMemberDeletion: { deleteBy: ['id'] },
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
];
