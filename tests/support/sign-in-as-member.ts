import { signInWithCustomToken } from 'firebase/auth';

import type { Member } from '@/domain/members/member';
import { saveSessionRecord } from '@/lib/session/session-record';

import { adminAuth } from './admin';
import type { TestDevice } from './test-device';

/** Leaves `device` as a completed sign-in would. Call it before `renderApp`. */
export async function signInAsMember(
  device: TestDevice,
  member: Pick<Member, 'id' | 'orgId'>,
): Promise<void> {
  const { auth, keyValueStorage } = device.services;
  await signInWithCustomToken(auth, await adminAuth.createCustomToken(member.id));
  await saveSessionRecord(keyValueStorage, { memberId: member.id, orgId: member.orgId });
}
