import { millisecondsInDay } from 'date-fns/constants';

import {
  EVENT_FIELDS,
  groupEventsByMember,
  selectUncountedEvents,
  type MemberEvents,
} from '@/domain/analytics/member-events';
import { countEventsByPeriod } from '@/domain/analytics/organisation-events';

import {
  feedbackSourceSchema,
  mergeMemberEvents,
  readMemberEvents,
  recognitionSourceSchema,
} from '../analytics/member-events';
import { addOrganisationEvents } from '../analytics/organisation-events';
import { listDocuments, queryOrganisation } from '../platform/documents';
import type { Migration } from './migration';

/** The 12-month trend starts at most this long ago, in any time zone. */
const HISTORY_MS = 368 * millisecondsInDay;

function hasAllEntries(stored: MemberEvents | undefined, expected: MemberEvents): boolean {
  return EVENT_FIELDS.every((field) => {
    const storedIds = new Set(stored?.[field].map(({ id }) => id));
    return expected[field].every(({ id }) => storedIds.has(id));
  });
}

export const recordMemberEvents: Migration = {
  version: 8,
  description: 'Record each member’s feedback and recognition of the last year for analytics',
  collection: 'members',
  async migrateDocument(member, transaction) {
    const orgId: string = member.get('orgId');
    const range = { startTime: Date.now() - HISTORY_MS, endTime: Date.now() + millisecondsInDay };
    const startTime = new Date(range.startTime);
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

    const stored = await readMemberEvents([member.id], range, transaction);
    const isComplete = documents.every((document) =>
      hasAllEntries(
        stored.find(({ id }) => id === document.id),
        document,
      ),
    );
    if (isComplete) return false;

    mergeMemberEvents(transaction, documents);
    const sentEvents = selectUncountedEvents(
      { feedback: feedbackGiven, recognition: recognitionGiven },
      stored,
    );
    addOrganisationEvents(transaction, countEventsByPeriod(sentEvents));
    return true;
  },
};
