import { waitUntil } from '../wait-until';

const TIMEOUT_MS = 120_000;

/**
 * Repeats `write` until it succeeds, so it must be idempotent. The Firestore emulator fails any commit
 * during which another client's Listen stream closes, which the faults cause several times a run.
 */
export async function retryServerWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  const { result } = await waitUntil(async () => ({ result: await write() }), TIMEOUT_MS);
  return result;
}
