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

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type SingleSignOnRequest = z.infer<typeof singleSignOnRequestSchema>;
