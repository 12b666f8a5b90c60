import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { MAX_SENT_ITEM_COUNT, SEND_WINDOW_MS, sendQuotaSchema } from '@/domain/feedback/send-quota';
import type { Member } from '@/domain/members/member';

import { findDocument } from '../platform/documents';
import { firestore } from '../platform/firebase';

/** Counts one item against the sender's limit, or refuses. It writes, so call it after the transaction's reads. */
export async function consumeSendQuota(transaction: Transaction, { id, orgId }: Member): Promise<void> {
  const quota = await findDocument({ collection: 'sendQuotas', id, orgId }, sendQuotaSchema, transaction);
  const reference = firestore.collection('sendQuotas').doc(id);

  if (!quota || Date.now() >= quota.windowStartedAt + SEND_WINDOW_MS) {
    transaction.set(reference, {
      orgId,
      windowStartedAt: FieldValue.serverTimestamp(),
      itemCount: 1,
      lastFeedbackId: null,
    });
  } else if (quota.itemCount < MAX_SENT_ITEM_COUNT) {
    transaction.update(reference, { itemCount: quota.itemCount + 1 });
  } else {
    throw new RefusalError(
      'send_limit_reached',
      `Member ${id} has sent ${quota.itemCount} items in this window`,
    );
  }
}
