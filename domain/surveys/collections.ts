import { defineCollection } from '@/domain/collections/collection-definition';

import { surveyAudienceSchema, surveyReceiptSchema, surveyResponseSchema, surveySchema } from './survey';
import { commentPageSchema, groupResultSchema, surveyResultSchema } from './survey-results';

const SURVEY_DOCUMENT_POLICIES = {
  memberIdFields: {},
  onMemberDeletion: 'keep',
  memberExport: 'omit',
  onOrganisationDeletion: 'delete',
} as const;

export const SURVEY_COLLECTIONS = [
  defineCollection({ ...SURVEY_DOCUMENT_POLICIES, name: 'surveys', schema: surveySchema }),
  defineCollection({
    ...SURVEY_DOCUMENT_POLICIES,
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
  defineCollection({ ...SURVEY_DOCUMENT_POLICIES, name: 'surveyResponses', schema: surveyResponseSchema }),
  defineCollection({ ...SURVEY_DOCUMENT_POLICIES, name: 'surveyResults', schema: surveyResultSchema }),
  defineCollection({
    ...SURVEY_DOCUMENT_POLICIES,
    name: 'surveyGroupResults',
    schema: groupResultSchema,
    memberIdFields: { managerId: 'single' },
  }),
  defineCollection({ ...SURVEY_DOCUMENT_POLICIES, name: 'surveyComments', schema: commentPageSchema }),
];
