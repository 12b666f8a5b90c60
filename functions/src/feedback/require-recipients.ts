import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember, type Member } from '@/domain/members/member';

import { findMembers } from '../members/member-reads';

/** Refuses unless every id is an invited or active colleague of `sender`. */
export async function requireRecipients(
  transaction: Transaction,
  sender: Member,
  recipientIds: readonly string[],
): Promise<void> {
  if (recipientIds.includes(sender.id)) {
    throw new RefusalError('recipient_is_sender', `recipientIds contains the caller ${sender.id}`);
  }
  const recipients = (await findMembers(sender.orgId, recipientIds, transaction)).filter(isAvailableMember);
  const unavailableId = recipientIds.find((id) => !recipients.some((recipient) => recipient.id === id));
  if (unavailableId) {
    throw new RefusalError(
      'recipient_unavailable',
      `Recipient ${unavailableId} is neither invited nor active`,
    );
  }
}
