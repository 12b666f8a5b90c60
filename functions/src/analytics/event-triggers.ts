import {
  groupEventsByMember,
  selectUncountedEvents,
  type SourceEvents,
} from '@/domain/analytics/member-events';
import { countEventsByPeriod } from '@/domain/analytics/organisation-events';
import type { Feedback } from '@/domain/feedback/feedback';
import { parseDocument } from '@/domain/validation/parse-document';

import { firestore } from '../platform/firebase';
import type { CreateEvent, WriteEvent } from '../platform/triggers';
import { advanceRevisions, readManagerIds } from './advance-revisions';
import {
  feedbackSourceSchema,
  mergeMemberEvents,
  readMemberEvents,
  recognitionSourceSchema,
} from './member-events';
import { refreshMemberStatistics } from './member-statistics';
import { addOrganisationEvents } from './organisation-events';

/** `sources` holds one event. Its sender's document is the idempotency record for the organisation's counts. */
function recordEvent(
  { fromId, createdAt }: Pick<Feedback, 'fromId' | 'createdAt'>,
  sources: SourceEvents,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const stored = await readMemberEvents(
      [fromId],
      { startTime: createdAt, endTime: createdAt + 1 },
      transaction,
    );
    mergeMemberEvents(transaction, groupEventsByMember(sources));
    addOrganisationEvents(transaction, countEventsByPeriod(selectUncountedEvents(sources, stored)));
  });
}

export async function recordFeedbackEvent({ data }: CreateEvent): Promise<void> {
  if (!data) return;
  const feedback = parseDocument(data, feedbackSourceSchema);
  await recordEvent(feedback, { feedback: [feedback] });
  await advanceRevisions(feedback.orgId, await readManagerIds([feedback.fromId, feedback.toId]));
}

export async function recordRecognitionEvent({ data }: WriteEvent): Promise<void> {
  // An update only adds applause.
  if (!data || data.before.exists === data.after.exists) return;

  const isDeleted = data.before.exists;
  const recognition = parseDocument(isDeleted ? data.before : data.after, recognitionSourceSchema);
  const { orgId, fromId, recipientIds } = recognition;
  await recordEvent(
    recognition,
    isDeleted ? { deletedRecognition: [recognition] } : { recognition: [recognition] },
  );
  await refreshMemberStatistics(orgId, recipientIds, recognition.createdAt);
  await advanceRevisions(orgId, await readManagerIds([fromId, ...recipientIds]));
}
