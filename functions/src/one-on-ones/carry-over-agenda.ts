import { carryOverAgendaContract } from '@/domain/one-on-ones/contracts';

import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import { advancePair } from './pair-transitions';
import { readPairState, requireCurrentPair, requirePairScope } from './read-pair';
import { writePairAndInvite } from './write-pair';

export const carryOverAgenda = defineMemberCallable(
  carryOverAgendaContract,
  {},
  async ({ pairId }, caller) => {
    const scope = await requirePairScope(pairId, caller);
    await firestore.runTransaction(async (transaction) => {
      const members = await requireCurrentPair(transaction, scope);
      const stored = await readPairState(transaction, scope);
      writePairAndInvite(transaction, scope, members, stored, advancePair(stored, scope));
    });
    return null;
  },
);
