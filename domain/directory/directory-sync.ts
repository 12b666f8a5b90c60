import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';

import { directoryRowSchema } from './directory-row';

/**
 * From this number of changed members, a device downloads them instead of reading them through its listener.
 * A first sign-in reads this many while Home opens, whatever the headcount.
 */
export const DOWNLOAD_THRESHOLD = 60;

/** A smaller directory is read, indexed and sorted without a pause. */
export const MEMBERS_PER_STEP = 60;

// A server timestamp precedes its commit, so a recent write can still appear behind the newest updatedAt.
const COMMIT_WINDOW_MS = 5 * 60_000;

/** Returns the latest `updatedAt` behind which no write can appear any more. */
export function getCommitWatermark(now: number): number {
  return now - COMMIT_WINDOW_MS;
}

const cursorSchema = z.int().check(z.minimum(0), z.maximum(Date.UTC(9999, 0)));

/** Returns the members whose `updatedAt` lies between the two cursors. */
export const downloadDirectoryContract = defineContract({
  name: 'downloadDirectory',
  service: 'longRunning',
  input: z.object({ cursor: cursorSchema }),
  output: z.object({ rows: z.array(directoryRowSchema), nextCursor: cursorSchema }),
  timeoutSeconds: 60,
});
