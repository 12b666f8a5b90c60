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

export const tokenRecordSchema = z.object({
  email: z.string(),
  canCreateOrganisation: z.boolean(),
  /** The member that the token was exchanged for. Only that exchange may be repeated. */
  memberId: z.nullable(z.string()),
});

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type SingleSignOnRequest = z.infer<typeof singleSignOnRequestSchema>;
export type TokenRecord = z.infer<typeof tokenRecordSchema>;
