import * as z from 'zod/mini';

import type { Feedback } from '@/domain/feedback/feedback';
import type { Recognition } from '@/domain/recognition/recognition';

export const EVENT_FIELDS = [
  'feedbackGiven',
  'feedbackReceived',
  'recognitionGiven',
  'recognitionReceived',
] as const;

/** `time` is in epoch milliseconds, so an entry does not depend on the organisation's time zone. */
const entrySchema = z.object({ id: z.string(), time: z.number(), valueTag: z.optional(z.string()) });
const entriesSchema = z._default(z.array(entrySchema), () => []);

/**
 * One member's events in one UTC year. Every array is a set that only grows, so writes can be repeated
 * and reordered: a deletion adds the recognition's id to `deletedRecognitionIds` and removes no entry.
 */
export const memberEventsSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  memberId: z.string(),
  feedbackGiven: entriesSchema,
  feedbackReceived: entriesSchema,
  recognitionGiven: entriesSchema,
  recognitionReceived: entriesSchema,
  deletedRecognitionIds: z._default(z.array(z.string()), () => []),
});

export type MemberEvents = z.infer<typeof memberEventsSchema>;
export type EventField = (typeof EVENT_FIELDS)[number];
export type EventEntry = z.infer<typeof entrySchema>;

type SourceEvent = Pick<Feedback, 'id' | 'orgId' | 'fromId' | 'createdAt'>;

export interface SourceEvents {
  feedback?: readonly (SourceEvent & Pick<Feedback, 'toId'>)[];
  recognition?: readonly (SourceEvent & Pick<Recognition, 'recipientIds' | 'valueTag'>)[];
  deletedRecognition?: SourceEvents['recognition'];
}

export function getUtcYear(time: number): number {
  return new Date(time).getUTCFullYear();
}

export function getMemberEventsId(memberId: string, year: number): string {
  return `${memberId}_${year}`;
}

/** Returns the documents that record `sources`: one for each member and year. */
export function groupEventsByMember(sources: SourceEvents): MemberEvents[] {
  const documentsById = new Map<string, MemberEvents>();

  function getDocument(memberId: string, { orgId, createdAt }: SourceEvent): MemberEvents {
    const id = getMemberEventsId(memberId, getUtcYear(createdAt));
    const document = documentsById.get(id) ?? memberEventsSchema.parse({ id, orgId, memberId });
    documentsById.set(id, document);
    return document;
  }

  for (const event of sources.feedback ?? []) {
    const entry = { id: event.id, time: event.createdAt };
    getDocument(event.fromId, event).feedbackGiven.push(entry);
    getDocument(event.toId, event).feedbackReceived.push(entry);
  }
  for (const event of sources.recognition ?? []) {
    const entry = { id: event.id, time: event.createdAt };
    const receipt = event.valueTag === null ? entry : { ...entry, valueTag: event.valueTag };
    getDocument(event.fromId, event).recognitionGiven.push(entry);
    for (const id of event.recipientIds) getDocument(id, event).recognitionReceived.push(receipt);
  }
  for (const event of sources.deletedRecognition ?? []) {
    for (const id of [event.fromId, ...event.recipientIds]) {
      getDocument(id, event).deletedRecognitionIds.push(event.id);
    }
  }
  return [...documentsById.values()];
}

/** Returns those of `sources` that change a count, given their senders' stored documents. A repeated event does not. */
export function selectUncountedEvents(sources: SourceEvents, stored: readonly MemberEvents[]): SourceEvents {
  function getState(
    { id, fromId, createdAt }: SourceEvent,
    field: EventField,
  ): { isRecorded: boolean; isDeleted: boolean } {
    const document = stored.find((item) => item.id === getMemberEventsId(fromId, getUtcYear(createdAt)));
    return {
      isRecorded: document?.[field].some((entry) => entry.id === id) ?? false,
      isDeleted: document?.deletedRecognitionIds.includes(id) ?? false,
    };
  }

  return {
    feedback: sources.feedback?.filter((event) => !getState(event, 'feedbackGiven').isRecorded),
    recognition: sources.recognition?.filter((event) => {
      const { isRecorded, isDeleted } = getState(event, 'recognitionGiven');
      return !isRecorded && !isDeleted;
    }),
    deletedRecognition: sources.deletedRecognition?.filter((event) => {
      const { isRecorded, isDeleted } = getState(event, 'recognitionGiven');
      return isRecorded && !isDeleted;
    }),
  };
}

/** Returns the entries of `field`, without deleted recognition. */
export function listEntries(document: MemberEvents, field: EventField): EventEntry[] {
  // Clients choose the ids, so a feedback can have the same one as a deleted recognition.
  if (field === 'feedbackGiven' || field === 'feedbackReceived') return document[field];
  const deletedIds = new Set(document.deletedRecognitionIds);
  return document[field].filter(({ id }) => !deletedIds.has(id));
}
