import { documentId, onSnapshot, where } from 'firebase/firestore';

import { MAX_IN_FILTER_SIZE, splitIntoBatches } from '@/domain/collections/split-into-batches';
import { toDirectoryMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { memberSchema } from '@/domain/members/member';
import { reportAppFault } from '@/lib/crash-reports/report-app-fault';
import { parseOrReport } from '@/lib/firestore/parse-or-report';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import type { MemberContext } from '@/lib/session/member-context';

import { readStoredMember } from './directory-cache';

export interface MemberLoader {
  /** Loads each member once: synchronously from storage, or else from the server. */
  loadMembers(memberIds: readonly string[]): void;
  stop(): void;
}

/** It reads through listeners, because the SDK resumes those after a lost connection. */
export function createMemberLoader(
  context: MemberContext,
  onMembers: (members: DirectoryMember[]) => void,
): MemberLoader {
  const { storage, crashReporter } = context;
  const requestedIds = new Set<string>();
  const unstoredIds: string[] = [];
  const unsubscribers: (() => void)[] = [];
  let isStopped = false;

  function listenToMembers(memberIds: string[]): () => void {
    return onSnapshot(
      queryOrganisation(context, 'members', where(documentId(), 'in', memberIds)),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        if (metadata.fromCache) return;
        const members = docs.flatMap(
          (document) => parseOrReport(document, memberSchema, crashReporter) ?? [],
        );
        onMembers(members.map(toDirectoryMember));
      },
      (error) => reportAppFault(crashReporter, error),
    );
  }

  function listenToUnstoredMembers(): void {
    if (isStopped) return;
    unsubscribers.push(...splitIntoBatches(unstoredIds.splice(0), MAX_IN_FILTER_SIZE).map(listenToMembers));
  }

  return {
    loadMembers(memberIds) {
      const storedMembers: DirectoryMember[] = [];
      for (const id of memberIds) {
        if (requestedIds.has(id)) continue;
        requestedIds.add(id);
        const member = readStoredMember(storage, id);
        if (member) storedMembers.push(member);
        else unstoredIds.push(id);
      }
      onMembers(storedMembers);
      // The microtask lets the components of one commit share a listener.
      Promise.resolve().then(listenToUnstoredMembers).catch(crashReporter.reportError);
    },
    stop() {
      isStopped = true;
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
    },
  };
}
