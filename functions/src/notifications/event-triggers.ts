import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { NotificationKind } from '@/domain/notifications/notification';

import { deleteMatchingDocuments } from '../platform/bulk-writes';
import { queryOrganisation } from '../platform/documents';
import type { CreateEvent, WriteEvent } from '../platform/triggers';
import { notifyAvailableMembers } from './notify-available-members';

async function notifyRecipients(
  kind: NotificationKind,
  source: DocumentSnapshot,
  recipientIds: readonly string[],
): Promise<void> {
  await notifyAvailableMembers(recipientIds, {
    orgId: source.get('orgId'),
    kind,
    actorId: source.get('fromId'),
    targetId: source.id,
    eventKey: source.id,
  });
}

export async function notifyFeedbackRecipient({ data: feedback }: CreateEvent): Promise<void> {
  if (feedback) await notifyRecipients('feedback_received', feedback, [feedback.get('toId')]);
}

export async function notifyRecognitionRecipients({ data }: WriteEvent): Promise<void> {
  if (!data || data.before.exists) return;
  const recognition = data.after;
  if ((await recognition.ref.get()).exists) {
    await notifyRecipients('recognition_received', recognition, recognition.get('recipientIds'));
  }

  // deleteRecognition misses the notifications that are written while it runs.
  if ((await recognition.ref.get()).exists) return;
  await deleteMatchingDocuments(
    queryOrganisation('notifications', recognition.get('orgId'))
      .where('kind', '==', 'recognition_received')
      .where('targetId', '==', recognition.id),
  );
}
