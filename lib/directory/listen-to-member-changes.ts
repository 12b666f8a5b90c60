import { onSnapshot, orderBy, Timestamp, where } from 'firebase/firestore';

import { memberSchema, type Member } from '@/domain/members/member';
import { parseDocument } from '@/domain/validation/parse-document';
import { isPermissionDenied } from '@/lib/errors/firebase-error-code';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import type { MemberContext } from '@/lib/session/member-context';

const RETRY_DELAY_MS = 10_000;

/** Reports the members whose `updatedAt` follows `cursor`, then each later change. */
export function listenToMemberChanges(
  context: MemberContext,
  cursor: number,
  onChanges: (members: Member[]) => void,
): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = startListener();

  function startListener(): () => void {
    let unreportedMembers: Member[] = [];
    return onSnapshot(
      queryOrganisation(
        context,
        'members',
        where('updatedAt', '>', Timestamp.fromMillis(cursor)),
        orderBy('updatedAt'),
      ),
      { includeMetadataChanges: true },
      (snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          if (type !== 'removed') unreportedMembers.push(parseDocument(doc, memberSchema));
        }
        // A fromCache snapshot may be incomplete, and the cursor must not pass a member that it lacks.
        if (snapshot.metadata.fromCache) return;
        onChanges(unreportedMembers);
        unreportedMembers = [];
      },
      (error) => {
        if (!isPermissionDenied(error)) context.crashReporter.reportError(error);
        retryTimer = setTimeout(() => (unsubscribe = startListener()), RETRY_DELAY_MS);
      },
    );
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
