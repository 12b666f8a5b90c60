import { millisecondsInDay } from 'date-fns/constants';

import {
  EVENT_FIELDS,
  groupEventsByMember,
  memberEventsSchema,
  type MemberEvents,
} from '@/domain/analytics/member-events';
import { parseDocument } from '@/domain/validation/parse-document';

import {
  feedbackSourceSchema,
  getMemberEventsReference,
  mergeMemberEvents,
  recognitionSourceSchema,
} from '../analytics/member-events';
import { listDocuments, queryOrganisation } from '../platform/documents';
import type { Migration } from './migration';

/** The 12-month trend starts at most this long ago, in any time zone. */
const HISTORY_MS = 368 * millisecondsInDay;

function hasAllEntries(stored: MemberEvents, expected: MemberEvents): boolean {
  return EVENT_FIELDS.every((field) => {
    const storedIds = new Set(stored[field].map(({ id }) => id));
    return expected[field].every(({ id }) => storedIds.has(id));
  });
}

export const recordMemberEvents: Migration = {
  version: 8,
  description: 'Record each member’s feedback and recognition of the last year for team analytics',
  collection: 'members',
  async migrateDocument(member, transaction) {
    const orgId: string = member.get('orgId');
    const startTime = new Date(Date.now() - HISTORY_MS);
    const feedback = queryOrganisation('feedback', orgId).where('createdAt', '>=', startTime);
    const recognition = queryOrganisation('recognition', orgId).where('createdAt', '>=', startTime);

    const [feedbackGiven, feedbackReceived, recognitionGiven, recognitionReceived] = await Promise.all([
      listDocuments(feedback.where('fromId', '==', member.id), feedbackSourceSchema, transaction),
      listDocuments(feedback.where('toId', '==', member.id), feedbackSourceSchema, transaction),
      listDocuments(recognition.where('fromId', '==', member.id), recognitionSourceSchema, transaction),
      listDocuments(
        recognition.where('recipientIds', 'array-contains', member.id),
        recognitionSourceSchema,
        transaction,
      ),
    ]);
    const documents = groupEventsByMember({
      feedback: [...feedbackGiven, ...feedbackReceived],
      recognition: [...recognitionGiven, ...recognitionReceived],
    }).filter(({ memberId }) => memberId === member.id);

    const incompleteDocuments: MemberEvents[] = [];
    for (const document of documents) {
      const stored = await transaction.get(getMemberEventsReference(document.id));
      const isComplete = stored.exists && hasAllEntries(parseDocument(stored, memberEventsSchema), document);
      if (!isComplete) incompleteDocuments.push(document);
    }
    mergeMemberEvents(transaction, incompleteDocuments);
    return incompleteDocuments.length > 0;
  },
};
