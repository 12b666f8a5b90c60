import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DirectoryMember } from '@/domain/directory/directory-member';
import { getCommitWatermark } from '@/domain/directory/directory-sync';
import { readDirectoryCache, writeDirectoryCache } from '@/lib/directory/directory-cache';
import { listenToMemberChanges, type MemberChanges } from '@/lib/directory/listen-to-member-changes';
import type { MemberContext } from '@/lib/session/member-context';

export interface DirectoryState {
  /** Empty until the first sync on this device. */
  membersById: ReadonlyMap<string, DirectoryMember>;
}

export interface Directory {
  store: StoreApi<DirectoryState>;
  stop(): void;
}

/** Serves the stored member directory and keeps it current. A start reads only the changes since the last one. */
export function startDirectory(context: MemberContext): Directory {
  const cache = readDirectoryCache(context.storage);
  const store = createStore<DirectoryState>(() => ({
    membersById: new Map(cache.members.map((member) => [member.id, member])),
  }));
  const unsavedIds = new Set<string>();
  let newestUpdatedAt = cache.cursor;
  let pendingSave = Promise.resolve();

  async function saveCache(): Promise<void> {
    const changedIds = [...unsavedIds];
    const cursor = Math.min(newestUpdatedAt, getCommitWatermark(Date.now()));
    unsavedIds.clear();
    try {
      await writeDirectoryCache(context.storage, store.getState().membersById.values(), changedIds, cursor);
    } catch (error) {
      for (const id of changedIds) unsavedIds.add(id);
      context.crashReporter.reportError(error);
    }
  }

  function applyChanges({ members, cursor }: MemberChanges): void {
    if (members.length === 0) return;

    const membersById = new Map(store.getState().membersById);
    for (const member of members) {
      membersById.set(member.id, replaceEqualDeep(membersById.get(member.id), member));
      unsavedIds.add(member.id);
    }
    newestUpdatedAt = Math.max(newestUpdatedAt, cursor);
    store.setState({ membersById });
    pendingSave = pendingSave.then(saveCache);
  }

  return { store, stop: listenToMemberChanges(context, cache.cursor, applyChanges) };
}
