import { documentId, getDocsFromServer, where } from 'firebase/firestore';

import { MAX_IN_FILTER_SIZE, splitIntoBatches } from '@/domain/collections/split-into-batches';
import { toDirectoryMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { memberSchema } from '@/domain/members/member';
import { reportAppFault } from '@/lib/crash-reports/report-app-fault';
import { parseOrReport } from '@/lib/firestore/parse-or-report';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import type { MemberContext } from '@/lib/session/member-context';

import { readStoredMember } from './directory-cache';

async function fetchMembers(
  context: MemberContext,
  memberIds: readonly string[],
): Promise<DirectoryMember[]> {
  const snapshots = await Promise.all(
    splitIntoBatches(memberIds, MAX_IN_FILTER_SIZE).map((ids) =>
      getDocsFromServer(queryOrganisation(context, 'members', where(documentId(), 'in', ids))),
    ),
  );
  return snapshots
    .flatMap(({ docs }) => docs)
    .flatMap((document) => parseOrReport(document, memberSchema, context.crashReporter) ?? [])
    .map(toDirectoryMember);
}

/**
 * Returns a function that loads each member once: synchronously from storage, or else from the server. A failed
 * read is not repeated, because the whole directory follows.
 */
export function createMemberLoader(
  context: MemberContext,
  onMembers: (members: DirectoryMember[]) => void,
): (memberIds: readonly string[]) => void {
  const requestedIds = new Set<string>();
  const unfetchedIds: string[] = [];

  return (memberIds) => {
    const storedMembers: DirectoryMember[] = [];
    for (const id of memberIds) {
      if (requestedIds.has(id)) continue;
      requestedIds.add(id);
      const member = readStoredMember(context.storage, id);
      if (member) storedMembers.push(member);
      else unfetchedIds.push(id);
    }
    onMembers(storedMembers);

    // The microtask lets the components of one commit share a query.
    Promise.resolve()
      .then(() => fetchMembers(context, unfetchedIds.splice(0)))
      .then(onMembers)
      .catch((error: unknown) => reportAppFault(context.crashReporter, error));
  };
}
