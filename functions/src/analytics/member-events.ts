import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import {
  EVENT_FIELDS,
  getMemberEventsId,
  getUtcYear,
  listEntries,
  memberEventsSchema,
  type EventEntry,
  type EventField,
  type MemberEvents,
} from '@/domain/analytics/member-events';
import { feedbackSchema } from '@/domain/feedback/feedback';
import { recognitionSchema } from '@/domain/recognition/recognition';
import { parseDocument } from '@/domain/validation/parse-document';

import type { AtomicWriter } from '../jobs/define-job';
import { firestore } from '../platform/firebase';
import { isInTimeRange, type TimeRange } from './time-range';

const SOURCE_FIELDS = { id: true, orgId: true, fromId: true, createdAt: true } as const;

export const feedbackSourceSchema = z.pick(feedbackSchema, { ...SOURCE_FIELDS, toId: true });
export const recognitionSourceSchema = z.pick(recognitionSchema, {
  ...SOURCE_FIELDS,
  recipientIds: true,
  valueTag: true,
});

function getMemberEventsReference(id: string): DocumentReference {
  return firestore.collection('memberEvents').doc(id);
}

/** Merges `documents` into the stored ones. It reads nothing, so concurrent events do not conflict. */
export function mergeMemberEvents(writer: AtomicWriter, documents: readonly MemberEvents[]): void {
  for (const document of documents) {
    const { id, orgId, memberId } = document;
    const unions = [...EVENT_FIELDS, 'deletedRecognitionIds' as const]
      .filter((field) => document[field].length > 0)
      .map((field) => [field, FieldValue.arrayUnion(...document[field])]);
    writer.set(
      getMemberEventsReference(id),
      { orgId, memberId, ...Object.fromEntries(unions) },
      { merge: true },
    );
  }
}

/** Reads one document for each member and each year that `range` overlaps. */
export async function readMemberEvents(
  memberIds: readonly string[],
  { startTime, endTime }: TimeRange,
  transaction?: Transaction,
): Promise<MemberEvents[]> {
  const references: DocumentReference[] = [];
  for (let year = getUtcYear(startTime); year <= getUtcYear(endTime - 1); year++) {
    references.push(...memberIds.map((id) => getMemberEventsReference(getMemberEventsId(id, year))));
  }
  const snapshots = references.length > 0 ? await (transaction ?? firestore).getAll(...references) : [];
  return snapshots.filter(({ exists }) => exists).map((item) => parseDocument(item, memberEventsSchema));
}

export function listEntriesInRange(
  documents: readonly MemberEvents[],
  field: EventField,
  range: TimeRange,
): EventEntry[] {
  return documents
    .flatMap((item) => listEntries(item, field))
    .filter(({ time }) => isInTimeRange(time, range));
}

export function listRecognisedIds(documents: readonly MemberEvents[], range: TimeRange): string[] {
  return documents
    .filter((document) => listEntriesInRange([document], 'recognitionReceived', range).length > 0)
    .map(({ memberId }) => memberId);
}
