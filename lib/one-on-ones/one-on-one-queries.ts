import { doc, orderBy, where } from 'firebase/firestore';

import { noteSchema, type Note } from '@/domain/one-on-ones/note';
import { oneOnOneSchema, type OneOnOne, type Pair } from '@/domain/one-on-ones/pair';
import { getPrivateNoteId, privateNoteSchema, type PrivateNote } from '@/domain/one-on-ones/private-note';
import { queryOrganisation } from '@/lib/firestore/query-organisation';
import { createMemberCacheKey } from '@/lib/live-queries/cache-keys';
import { DEFAULT_PAGE_SIZE, type LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberContext } from '@/lib/session/member-context';

/** The current and ended pairs in which the member is the manager, or the report. */
export function createOneOnOnesQuery(
  context: MemberContext,
  memberField: 'managerId' | 'reportId',
): LiveQuery<OneOnOne> {
  return {
    cacheKey: createMemberCacheKey(`one-on-ones/${memberField}`),
    schema: oneOnOneSchema,
    source: queryOrganisation(context, 'oneOnOnes', where(memberField, '==', context.memberId)),
  };
}

/** A pair's notes, latest first. The result includes tombstones, which have `isDeleted` set. */
export function createPairNotesQuery(context: MemberContext, pair: Pair): LiveQuery<Note> {
  return {
    cacheKey: createMemberCacheKey(`pair-notes/${pair.id}`),
    schema: noteSchema,
    source: queryOrganisation(
      context,
      'notes',
      where('managerId', '==', pair.managerId),
      where('reportId', '==', pair.reportId),
      orderBy('meetingDate', 'desc'),
    ),
    pageSize: DEFAULT_PAGE_SIZE,
  };
}

export function createNoteQuery({ firestore }: MemberContext, noteId: string): LiveQuery<Note> {
  return {
    cacheKey: createMemberCacheKey(`note/${noteId}`),
    schema: noteSchema,
    source: doc(firestore, 'notes', noteId),
  };
}

/** The member's own private note on `noteId`. */
export function createPrivateNoteQuery(
  { firestore, memberId }: MemberContext,
  noteId: string,
): LiveQuery<PrivateNote> {
  return {
    cacheKey: createMemberCacheKey(`private-note/${noteId}`),
    schema: privateNoteSchema,
    source: doc(firestore, 'privateNotes', getPrivateNoteId(noteId, memberId)),
  };
}
