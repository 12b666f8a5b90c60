import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFunctionsEmulator, type Functions, getFunctions, httpsCallable } from 'firebase/functions';
import type * as z from 'zod/mini';

import { getCallablePath, type CallableContract } from '@/domain/callables/callable-contract';
import type { ReasonCode } from '@/domain/errors/reason-messages';

import { adminAuth } from './admin';
import { registerTeardown } from './teardown';
import { testBackendAddresses, testFirebaseOptions } from './test-backend';

const CALL_TIMEOUT_MS = 170_000;

const functionsByMemberId = new Map<string | null, Promise<Functions>>();

async function connectFunctions(memberId: string | null): Promise<Functions> {
  const { host, ports } = testBackendAddresses;
  const app = initializeApp(testFirebaseOptions, `caller-${memberId}`);
  registerTeardown('file', () => deleteApp(app));

  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  if (memberId !== null) await signInWithCustomToken(auth, await adminAuth.createCustomToken(memberId));

  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, ports.functions);
  return functions;
}

/**
 * Calls a callable as `member`, or signed out for `null`. The input is sent unvalidated, and the
 * output is parsed. A member signs in on their first call and keeps that ID token for the test file.
 */
export async function callFunction<Input extends z.ZodMiniType, Output extends z.ZodMiniType>(
  member: { id: string } | null,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  const memberId = member?.id ?? null;
  const functions = functionsByMemberId.get(memberId) ?? connectFunctions(memberId);
  functionsByMemberId.set(memberId, functions);

  const { data } = await httpsCallable(await functions, getCallablePath(contract), {
    timeout: CALL_TIMEOUT_MS,
  })(input);
  return contract.output.parse(data);
}

export async function expectRefusal(call: Promise<unknown>, reasonCode: ReasonCode): Promise<void> {
  const outcome = await call.then(
    (result) => ({ result }),
    (error) => (error.details?.reasonCode ? { reasonCode: error.details.reasonCode } : { error }),
  );
  expect(outcome).toEqual({ reasonCode });
}

export async function expectUnauthenticated(call: Promise<unknown>): Promise<void> {
  await expect(call).rejects.toMatchObject({ code: 'functions/unauthenticated' });
}
