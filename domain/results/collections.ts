import { overallRatingSchema } from '@/domain/calibration/overall-rating';
import { defineCollection } from '@/domain/collections/collection-definition';
import { memberCyclesSchema } from '@/domain/cycles/member-cycles';
import { reviewAnswersSchema } from '@/domain/reviews/assignment';
import { pooledAssignmentSchema } from '@/domain/reviews/pooled-assignment';
import { pendingReleaseSchema, releaseSchema } from '@/domain/sharing/release';

import { reviewPoolSchema } from './review-pool';

export const RESULT_COLLECTIONS = [
  defineCollection({
    name: 'memberCycles',
    schema: memberCyclesSchema,
    memberIdFields: { id: 'single' },
    onMemberDeletion: { deleteBy: ['id'] },
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'pooledAssignments',
    schema: pooledAssignmentSchema,
    memberIdFields: { reviewerId: 'single', subjectId: 'single', chosenById: 'single' },
    // Deleting the unsubmitted ones would show, in the completion rate, which were submitted.
    onMemberDeletion: 'keep',
    memberExport: { sections: { pooledAssignments: ['reviewerId'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'pooledAnswers',
    schema: reviewAnswersSchema,
    memberIdFields: { reviewerId: 'single', subjectId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: { sections: { pooledReviewsWritten: ['reviewerId'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'reviewPools',
    schema: reviewPoolSchema,
    memberIdFields: { subjectId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: 'custom',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'overallRatings',
    schema: overallRatingSchema,
    memberIdFields: { subjectId: 'single', reviewerId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: 'custom',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'pendingReleases',
    schema: pendingReleaseSchema,
    memberIdFields: { subjectId: 'single', managerId: 'single' },
    onMemberDeletion: 'custom',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'resultReleases',
    schema: releaseSchema,
    memberIdFields: { subjectId: 'single', releasedById: 'single' },
    onMemberDeletion: 'keep',
    memberExport: 'custom',
    onOrganisationDeletion: 'delete',
  }),
];
