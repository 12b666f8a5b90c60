import * as z from 'zod/mini';

import { defineCollection } from '@/domain/collections/collection-definition';
import { timestampSchema } from '@/domain/validation/field-schemas';

import { entraAccountSchema, signInRequestSchema, tokenRecordSchema } from './sign-in-documents';

export const SIGN_IN_COLLECTIONS = [
  defineCollection({
    name: 'signInRequests',
    schema: signInRequestSchema,
    memberIdFields: {},
    onMemberDeletion: 'deleteByAddressHash',
    memberExport: 'omit',
    onOrganisationDeletion: 'keep',
  }),
  defineCollection({
    name: 'signInTokens',
    schema: tokenRecordSchema,
    memberIdFields: { memberId: 'single' },
    onMemberDeletion: 'deleteByAddressHash',
    memberExport: 'omit',
    onOrganisationDeletion: 'keep',
  }),
  defineCollection({
    name: 'entraAccounts',
    schema: z.extend(entraAccountSchema, { id: z.string(), orgId: z.string() }),
    memberIdFields: { id: 'single' },
    onMemberDeletion: { deleteBy: ['id'] },
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
  // Left to expire: otherwise inviting and revoking an address would reset its limit.
  defineCollection({
    name: 'signInRateLimits',
    schema: z.object({
      addressHash: z.nullable(z.string()),
      requestCount: z.int(),
      expiresAt: timestampSchema,
    }),
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'keep',
  }),
];
