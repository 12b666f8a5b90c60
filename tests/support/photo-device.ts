import type { Member } from '@/domain/members/member';
import { deleteTemporaryFiles } from '@/lib/files/delete-temporary-files';
import { createFirestorePhotoStore } from '@/lib/profile/firestore-photo-store';
import { requestPhotoPermission } from '@/lib/profile/photo-permission';

import { signInAsMember } from './sign-in-as-member';
import { createTestDevice, type TestDevice } from './test-device';

/** A signed-in device with the production photo services. All share jest-expo's in-memory file system. */
export async function createPhotoDevice(member: Pick<Member, 'id' | 'orgId'>): Promise<TestDevice> {
  const device = await createTestDevice(({ firestore }) => ({
    photoStore: createFirestorePhotoStore(firestore),
    deleteTemporaryFiles,
    requestPhotoPermission,
  }));
  await signInAsMember(device, member);
  return device;
}
