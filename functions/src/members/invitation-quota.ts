import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';

import { getCalendarDate } from '@/domain/dates/calendar-date';
import type { Organisation } from '@/domain/organisations/organisation';

import { firestore } from '../platform/firebase';
import { dailyInvitationLimit } from '../platform/parameters';

interface QuotaReservation {
  grantedCount: number;
  /** Returns reserved e-mails that were not delivered to the quota. */
  release(unusedCount: number): Promise<void>;
}

function getQuotaReference({ id, timeZone }: Organisation): DocumentReference {
  return firestore.collection('invitationQuotas').doc(`${id}_${getCalendarDate(Date.now(), timeZone)}`);
}

/** Reserves up to `requestedCount` of the e-mails that the organisation may still send today. */
export async function reserveInvitationQuota(
  organisation: Organisation,
  requestedCount: number,
): Promise<QuotaReservation> {
  const reference = getQuotaReference(organisation);
  const grantedCount = await firestore.runTransaction(async (transaction) => {
    const usedCount: number = (await transaction.get(reference)).get('usedCount') ?? 0;
    const availableCount = Math.min(requestedCount, Math.max(0, dailyInvitationLimit.value() - usedCount));
    transaction.set(reference, { orgId: organisation.id, usedCount: usedCount + availableCount });
    return availableCount;
  });

  return {
    grantedCount,
    async release(unusedCount) {
      if (unusedCount > 0) await reference.update({ usedCount: FieldValue.increment(-unusedCount) });
    },
  };
}
