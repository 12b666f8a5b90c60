import { defineCollection } from '@/domain/collections/collection-definition';

import { assignmentSchema, reviewAnswersSchema } from './assignment';

export const REVIEW_COLLECTIONS = [
  defineCollection({
    name: 'assignments',
    schema: assignmentSchema,
    memberIdFields: { reviewerId: 'single', subjectId: 'single' },
    onMemberDeletion: 'custom',
    memberExport: { sections: { reviewAssignments: ['reviewerId', 'subjectId'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'reviewAnswers',
    schema: reviewAnswersSchema,
    memberIdFields: { reviewerId: 'single', subjectId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: 'custom',
    onOrganisationDeletion: 'delete',
  }),
];
