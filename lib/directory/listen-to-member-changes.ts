import { limit, onSnapshot, orderBy, Timestamp, where } from 'firebase/firestore';

import { toDirectoryMember, type DirectoryMember } from '@/domain/directory/directory-member';
import { fromDirectoryRow } from '@/domain/directory/directory-row';
import { DOWNLOAD_THRESHOLD, downloadDirectoryContract } from '@/domain/directory/directory-sync';
import { RefusalError } from '@/domain/errors/refusal-error';
import { memberSchema } from '@/domain/members/member';
import { callFunction } from '@/lib/callables/call-function';
import { reportAppFault } from '@/lib/crash-reports/report-app-fault';
import { isPermissionDenied } from '@/lib/errors/firebase-error-code';
import { parseOrReport } from '@/lib/firestore/parse-or-report';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import type { LiveQueryRegistry } from '@/lib/live-queries/live-query-registry';
import type { MemberContext } from '@/lib/session/member-context';

const RETRY_DELAY_MS = 10_000;

export interface MemberChanges {
  members: DirectoryMember[];
  /** With `members` applied, the directory holds every committed write up to this `updatedAt`. */
  cursor: number;
}

/** After a failure the result is empty, so that the listener reads the backlog: revoking access depends on it. */
async function downloadBacklog(context: MemberContext, cursor: number): Promise<MemberChanges> {
  try {
    const { rows, nextCursor } = await callFunction(context, downloadDirectoryContract, { cursor });
    return { members: rows.map(fromDirectoryRow), cursor: nextCursor };
  } catch (error) {
    if (!(error instanceof RefusalError)) reportAppFault(context.crashReporter, error);
    return { members: [], cursor };
  }
}

/**
 * Reports the members whose `updatedAt` follows `initialCursor`, then each later change. A large backlog is
 * downloaded from a callable, because the Firestore SDK spends over a millisecond of the JS thread per document.
 */
export function listenToMemberChanges(
  context: MemberContext,
  liveQueries: LiveQueryRegistry,
  initialCursor: number,
  onChanges: (changes: MemberChanges) => void,
): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  // The cursor stays before an unreadable member, so that a later version of the app reads them.
  let maxCursor = Infinity;
  let unsubscribe = startListener();

  async function resumeAfterDownload(): Promise<void> {
    // The download would compete with the screen that is opening.
    await liveQueries.waitUntilLoaded();
    if (isStopped) return;
    const backlog = await downloadBacklog(context, initialCursor);
    if (!isStopped) unsubscribe = startListener(backlog);
  }

  /** The first listener is limited, and only detects a backlog. The next one continues from `backlog`. */
  function startListener(backlog?: MemberChanges): () => void {
    const isLimited = backlog === undefined;
    let { members, cursor } = backlog ?? { members: [], cursor: initialCursor };
    const source = queryOrganisation(
      context,
      'members',
      where('updatedAt', '>', Timestamp.fromMillis(cursor)),
      orderBy('updatedAt'),
      ...(isLimited ? [limit(DOWNLOAD_THRESHOLD)] : []),
    );
    return onSnapshot(
      source,
      { includeMetadataChanges: true },
      (snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          if (type === 'removed') continue;
          const member = parseOrReport(doc, memberSchema, context.crashReporter);
          if (member) {
            members.push(toDirectoryMember(member));
            cursor = Math.max(cursor, member.updatedAt);
          } else {
            maxCursor = Math.min(maxCursor, Math.floor(doc.get('updatedAt').toMillis()) - 1);
          }
        }
        // A fromCache snapshot may be incomplete, and the cursor must not pass a member that it lacks.
        if (snapshot.metadata.fromCache) return;

        if (isLimited && snapshot.size === DOWNLOAD_THRESHOLD) {
          unsubscribe();
          void resumeAfterDownload();
        } else {
          onChanges({ members, cursor: Math.min(cursor, maxCursor) });
          members = [];
        }
      },
      (error) => {
        if (!isPermissionDenied(error)) context.crashReporter.reportError(error);
        retryTimer = setTimeout(() => (unsubscribe = startListener()), RETRY_DELAY_MS);
      },
    );
  }

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
