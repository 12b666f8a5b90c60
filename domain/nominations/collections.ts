import { defineCollection } from '@/domain/collections/collection-definition';

import { nominationSchema } from './nomination';

export const NOMINATION_COLLECTIONS = [
  defineCollection({
    name: 'nominations',
    schema: nominationSchema,
    memberIdFields: { subjectId: 'single', approverId: 'single', nomineeIds: 'list', approvedById: 'single' },
    onMemberDeletion: 'custom',
    memberExport: { sections: { nominations: ['subjectId'] } },
    onOrganisationDeletion: 'delete',
  }),
];
