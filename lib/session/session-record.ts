import * as z from 'zod/mini';

import type { KeyValueStorage } from '@/lib/services/app-services';
import { parseJson } from '@/lib/storage/parse-json';

const SESSION_RECORD_KEY = 'peerlight/v1/session';

const sessionRecordSchema = z.object({ memberId: z.string(), orgId: z.string() });

/** Names the signed-in member. Firebase Auth makes a request before it reports its user; this record does not. */
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

export async function loadSessionRecord(storage: KeyValueStorage): Promise<SessionRecord | undefined> {
  const json = await storage.getItem(SESSION_RECORD_KEY);
  return json === null ? undefined : parseJson(json, sessionRecordSchema);
}

export function saveSessionRecord(
  storage: KeyValueStorage,
  { memberId, orgId }: SessionRecord,
): Promise<void> {
  return storage.setItem(SESSION_RECORD_KEY, JSON.stringify({ memberId, orgId }));
}

export function removeSessionRecord(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([SESSION_RECORD_KEY]);
}
