import { defineCollection } from '@/domain/collections/collection-definition';
import { reviewTallySchema } from '@/domain/cycles/review-tally';

import { memberActivitySchema } from './member-activity';
import { memberEventsSchema } from './member-events';
import { memberStatisticsSchema } from './member-statistics';
import { organisationEventsSchema } from './organisation-events';
import { organisationSummarySchema } from './organisation-summary';
import { revisionSchema } from './revision';

export const ANALYTICS_COLLECTIONS = [
  defineCollection({
    name: 'memberActivity',
    schema: memberActivitySchema,
    memberIdFields: { id: 'single' },
    onMemberDeletion: { deleteBy: ['id'] },
    memberExport: { sections: { activity: ['id'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'analyticsRevisions',
    schema: revisionSchema,
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'custom',
  }),
  defineCollection({
    // Holds only the ids and times of feedback and recognition, which are themselves kept and exported.
    name: 'memberEvents',
    schema: memberEventsSchema,
    memberIdFields: { memberId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'organisationEvents',
    schema: organisationEventsSchema,
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    // Copies fields of the member, their activity, recognition and 1:1s, which are themselves exported.
    name: 'memberStatistics',
    schema: memberStatisticsSchema,
    memberIdFields: {},
    onMemberDeletion: 'custom',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'reviewTallies',
    schema: reviewTallySchema,
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'analyticsSummaries',
    schema: organisationSummarySchema,
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
];
