import { defineCollection } from '@/domain/collections/collection-definition';

import { checkInSchema } from './check-in';
import { goalSchema } from './goal';

export const GOAL_COLLECTIONS = [
  defineCollection({
    name: 'goals',
    schema: goalSchema,
    memberIdFields: { ownerId: 'single' },
    onMemberDeletion: { deleteBy: ['ownerId'] },
    memberExport: { sections: { goals: ['ownerId'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'goalCheckIns',
    schema: checkInSchema,
    memberIdFields: { ownerId: 'single' },
    onMemberDeletion: { deleteBy: ['ownerId'] },
    memberExport: { sections: { goalCheckIns: ['ownerId'] } },
    onOrganisationDeletion: 'delete',
  }),
];
