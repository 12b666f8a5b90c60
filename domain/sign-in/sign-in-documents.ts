import * as z from 'zod/mini';

const codeRequestSchema = z.object({
  method: z.literal('code'),
  email: z.string(),
  codeHash: z.string(),
  failedAttemptCount: z.number(),
  isUsed: z.boolean(),
});

const singleSignOnRequestSchema = z.object({
  method: z.literal('single_sign_on'),
  email: z.string(),
  state: z.string(),
  nonce: z.string(),
  codeVerifier: z.string(),
});

export const signInRequestSchema = z.discriminatedUnion('method', [
  codeRequestSchema,
  singleSignOnRequestSchema,
]);

export const entraAccountSchema = z.object({ tenantId: z.string(), objectId: z.string() });

/** What a code or a provider has proved about the person who is signing in. */
const verifiedIdentitySchema = z.object({
  email: z.string(),
  entraAccount: z._default(z.nullable(entraAccountSchema), null),
});

export const tokenRecordSchema = z.extend(verifiedIdentitySchema, {
  canCreateOrganisation: z.boolean(),
  /** The member that the token was exchanged for. Only that exchange may be repeated. */
  memberId: z.nullable(z.string()),
});

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type SingleSignOnRequest = z.infer<typeof singleSignOnRequestSchema>;
export type VerifiedIdentity = z.infer<typeof verifiedIdentitySchema>;
export type TokenRecord = z.infer<typeof tokenRecordSchema>;
