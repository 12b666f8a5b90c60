import { Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { toDirectoryMember } from '@/domain/directory/directory-member';
import { toDirectoryRow, type DirectoryRow } from '@/domain/directory/directory-row';
import { downloadDirectoryContract, getSettledTime } from '@/domain/directory/directory-sync';
import { memberSchema } from '@/domain/members/member';
import { parseDocument } from '@/domain/validation/parse-document';

import { defineMemberCallable } from '../platform/callables';
import { queryOrganisation } from '../platform/documents';

export const downloadDirectory = defineMemberCallable(
  downloadDirectoryContract,
  // The default of 80 would exhaust an instance's memory when a whole office signs in.
  { concurrency: 8 },
  async ({ cursor }, { orgId }) => {
    const nextCursor = Math.max(cursor, getSettledTime(Date.now()));
    const snapshots = queryOrganisation('members', orgId)
      .where('updatedAt', '>', Timestamp.fromMillis(cursor))
      .where('updatedAt', '<=', Timestamp.fromMillis(nextCursor))
      .stream() as unknown as AsyncIterable<QueryDocumentSnapshot>;

    const rows: DirectoryRow[] = [];
    for await (const snapshot of snapshots) {
      rows.push(toDirectoryRow(toDirectoryMember(parseDocument(snapshot, memberSchema))));
    }
    return { rows, nextCursor };
  },
);
