import { removeEnqueuedDrafts } from '@/lib/drafts/enqueue-draft';
import { isCacheEntryAccessible } from '@/lib/live-queries/cache-keys';
import { LiveQueryRegistry } from '@/lib/live-queries/live-query-registry';
import { OUTBOX_OPERATIONS } from '@/lib/outbox/outbox-operations';
import { evictUnusedPhotos } from '@/lib/profile/evict-unused-photos';
import type { AppServices } from '@/lib/services/app-services';
import type { MemberContext } from '@/lib/session/member-context';
import type { SessionRecord } from '@/lib/session/session-record';
import { MemberStorage } from '@/lib/storage/member-storage';
import { migrateStorage } from '@/lib/storage/migrate-storage';
import { STORAGE_MIGRATIONS } from '@/lib/storage/storage-migrations';

import { startDirectory, type Directory } from './directory-store';
import { resumeNoteSync } from './one-on-ones/note-edits';
import { Outbox } from './outbox';

/** All state that belongs to the signed-in member. Nothing in it is shared with the next member's session. */
export interface MemberSession extends MemberContext {
  directory: Directory;
  liveQueries: LiveQueryRegistry;
  outbox: Outbox;
  stop(): void;
}

/** Resolves after reading local storage only; it awaits no network response. */
export async function openMemberSession(
  services: AppServices,
  record: SessionRecord,
): Promise<MemberSession> {
  const storage = await MemberStorage.open(services.keyValueStorage, record.memberId);
  await migrateStorage(storage, STORAGE_MIGRATIONS).catch(services.crashReporter.reportError);
  const context: MemberContext = { ...services, ...record, storage };
  const liveQueries = new LiveQueryRegistry(context);
  const directory = startDirectory(context, liveQueries, (membersById, previousMembersById) => {
    evictUnusedPhotos(context, previousMembersById, membersById);
    const member = membersById.get(record.memberId);
    if (!member) return;
    liveQueries.revokeInaccessible((entryName) => isCacheEntryAccessible(entryName, member, membersById));
  });
  const outbox = new Outbox(context, OUTBOX_OPERATIONS);
  removeEnqueuedDrafts(storage, outbox.store.getState().items).catch(context.crashReporter.reportError);
  resumeNoteSync({ ...context, outbox }).catch(context.crashReporter.reportError);

  function stop(): void {
    directory.stop();
    liveQueries.stopListeners();
    outbox.stop();
  }

  return { ...context, directory, liveQueries, outbox, stop };
}
