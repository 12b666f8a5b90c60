import { HttpsError, type CallableOptions, type CallableRequest } from 'firebase-functions/https';
import type * as z from 'zod/mini';

import type { CallableContract } from '@/domain/callables/callable-contract';
import { RefusalError } from '@/domain/errors/refusal-error';
import { memberSchema, type Member, type Role } from '@/domain/members/member';
import { toWellFormed } from '@/domain/text/to-well-formed';
import { parseDocument } from '@/domain/validation/parse-document';

import { firestore } from './firebase';

type PublicCallableOptions = Pick<CallableOptions, 'secrets'>;
type MemberCallableOptions = PublicCallableOptions & { roles?: readonly Role[] };

export interface CallableHandler extends PublicCallableOptions {
  contract: CallableContract;
  handleRequest(request: CallableRequest): Promise<unknown>;
}

function parseInput<Schema extends z.ZodMiniType>(schema: Schema, data: unknown): z.output<Schema> {
  const wellFormedJson = JSON.stringify(data ?? null, (_name, value: unknown) =>
    typeof value === 'string' ? toWellFormed(value) : value,
  );
  const result = schema.safeParse(JSON.parse(wellFormedJson));
  if (result.success) return result.data;

  const issues = result.error.issues.map((issue) => `${issue.path.join('.') || 'input'}: ${issue.code}`);
  throw new RefusalError('invalid_input', `Invalid input (${issues.slice(0, 5).join('; ')})`);
}

// An ID token outlives deactivation by up to an hour, so status and role come from the member document.
async function requireCaller(request: CallableRequest, roles?: readonly Role[]): Promise<Member> {
  if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no ID token');

  const snapshot = await firestore.collection('members').doc(request.auth.uid).get();
  if (snapshot.get('status') !== 'active') {
    throw new RefusalError('member_inactive', `Member ${request.auth.uid} is not active`);
  }
  const caller = parseDocument(snapshot, memberSchema);
  if (roles && !roles.includes(caller.role)) {
    throw new RefusalError('not_permitted', `Caller role is ${caller.role}; expected ${roles.join(' or ')}`);
  }
  return caller;
}

/** Defines a callable for active members. `options.roles` restricts it further. */
export function defineMemberCallable<Input extends z.ZodMiniType, Output extends z.ZodMiniType>(
  contract: CallableContract<Input, Output>,
  { roles, ...options }: MemberCallableOptions,
  handler: (input: z.output<Input>, caller: Member) => Promise<z.input<Output>>,
): CallableHandler {
  return {
    contract,
    ...options,
    async handleRequest(request) {
      const caller = await requireCaller(request, roles);
      return handler(parseInput(contract.input, request.data), caller);
    },
  };
}

/** Defines a callable that needs no ID token. */
export function definePublicCallable<Input extends z.ZodMiniType, Output extends z.ZodMiniType>(
  contract: CallableContract<Input, Output>,
  options: PublicCallableOptions,
  handler: (input: z.output<Input>, request: CallableRequest) => Promise<z.input<Output>>,
): CallableHandler {
  return {
    contract,
    ...options,
    handleRequest: (request) => handler(parseInput(contract.input, request.data), request),
  };
}
