import { defineCollection } from '@/domain/collections/collection-definition';

import { surveyAudienceSchema, surveyReceiptSchema, surveyResponseSchema, surveySchema } from './survey';
import { commentPageSchema, groupResultSchema, surveyResultSchema } from './survey-results';

const UNAFFECTED_BY_MEMBERS = {
  memberIdFields: {},
  onMemberDeletion: 'keep',
  memberExport: 'omit',
  onOrganisationDeletion: 'delete',
} as const;

export const SURVEY_COLLECTIONS = [
  defineCollection({ ...UNAFFECTED_BY_MEMBERS, name: 'surveys', schema: surveySchema }),
  defineCollection({
    ...UNAFFECTED_BY_MEMBERS,
    name: 'surveyAudiences',
    schema: surveyAudienceSchema,
    memberIdFields: { memberIds: 'list' },
  }),
  defineCollection({
    name: 'surveyReceipts',
    schema: surveyReceiptSchema,
    memberIdFields: { memberId: 'single' },
    onMemberDeletion: { deleteBy: ['memberId'] },
    memberExport: { sections: { surveyReceipts: ['memberId'] } },
    onOrganisationDeletion: 'delete',
  }),
  // Nothing identifies a member's response, so it can be neither exported nor deleted with them.
  defineCollection({ ...UNAFFECTED_BY_MEMBERS, name: 'surveyResponses', schema: surveyResponseSchema }),
  defineCollection({ ...UNAFFECTED_BY_MEMBERS, name: 'surveyResults', schema: surveyResultSchema }),
  defineCollection({
    ...UNAFFECTED_BY_MEMBERS,
    name: 'surveyGroupResults',
    schema: groupResultSchema,
    memberIdFields: { managerId: 'single' },
  }),
  defineCollection({ ...UNAFFECTED_BY_MEMBERS, name: 'surveyComments', schema: commentPageSchema }),
];
