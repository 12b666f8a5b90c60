import { defineCollection } from '@/domain/collections/collection-definition';

import { organisationSchema } from './organisation';

export const ORGANISATION_COLLECTIONS = [
  defineCollection({
    name: 'organisations',
    schema: organisationSchema,
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'custom',
  }),
];
