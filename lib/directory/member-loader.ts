import { doc, onSnapshot } from 'firebase/firestore';

import { toDirectoryMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { memberSchema } from '@/domain/members/member';
import { reportAppFault } from '@/lib/crash-reports/report-app-fault';
import { parseOrReport } from '@/lib/firestore/parse-or-report';
import type { MemberContext } from '@/lib/session/member-context';

import { readStoredMember } from './directory-cache';

export interface MemberLoader {
  /** Loads each member once: synchronously from storage, or else from the server. */
  loadMembers(memberIds: readonly string[]): void;
  stop(): void;
}

/** It reads through listeners, because the SDK resumes those after a lost connection. */
export function createMemberLoader(
  { firestore, storage, crashReporter }: MemberContext,
  onMembers: (members: DirectoryMember[]) => void,
): MemberLoader {
  const requestedIds = new Set<string>();
  const unsubscribers: (() => void)[] = [];
  let isStopped = false;

  function listenToMember(memberId: string): () => void {
    return onSnapshot(
      doc(firestore, 'members', memberId),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache || !snapshot.exists()) return;
        const member = parseOrReport(snapshot, memberSchema, crashReporter);
        if (member) onMembers([toDirectoryMember(member)]);
      },
      (error) => reportAppFault(crashReporter, error),
    );
  }

  return {
    loadMembers(memberIds) {
      if (isStopped) return;
      const storedMembers: DirectoryMember[] = [];
      for (const id of memberIds) {
        if (requestedIds.has(id)) continue;
        requestedIds.add(id);
        const member = readStoredMember(storage, id);
        if (member) storedMembers.push(member);
        else unsubscribers.push(listenToMember(id));
      }
      onMembers(storedMembers);
    },
    stop() {
      isStopped = true;
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
    },
  };
}
