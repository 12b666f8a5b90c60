import { Timestamp } from 'firebase-admin/firestore';

import { toDirectoryMember } from '@/domain/directory/directory-member';
import { toDirectoryRow, type DirectoryRow } from '@/domain/directory/directory-row';
import { downloadDirectoryContract, getCommitWatermark } from '@/domain/directory/directory-sync';
import { memberSchema } from '@/domain/members/member';
import { parseDocument } from '@/domain/validation/parse-document';

import { defineMemberCallable } from '../platform/callables';
import { queryOrganisation, streamDocuments } from '../platform/documents';

export const downloadDirectory = defineMemberCallable(
  downloadDirectoryContract,
  {},
  async ({ cursor }, { orgId }) => {
    const nextCursor = Math.max(cursor, getCommitWatermark(Date.now()));
    const query = queryOrganisation('members', orgId)
      .where('updatedAt', '>', Timestamp.fromMillis(cursor))
      .where('updatedAt', '<=', Timestamp.fromMillis(nextCursor));

    const rows: DirectoryRow[] = [];
    for await (const snapshot of streamDocuments(query)) {
      rows.push(toDirectoryRow(toDirectoryMember(parseDocument(snapshot, memberSchema))));
    }
    return { rows, nextCursor };
  },
);
