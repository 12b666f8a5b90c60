import { setTimeout as delay } from 'node:timers/promises';

/** Covers a cold function. A machine that is busy with other work can raise it. */
export const WAIT_TIMEOUT_MS = Number(process.env.PEERLIGHT_WAIT_TIMEOUT_MS ?? 10_000);
const POLL_INTERVAL_MS = 100;

/**
 * Calls `probe` until it neither throws nor returns `false` or `null`, and returns its result. It
 * therefore takes either a predicate or a block of assertions.
 */
export async function waitUntil<Result>(
  probe: () => Result | Promise<Result>,
  timeoutMs: number = WAIT_TIMEOUT_MS,
): Promise<Exclude<Result, false | null>> {
  const deadline = Date.now() + timeoutMs;
  let failure: unknown = new Error(`waitUntil timed out after ${timeoutMs} ms: ${probe}`);
  do {
    try {
      const result = await probe();
      if (result !== false && result !== null) return result as Exclude<Result, false | null>;
    } catch (error) {
      failure = error;
    }
    await delay(POLL_INTERVAL_MS);
  } while (Date.now() < deadline);
  throw failure;
}
