import * as logger from 'firebase-functions/logger';

/** Runs every operation to its end, even when another fails, and then rejects with all failures. */
export async function runIndependently(operations: readonly (() => Promise<void>)[]): Promise<void> {
  const results = await Promise.allSettled(operations.map(async (operation) => operation()));
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  // The platform logs only the message or the stack of a rejection, and neither includes its `errors`.
  for (const error of errors) logger.error(error);
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${operations.length} operations failed`);
  }
}
