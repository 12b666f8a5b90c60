import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import path from 'node:path';

import type { CallableService } from '@/domain/callables/callable-contract';
import { RefusalError } from '@/domain/errors/refusal-error';

import type { CallableHandler } from './callables';

/** Only an unexpected failure is `error`, so that an alert on that outcome stays meaningful. */
function getFailureOutcome(error: unknown): string {
  if (error instanceof RefusalError) return error.reasonCode;
  return error instanceof HttpsError ? error.code : 'error';
}

async function runHandler(handler: CallableHandler, request: CallableRequest): Promise<unknown> {
  const callable = handler.contract.name;
  const startTime = Date.now();
  let outcome = 'success';
  try {
    return await handler.handleRequest(request);
  } catch (error) {
    outcome = getFailureOutcome(error);
    if (!(error instanceof RefusalError)) throw error;
    const code = error.reasonCode === 'invalid_input' ? 'invalid-argument' : 'failed-precondition';
    throw new HttpsError(code, error.message, { reasonCode: error.reasonCode });
  } finally {
    logger.info(`Finished ${callable}`, { callable, outcome, durationMs: Date.now() - startTime });
  }
}

/** Returns one deployed function for the `handlers` of `service`. The URL's last segment names the contract. */
export function createCallableService(
  service: CallableService,
  handlers: readonly CallableHandler[],
  options: CallableOptions,
): CallableFunction<unknown, Promise<unknown>> {
  const serviceHandlers = handlers.filter(({ contract }) => contract.service === service);
  const handlersByName = new Map(serviceHandlers.map((handler) => [handler.contract.name, handler]));
  const secrets = [...new Set(serviceHandlers.flatMap((handler) => handler.secrets ?? []))];

  return onCall({ ...options, secrets }, async (request) => {
    const handler = handlersByName.get(path.posix.basename(request.rawRequest.path));
    if (!handler) throw new HttpsError('unimplemented', `The path names no callable of ${service}`);
    return runHandler(handler, request);
  });
}
