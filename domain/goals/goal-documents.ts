import type { CheckIn } from './check-in';
import type { Goal } from './goal';

// Both SDKs store a Date as a timestamp. The writer adds `createdAt` and `updatedAt` as server timestamps.

function toDate(timestamp: number | null): Date | null {
  return timestamp === null ? null : new Date(timestamp);
}

export function toGoalDocument({ id, createdAt, updatedAt, ...fields }: Goal): Record<string, unknown> {
  return {
    ...fields,
    checkedInAt: toDate(fields.checkedInAt),
    activeAt: toDate(fields.activeAt),
    endedAt: toDate(fields.endedAt),
  };
}

export function toCheckInDocument({ id, createdAt, ...fields }: CheckIn): Record<string, unknown> {
  return { ...fields, checkedInAt: toDate(fields.checkedInAt) };
}
