import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { ACTIVITY_INTERVAL_MS } from '@/domain/analytics/member-activity';
import { timestampSchema } from '@/domain/validation/field-schemas';
import { catchPermissionDenied } from '@/lib/firestore/direct-writes';
import { createCacheStorageKey, createMemberCacheKey } from '@/lib/live-queries/cache-keys';
import type { MemberContext } from '@/lib/session/member-context';
import type { StorageKey } from '@/lib/storage/member-storage';

const RECORDED_AT_KEY: StorageKey<number> = createCacheStorageKey(
  createMemberCacheKey('activity-recorded-at'),
  timestampSchema,
);

/** Sets `lastActiveAt` unless this device did so within the interval. Offline, the write waits for a connection. */
export async function recordActivity({ firestore, memberId, orgId, storage }: MemberContext): Promise<void> {
  const recordedAt = storage.read(RECORDED_AT_KEY) ?? 0;
  // The absolute value covers a device clock that was set back.
  if (Math.abs(Date.now() - recordedAt) < ACTIVITY_INTERVAL_MS) return;

  // The rules deny the write when another of the member's devices has made one within the interval.
  await catchPermissionDenied(
    setDoc(doc(firestore, 'memberActivity', memberId), { orgId, lastActiveAt: serverTimestamp() }),
    () => undefined,
  );
  await storage.write(RECORDED_AT_KEY, Date.now());
}
