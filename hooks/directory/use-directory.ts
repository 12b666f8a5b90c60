import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/session-context';
import { createUnknownMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { isAvailableMember } from '@/domain/members/member';
import type { DirectoryState } from '@/stores/directory-store';

export function useIsDirectoryComplete(): boolean {
  return useStore(useSession().directory.store, ({ isComplete }) => isComplete);
}

/**
 * Loads `memberIds` ahead of the rest of the directory. Only the parts of Home need it: `DirectoryGuard` makes
 * every other screen wait. Until it returns true, the other hooks may lack these members.
 */
export function useAreMembersLoaded(memberIds: readonly string[]): boolean {
  const { directory } = useSession();
  const areLoaded = useStore(
    directory.store,
    ({ isComplete, membersById }) => isComplete || memberIds.every((id) => membersById.has(id)),
  );
  // Stored members arrive synchronously, so a layout effect shows them in the first frame.
  useLayoutEffect(() => {
    if (!areLoaded) directory.loadMembers(memberIds);
  }, [areLoaded, directory, memberIds]);
  return areLoaded;
}

export function useMembersById(): DirectoryState['membersById'] {
  return useStore(useSession().directory.store, (state) => state.membersById);
}

export function useOptionalMember(memberId: string | null | undefined): DirectoryMember | undefined {
  return useStore(useSession().directory.store, ({ membersById }) => membersById.get(memberId ?? ''));
}

/** Renders again only when this member changes. */
export function useMember(memberId: string): DirectoryMember {
  return useOptionalMember(memberId) ?? createUnknownMember(memberId);
}

export function useMembers(memberIds: readonly string[]): DirectoryMember[] {
  const members = useStore(
    useSession().directory.store,
    useShallow(({ membersById }) => memberIds.map((id) => membersById.get(id))),
  );
  return memberIds.map((id, index) => members[index] ?? createUnknownMember(id));
}

/** Returns every member who is not deleted, by name. */
export function useAllMembers(): readonly DirectoryMember[] {
  return useStore(useSession().directory.store, ({ sortedMembers }) => sortedMembers);
}

/** Returns `memberIds` by name, with deleted members last. It filters the directory's order and does not sort. */
export function useSortedMembers(memberIds: readonly string[]): DirectoryMember[] {
  const idSet = new Set(memberIds);
  const currentMembers = useAllMembers().filter(({ id }) => idSet.has(id));
  return [...currentMembers, ...useMembers(memberIds).filter(({ status }) => status === 'deleted')];
}

/** Returns the invited and active members, by name. */
export function useAvailableMembers(): DirectoryMember[] {
  return useAllMembers().filter(isAvailableMember);
}

/** Returns the invited and active direct reports of `managerId`, by name. */
export function useReports(managerId: string): DirectoryMember[] {
  return useAllMembers().filter((member) => member.managerId === managerId && isAvailableMember(member));
}
