import * as z from 'zod/mini';

import { timestampSchema } from '@/domain/validation/field-schemas';
import type { KeyValueStorage } from '@/lib/services/app-services';
import { parseJson } from '@/lib/storage/parse-json';

const PENDING_REQUEST_KEY = 'peerlight/v1/sign-in-request';

const pendingRequestSchema = z.object({
  method: z.enum(['code', 'single_sign_on']),
  email: z.string(),
  signInRequestId: z.string(),
  isForMembersOnly: z.optional(z.boolean()),
  requestedAt: timestampSchema,
});

/** Stored because the system may end the app while the user is in their mail or their browser. */
export type PendingRequest = z.infer<typeof pendingRequestSchema>;

export async function loadPendingRequest(storage: KeyValueStorage): Promise<PendingRequest | undefined> {
  const json = await storage.getItem(PENDING_REQUEST_KEY);
  return json === null ? undefined : parseJson(json, pendingRequestSchema);
}

export function savePendingRequest(storage: KeyValueStorage, request: PendingRequest): Promise<void> {
  return storage.setItem(PENDING_REQUEST_KEY, JSON.stringify(request));
}

export function removePendingRequest(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([PENDING_REQUEST_KEY]);
}
