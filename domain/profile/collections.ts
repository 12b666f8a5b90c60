import * as z from 'zod/mini';

import { defineCollection } from '@/domain/collections/collection-definition';
import { timestampSchema } from '@/domain/validation/field-schemas';

import { photoSchema } from './photo';

export const PROFILE_COLLECTIONS = [
  defineCollection({
    name: 'photos',
    schema: z.extend(photoSchema, { orgId: z.string(), memberId: z.string(), createdAt: timestampSchema }),
    memberIdFields: { memberId: 'single' },
    onMemberDeletion: { deleteBy: ['memberId'] },
    memberExport: { sections: { photos: ['memberId'] } },
    onOrganisationDeletion: 'delete',
  }),
];
