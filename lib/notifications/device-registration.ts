import { millisecondsInHour } from 'date-fns/constants';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import * as z from 'zod/mini';

import { getDeviceDocumentId, removeDeviceContract } from '@/domain/notifications/device';
import { callFunction } from '@/lib/callables/call-function';
import { getFirebaseErrorCode } from '@/lib/errors/firebase-error-code';
import { catchPermissionDenied } from '@/lib/firestore/direct-writes';
import type { AppServices } from '@/lib/services/app-services';
import type { MemberContext } from '@/lib/session/member-context';
import type { StorageKey } from '@/lib/storage/member-storage';

const REGISTRATION_INTERVAL_MS = millisecondsInHour;
// These keys are outside the member's storage because they must outlive its erasure.
const REMOVAL_KEY_PREFIX = 'peerlight/v1/device-removals/';

// Each session has its own deviceId, so a delayed removal cannot delete a later session's record.
const DEVICE_ID_KEY: StorageKey<string> = { area: 'setting', name: 'device-id', schema: z.string() };

const LAST_REGISTRATION_KEY: StorageKey<{ hasPermission: boolean; registeredAt: number }> = {
  area: 'identity',
  name: 'device-registration',
  schema: z.object({ hasPermission: z.boolean(), registeredAt: z.number() }),
};

/** Writes this device's record when the push permission has changed, and otherwise at most hourly. */
export async function registerDevice(
  context: MemberContext,
  { platform, hasPermission }: { platform: string; hasPermission: boolean },
): Promise<void> {
  const { firestore, storage, pushService, orgId, memberId } = context;
  const lastRegistration = storage.read(LAST_REGISTRATION_KEY);
  if (
    lastRegistration?.hasPermission === hasPermission &&
    Date.now() - lastRegistration.registeredAt < REGISTRATION_INTERVAL_MS
  ) {
    return;
  }

  const deviceId = storage.read(DEVICE_ID_KEY) ?? context.createClientId();
  await storage.write(DEVICE_ID_KEY, deviceId);
  const pushToken = await pushService.getPushToken();
  // The session may have ended while the token was being fetched.
  if (storage.read(DEVICE_ID_KEY) !== deviceId) return;

  const reference = doc(firestore, 'devices', getDeviceDocumentId(memberId, deviceId));
  const write = setDoc(reference, {
    orgId,
    memberId,
    deviceId,
    platform,
    pushToken,
    lastSeen: serverTimestamp(),
  }).then(() => storage.write(LAST_REGISTRATION_KEY, { hasPermission, registeredAt: Date.now() }));
  // The rules deny a deactivated member, whose session is about to end.
  await catchPermissionDenied(write, () => undefined);
}

/** Call it before the member's storage is erased. It waits for no network response. */
export async function queueDeviceRemoval(context: MemberContext): Promise<void> {
  const { storage, keyValueStorage, pushService, crashReporter, memberId } = context;
  const deviceId = storage.read(DEVICE_ID_KEY);
  if (deviceId === undefined) return;

  pushService.unregister().catch(crashReporter.reportError);
  await Promise.all([
    storage.remove(DEVICE_ID_KEY),
    keyValueStorage.setItem(REMOVAL_KEY_PREFIX + getDeviceDocumentId(memberId, deviceId), 'true'),
  ]);
}

/** Sends the queued removals, which need no credentials. One that fails stays queued. */
export async function flushDeviceRemovals(services: AppServices): Promise<void> {
  const { keyValueStorage } = services;
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(REMOVAL_KEY_PREFIX));
  try {
    for (const key of keys) {
      const deviceDocumentId = key.slice(REMOVAL_KEY_PREFIX.length);
      await callFunction(services, removeDeviceContract, { deviceDocumentId });
      await keyValueStorage.multiRemove([key]);
    }
  } catch (error) {
    // Firebase errors here are network and server failures, which the next flush retries.
    if (!getFirebaseErrorCode(error)) throw error;
  }
}
