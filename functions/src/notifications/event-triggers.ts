import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';

import type { NotificationKind } from '@/domain/notifications/notification';

import { deleteMatchingDocuments } from '../platform/bulk-writes';
import { queryOrganisation } from '../platform/documents';
import { filterAvailableMemberIds } from './available-members';
import { sendNotifications } from './send-notifications';

// A trigger can arrive after its recipient was deleted, and must then store nothing about them.
async function notifyRecipients(
  kind: NotificationKind,
  source: DocumentSnapshot,
  recipientIds: readonly string[],
): Promise<void> {
  const orgId: string = source.get('orgId');
  await sendNotifications(
    (await filterAvailableMemberIds(orgId, recipientIds)).map((recipientId) => ({
      orgId,
      recipientId,
      kind,
      actorId: source.get('fromId'),
      targetId: source.id,
      eventKey: source.id,
    })),
  );
}

export const notifyFeedbackRecipient = onDocumentCreated(
  { document: 'feedback/{id}', retry: true },
  async ({ data: feedback }) => {
    if (feedback) await notifyRecipients('feedback_received', feedback, [feedback.get('toId')]);
  },
);

export const notifyRecognitionRecipients = onDocumentCreated(
  { document: 'recognition/{id}', retry: true },
  async ({ data: recognition }) => {
    if (!recognition) return;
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
  },
);

export const notifyManagerChange = onDocumentUpdated(
  { document: 'members/{id}', retry: true },
  async ({ id: eventId, data }) => {
    // An invited member has not seen their previous manager yet.
    if (data?.after.get('status') !== 'active') return;
    const managerId: string | null = data.after.get('managerId');
    if (managerId === data.before.get('managerId')) return;

    await sendNotifications([
      {
        orgId: data.after.get('orgId'),
        recipientId: data.after.id,
        kind: 'manager_changed',
        actorId: managerId,
        targetId: managerId,
        eventKey: eventId,
      },
    ]);
  },
);
