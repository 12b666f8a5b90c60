import { Timestamp } from 'firebase-admin/firestore';

import { runWithTriggersDisabled } from '@/dev/backend/background-triggers';
import { MIGRATIONS } from '@/functions/src/migrations/migrations';
import { runMigrations } from '@/functions/src/migrations/run-migrations';
import releasedDocuments from '@/tests/upgrade/format-1/firestore.json';

import { adminFirestore } from './admin';
import { signInAsMember } from './sign-in-as-member';
import { testBackendAddresses } from './test-backend';
import { createTestDevice, type TestDevice } from './test-device';

function decodeTimestamps(fields: object): object {
  const entries = Object.entries(fields).map(([name, value]) => [name, decodeValue(value)]);
  return Object.fromEntries(entries);
}

function decodeValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(decodeValue);
  return '$timestamp' in value ? Timestamp.fromMillis(value.$timestamp as number) : decodeTimestamps(value);
}

/** Stores the company that the first release wrote, and upgrades it as `npm run migrate` does. */
export async function restoreReleasedCompany(): Promise<void> {
  const batch = adminFirestore.batch();
  for (const [documentPath, fields] of Object.entries(releasedDocuments)) {
    batch.set(adminFirestore.doc(documentPath), decodeTimestamps(fields));
  }
  await runWithTriggersDisabled(testBackendAddresses, () => batch.commit());
  await runMigrations(MIGRATIONS, { isDryRun: false });
}

/** Returns a signed-in device whose storage holds `entries`, as the first release left them. */
export async function restoreReleasedDevice(entries: Record<string, unknown>): Promise<TestDevice> {
  const device = await createTestDevice();
  const { memberId, orgId } = entries['peerlight/v1/session'] as { memberId: string; orgId: string };
  await signInAsMember(device, { id: memberId, orgId });
  for (const [key, value] of Object.entries(entries)) device.storageEntries.set(key, JSON.stringify(value));
  return device;
}
