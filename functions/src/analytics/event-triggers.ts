import { groupEventsByMember, type SourceEvents } from '@/domain/analytics/member-events';
import { parseDocument } from '@/domain/validation/parse-document';

import { firestore } from '../platform/firebase';
import type { CreateEvent, WriteEvent } from '../platform/triggers';
import { advanceRevisions, readManagerIds } from './advance-revisions';
import { feedbackSourceSchema, mergeMemberEvents, recognitionSourceSchema } from './member-events';

async function recordEvents(orgId: string, sources: SourceEvents): Promise<void> {
  const documents = groupEventsByMember(sources);
  const batch = firestore.batch();
  mergeMemberEvents(batch, documents);
  const [result] = await batch.commit();

  await advanceRevisions({
    orgId,
    managerIds: await readManagerIds(documents.map(({ memberId }) => memberId)),
    // A team's figures change with this write, which follows the event.
    changedAt: result?.writeTime,
  });
}

export async function recordFeedbackEvent({ data }: CreateEvent): Promise<void> {
  if (!data) return;
  const feedback = parseDocument(data, feedbackSourceSchema);
  await recordEvents(feedback.orgId, { feedback: [feedback] });
}

export async function recordRecognitionEvent({ data }: WriteEvent): Promise<void> {
  // An update only adds applause.
  if (!data || data.before.exists === data.after.exists) return;

  const isDeleted = data.before.exists;
  const recognition = parseDocument(isDeleted ? data.before : data.after, recognitionSourceSchema);
  await recordEvents(
    recognition.orgId,
    isDeleted ? { deletedRecognition: [recognition] } : { recognition: [recognition] },
  );
}
