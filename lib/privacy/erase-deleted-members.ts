import { getErasureStatusContract } from '@/domain/privacy/erasure-status';
import { callFunction } from '@/lib/callables/call-function';
import type { AppServices } from '@/lib/services/app-services';
import { loadSessionRecord } from '@/lib/session/session-record';
import { MemberStorage } from '@/lib/storage/member-storage';

interface ErasureCheckOptions {
  /** The member whose session has just ended. They are checked even if they left nothing on the device. */
  endedMemberId: string | undefined;
  onErase: (memberId: string) => void;
}

/**
 * An expiry or a deactivation leaves a member's drafts on the device, and that member can no longer read
 * their status. Asks the server about each such member, and erases the deleted ones after `onErase`.
 */
export async function eraseDeletedMembers(
  services: AppServices,
  { endedMemberId, onErase }: ErasureCheckOptions,
): Promise<void> {
  const { keyValueStorage } = services;
  const memberIds = new Set(await MemberStorage.listMemberIds(keyValueStorage));
  if (endedMemberId) memberIds.add(endedMemberId);
  const signedInMemberId = (await loadSessionRecord(keyValueStorage))?.memberId;

  await Promise.all(
    [...memberIds]
      .filter((memberId) => memberId !== signedInMemberId)
      .map(async (memberId) => {
        const { isErased } = await callFunction(services, getErasureStatusContract, { memberId });
        if (!isErased) return;
        onErase(memberId);
        await (await MemberStorage.open(keyValueStorage, memberId)).eraseAll();
      }),
  );
}
