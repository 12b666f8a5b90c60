import { httpsCallable } from 'firebase/functions';
import * as z from 'zod/mini';

import { getCallablePath, type CallableContract } from '@/domain/callables/callable-contract';
import { reasonCodeSchema } from '@/domain/errors/reason-messages';
import { RefusalError } from '@/domain/errors/refusal-error';
import { getFirebaseErrorCode } from '@/lib/errors/firebase-error-code';
import type { FirebaseClients } from '@/lib/services/app-services';
import { refreshCredentials } from '@/lib/session/credentials';

const DEFAULT_TIMEOUT_SECONDS = 30;

const refusalSchema = z.object({ message: z.string(), details: z.object({ reasonCode: reasonCodeSchema }) });

/** Rejects with a `RefusalError` when the server refuses. Any other rejection may succeed on a retry. */
export async function callFunction<Input extends z.ZodMiniType, Output extends z.ZodMiniType>(
  { auth, functions }: FirebaseClients,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  const timeout = (contract.timeoutSeconds ?? DEFAULT_TIMEOUT_SECONDS) * 1000;
  const call = httpsCallable(functions, getCallablePath(contract), { timeout });
  try {
    const response = await call(input).catch((error: unknown) => {
      // The SDK reports a failed connection as functions/internal.
      if (contract.retriesOnce && getFirebaseErrorCode(error) === 'functions/internal') return call(input);
      throw error;
    });
    return contract.output.parse(response.data);
  } catch (error) {
    const refusal = refusalSchema.safeParse(error).data;
    if (refusal) throw new RefusalError(refusal.details.reasonCode, refusal.message);
    if (getFirebaseErrorCode(error) === 'functions/unauthenticated') await refreshCredentials(auth);
    throw error;
  }
}
