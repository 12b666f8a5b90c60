import type { DirectoryMember } from '@/domain/directory/directory-member';
import type { AppServices } from '@/lib/services/app-services';

type MembersById = ReadonlyMap<string, Pick<DirectoryMember, 'photoPath'>>;

/** Removes this device's copy of each photo that a directory change has replaced, removed or erased. */
export function evictUnusedPhotos(
  { photoStore, crashReporter }: Pick<AppServices, 'photoStore' | 'crashReporter'>,
  previousMembers: MembersById,
  currentMembers: MembersById,
): void {
  for (const [memberId, { photoPath }] of previousMembers) {
    if (photoPath !== null && photoPath !== currentMembers.get(memberId)?.photoPath) {
      photoStore.evictPhoto(photoPath).catch(crashReporter.reportError);
    }
  }
}
