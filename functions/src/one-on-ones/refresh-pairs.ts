import { Timestamp } from 'firebase-admin/firestore';

import { isAvailableMember, memberSchema } from '@/domain/members/member';
import { isCurrentPair } from '@/domain/one-on-ones/pair';
import { parseDocument } from '@/domain/validation/parse-document';

import { queryOrganisation } from '../platform/documents';
import { firestore } from '../platform/firebase';
import type { SweepTask } from '../platform/sweep';
import type { UpdateEvent } from '../platform/triggers';
import { advancePair, closePair } from './pair-transitions';
import { forEachDocument } from './for-each-document';
import { findPairMembers, getPairScope, readPairState } from './read-pair';
import { writePairAndInvite } from './write-pair';

/** Advances a current pair and closes an ended one. It reads only the current state, so it is idempotent. */
async function refreshPair(pairId: string, orgId: string, now: number): Promise<void> {
  const scope = await getPairScope(pairId, orgId, now);
  await firestore.runTransaction(async (transaction) => {
    const members = await findPairMembers(scope, transaction);
    if (!members) return;

    const stored = await readPairState(transaction, scope);
    const state = isCurrentPair(...members) ? advancePair(stored, scope) : closePair(stored, scope.today);
    writePairAndInvite(transaction, scope, members, stored, state);
  });
}

/** Continues each series whose nearest date has passed. */
export const continueRepeats: SweepTask = {
  intervalMinutes: 15,
  run: (timestamp) =>
    forEachDocument(
      firestore
        .collection('oneOnOnes')
        .where('refreshAt', '<=', Timestamp.fromMillis(timestamp))
        .select('orgId'),
      (document) => refreshPair(document.id, document.get('orgId'), timestamp),
    ),
};

/** Cancels the calendar events of a pair whose reporting line has ended. */
export async function closeEndedPairs({ data }: UpdateEvent): Promise<void> {
  if (!data) return;
  const [before, after] = [parseDocument(data.before, memberSchema), parseDocument(data.after, memberSchema)];
  const hasLeft = isAvailableMember(before) && !isAvailableMember(after);
  const hasLostManager = before.managerId !== null && before.managerId !== after.managerId;

  const memberFields = [
    ...(hasLeft || hasLostManager ? ['reportId'] : []),
    ...(hasLeft ? ['managerId'] : []),
  ];
  for (const field of memberFields) {
    await forEachDocument(
      queryOrganisation('oneOnOnes', after.orgId).where(field, '==', after.id).select(),
      ({ id }) => refreshPair(id, after.orgId, Date.now()),
    );
  }
}
