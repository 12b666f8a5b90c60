import { signInWithCustomToken } from 'firebase/auth';

import { getOrgId } from '@/dev/seed/demo-ids';
import type { AppServices } from '@/lib/services/app-services';
import { saveSessionRecord } from '@/lib/session/session-record';

/** Leaves the phone in the state of a completed sign-in, which the next `AppRoot` to mount restores. */
export async function signInAsTestMember(services: AppServices, memberId: string): Promise<void> {
  // The Auth emulator accepts a token's claims as plain JSON, without a signature.
  await signInWithCustomToken(services.auth, JSON.stringify({ uid: memberId }));
  await saveSessionRecord(services.keyValueStorage, { memberId, orgId: getOrgId(memberId) });
}
