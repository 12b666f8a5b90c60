import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember, memberSchema, type Member } from '@/domain/members/member';

import { findDocument } from '../platform/documents';

/** Refuses unless every id is an invited or active colleague of `sender`. */
export async function requireRecipients(
  transaction: Transaction,
  sender: Member,
  recipientIds: readonly string[],
): Promise<void> {
  if (recipientIds.includes(sender.id)) {
    throw new RefusalError('recipient_is_sender', `recipientIds contains the caller ${sender.id}`);
  }
  await Promise.all(
    recipientIds.map(async (id) => {
      const address = { collection: 'members', id, orgId: sender.orgId };
      const recipient = await findDocument(address, memberSchema, transaction);
      if (!recipient || !isAvailableMember(recipient)) {
        throw new RefusalError('recipient_unavailable', `Recipient ${id} is neither invited nor active`);
      }
    }),
  );
}
