import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DirectoryMember } from '@/domain/directory/directory-member';
import { getCommitWatermark } from '@/domain/directory/directory-sync';
import { BACKGROUND_SLICE_DURATION_MS, runSteps, runStepsInSlices } from '@/domain/scheduling/steps';
import { readDirectoryCache, writeDirectoryCache } from '@/lib/directory/directory-cache';
import { listenToMemberChanges, type MemberChanges } from '@/lib/directory/listen-to-member-changes';
import { createMemberLoader } from '@/lib/directory/member-loader';
import { mergeMembers, type MemberCollection, type MembersById } from '@/lib/directory/merge-members';
import type { LiveQueryRegistry } from '@/lib/live-queries/live-query-registry';
import type { MemberContext } from '@/lib/session/member-context';

export interface DirectoryState extends MemberCollection {
  /** While false, the collection holds only the members that `loadMembers` has loaded. */
  isComplete: boolean;
}

export interface Directory {
  store: StoreApi<DirectoryState>;
  /** Loads these members ahead of the rest: synchronously from storage, or else from the server. */
  loadMembers(memberIds: readonly string[]): void;
  stop(): void;
}

/**
 * Loads the stored member directory in the background and keeps it current. A start reads only the changes since
 * the last one. `onSync` follows each change from the server.
 */
export function startDirectory(
  context: MemberContext,
  liveQueries: LiveQueryRegistry,
  onSync: (membersById: MembersById, previousMembersById: MembersById) => void,
): Directory {
  const { storage, crashReporter } = context;
  const store = createStore<DirectoryState>(() => ({
    membersById: new Map(),
    sortedMembers: [],
    isComplete: false,
  }));
  const memberLoader = createMemberLoader(context, addMembers);
  const unsavedIds = new Set<string>();
  let newestUpdatedAt = 0;
  let isStopped = false;
  let stopListener: (() => void) | undefined;
  let pendingSave = Promise.resolve();
  let pendingUpdate = restoreDirectory().catch(crashReporter.reportError);

  function mergeInSlices(members: readonly DirectoryMember[]): Promise<MemberCollection> {
    return runStepsInSlices(
      mergeMembers(store.getState().membersById, members),
      BACKGROUND_SLICE_DURATION_MS,
    );
  }

  function publishComplete(collection: MemberCollection): void {
    memberLoader.stop();
    store.setState({ ...collection, isComplete: true });
  }

  async function restoreDirectory(): Promise<void> {
    const cache = await runStepsInSlices(readDirectoryCache(storage), BACKGROUND_SLICE_DURATION_MS);
    if (isStopped) return;

    const isStored = cache.members.some(({ id }) => id === context.memberId);
    newestUpdatedAt = isStored ? cache.cursor : 0;
    stopListener = listenToMemberChanges(context, liveQueries, newestUpdatedAt, (changes) => {
      pendingUpdate = pendingUpdate.then(() => applyChanges(changes)).catch(crashReporter.reportError);
    });
    if (isStored) publishComplete(await mergeInSlices(cache.members));
  }

  async function applyChanges({ members, cursor }: MemberChanges): Promise<void> {
    if (members.length === 0) return;

    const previousMembersById = store.getState().membersById;
    const collection = await mergeInSlices(members);
    if (isStopped) return;

    for (const { id } of members) unsavedIds.add(id);
    newestUpdatedAt = Math.max(newestUpdatedAt, cursor);
    publishComplete(collection);
    onSync(collection.membersById, previousMembersById);
    pendingSave = pendingSave.then(saveCache);
  }

  async function saveCache(): Promise<void> {
    const changedIds = [...unsavedIds];
    const cursor = Math.min(newestUpdatedAt, getCommitWatermark(Date.now()));
    unsavedIds.clear();
    try {
      await writeDirectoryCache(storage, store.getState().membersById.values(), changedIds, cursor);
    } catch (error) {
      for (const id of changedIds) unsavedIds.add(id);
      crashReporter.reportError(error);
    }
  }

  function addMembers(members: readonly DirectoryMember[]): void {
    const { membersById, isComplete } = store.getState();
    if (isComplete || members.length === 0) return;
    store.setState(runSteps(mergeMembers(membersById, members)));
  }

  function stop(): void {
    isStopped = true;
    memberLoader.stop();
    stopListener?.();
  }

  return { store, loadMembers: memberLoader.loadMembers, stop };
}
