import { doc, serverTimestamp } from 'firebase/firestore';

import type { Member } from '@/domain/members/member';
import type { ProfileInput } from '@/domain/profile/profile';
import { commitWrite, runWithWriteTimeout } from '@/lib/firestore/direct-writes';
import type { MemberContext } from '@/lib/session/member-context';

type ProfileChanges = Partial<Pick<Member, 'name' | 'jobTitle' | 'photoPath'>>;

async function updateMember({ firestore, memberId }: MemberContext, changes: ProfileChanges): Promise<void> {
  const write = commitWrite(firestore, (transaction) =>
    transaction.update(doc(firestore, 'members', memberId), { ...changes, updatedAt: serverTimestamp() }),
  );
  await runWithWriteTimeout(write);
}

export function saveProfile(context: MemberContext, changes: Partial<ProfileInput>): Promise<void> {
  return updateMember(context, changes.jobTitle === '' ? { ...changes, jobTitle: null } : changes);
}

/** A null `jpegBase64` removes the photo. The previous photo is deleted last, so a failure keeps it. */
export async function savePhoto(
  context: MemberContext,
  previousPhotoPath: string | null,
  jpegBase64: string | null,
): Promise<void> {
  const { photoStore, crashReporter } = context;
  const photoPath =
    jpegBase64 === null ? null : await runWithWriteTimeout(photoStore.uploadPhoto(context, jpegBase64));
  await updateMember(context, { photoPath });
  if (previousPhotoPath !== null) {
    await runWithWriteTimeout(photoStore.deletePhoto(previousPhotoPath)).catch(crashReporter.reportError);
  }
}
