import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { emailSchema, roleSchema } from '@/domain/members/member';
import { idSchema } from '@/domain/validation/field-schemas';

import { signInCodeSchema } from './sign-in-code';

const MAX_RESPONSE_PARAMETER_LENGTH = 4096;

export const credentialsSchema = z.object({ customToken: z.string(), orgId: z.string() });

const membershipSchema = z.object({
  memberId: z.string(),
  organisationName: z.string(),
  role: roleSchema,
  isInvited: z.boolean(),
});

/** A verified address with no membership, or with several. */
const verifiedAddressSchema = z.object({
  kind: z.literal('verified'),
  email: z.string(),
  signInToken: z.string(),
  memberships: z.array(membershipSchema),
});

const signInOutcomeSchema = z.discriminatedUnion('kind', [
  z.extend(credentialsSchema, { kind: z.literal('signed_in') }),
  verifiedAddressSchema,
]);

const responseParameterSchema = z.nullish(z.string().check(z.maxLength(MAX_RESPONSE_PARAMETER_LENGTH)));

/** The parameters with which an OpenID provider redirects back. */
export const authorisationResponseSchema = z.object({
  code: responseParameterSchema,
  state: responseParameterSchema,
  iss: responseParameterSchema,
  error: responseParameterSchema,
});

export const requestSignInContract = defineContract({
  name: 'requestSignIn',
  service: 'signIn',
  input: z.object({ email: emailSchema }),
  output: z.discriminatedUnion('method', [
    z.object({
      method: z.literal('code'),
      signInRequestId: z.string(),
      /** True for every address once the day's remaining mail is reserved: only a member then gets the code. */
      isForMembersOnly: z.boolean(),
    }),
    z.object({
      method: z.literal('single_sign_on'),
      signInRequestId: z.string(),
      authorisationUrl: z.string(),
    }),
  ]),
});

export const verifySignInCodeContract = defineContract({
  name: 'verifySignInCode',
  service: 'signIn',
  input: z.object({ signInRequestId: idSchema, code: signInCodeSchema }),
  output: signInOutcomeSchema,
});

export const completeSingleSignOnContract = defineContract({
  name: 'completeSingleSignOn',
  service: 'signIn',
  input: z.object({ signInRequestId: idSchema, response: authorisationResponseSchema }),
  output: signInOutcomeSchema,
});

export const selectMembershipContract = defineContract({
  name: 'selectMembership',
  service: 'signIn',
  input: z.object({ signInToken: idSchema, memberId: idSchema }),
  output: credentialsSchema,
});

export type Credentials = z.infer<typeof credentialsSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type VerifiedAddress = z.infer<typeof verifiedAddressSchema>;
export type SignInOutcome = z.infer<typeof signInOutcomeSchema>;
export type AuthorisationResponse = z.infer<typeof authorisationResponseSchema>;

/** Returns the parameters that are present, as a query string. */
export function formatAuthorisationResponse(response: AuthorisationResponse): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(response)) {
    if (value) parameters.set(name, value);
  }
  return parameters.toString();
}
