import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { memberNameSchema } from '@/domain/members/member';
import { credentialsSchema } from '@/domain/sign-in/sign-in';
import { createTextSchema, idSchema } from '@/domain/validation/field-schemas';

import { timeZoneSchema } from './time-zones';
import { valueTagSchema } from './value-tags';

const MIN_ORGANISATION_NAME_LENGTH = 2;
export const MAX_ORGANISATION_NAME_LENGTH = 80;

export const organisationNameSchema = createTextSchema({
  label: 'An organisation’s name',
  maxLength: MAX_ORGANISATION_NAME_LENGTH,
  requiredMessage: 'Enter your organisation’s name.',
}).check(
  z.minLength(
    MIN_ORGANISATION_NAME_LENGTH,
    `An organisation’s name needs at least ${MIN_ORGANISATION_NAME_LENGTH} characters.`,
  ),
);

export const newOrganisationSchema = z.object({
  name: organisationNameSchema,
  adminName: memberNameSchema,
  timeZone: timeZoneSchema,
});

export const createOrganisationContract = defineContract({
  name: 'createOrganisation',
  service: 'signIn',
  input: z.extend(newOrganisationSchema, { signInToken: idSchema }),
  output: credentialsSchema,
  retriesOnce: true,
});

/** One change at a time, so that two admins never overwrite each other's edits. */
const organisationChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('rename'), name: organisationNameSchema }),
  z.object({ kind: z.literal('set_time_zone'), timeZone: timeZoneSchema }),
  z.object({ kind: z.literal('add_value_tag'), valueTag: valueTagSchema }),
  z.object({ kind: z.literal('remove_value_tag'), valueTag: z.string() }),
]);

export const updateOrganisationContract = defineContract({
  name: 'updateOrganisation',
  input: organisationChangeSchema,
  output: z.null(),
  retriesOnce: true,
});

export type NewOrganisation = z.infer<typeof newOrganisationSchema>;
export type OrganisationChange = z.infer<typeof organisationChangeSchema>;
