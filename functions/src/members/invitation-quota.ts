import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getCalendarDate } from '@/domain/dates/calendar-date';
import type { Organisation } from '@/domain/organisations/organisation';

import { firestore } from '../platform/firebase';
import { dailyInvitationLimit } from '../platform/parameters';

interface InvitationQuota {
  id: string;
  /** The e-mails that the organisation may still send today. */
  availableCount: number;
  consume(count: number): void;
}

export async function readInvitationQuota(
  transaction: Transaction,
  { id: orgId, timeZone }: Organisation,
): Promise<InvitationQuota> {
  const id = `${orgId}_${getCalendarDate(Date.now(), timeZone)}`;
  const snapshot = await transaction.get(firestore.collection('invitationQuotas').doc(id));
  return {
    id,
    availableCount: Math.max(0, dailyInvitationLimit.value() - (snapshot.get('usedCount') ?? 0)),
    consume(count) {
      transaction.set(snapshot.ref, { orgId, usedCount: FieldValue.increment(count) }, { merge: true });
    },
  };
}
