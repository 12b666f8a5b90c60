import type { Member } from '@/domain/members/member';
import { createFirestorePhotoStore } from '@/lib/profile/firestore-photo-store';

import { signInAsMember } from './sign-in-as-member';
import { createTestDevice, type TestDevice } from './test-device';

/** A signed-in device with the production `PhotoStore`. All devices share jest-expo's in-memory file system. */
export async function createPhotoDevice(member: Pick<Member, 'id' | 'orgId'>): Promise<TestDevice> {
  const device = await createTestDevice(({ firestore }) => ({
    photoStore: createFirestorePhotoStore(firestore),
  }));
  await signInAsMember(device, member);
  return device;
}
