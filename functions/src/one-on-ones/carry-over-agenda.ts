import { carryOverAgendaContract } from '@/domain/one-on-ones/contracts';

import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import { listActiveNotes, requireCurrentPair, requirePairScope, writePairNotes } from './pair-notes';

export const carryOverAgenda = defineMemberCallable(
  carryOverAgendaContract,
  {},
  async ({ pairId }, caller) => {
    const scope = await requirePairScope(pairId, caller);
    await firestore.runTransaction(async (transaction) => {
      await requireCurrentPair(transaction, scope);
      const notes = await listActiveNotes(transaction, scope);
      writePairNotes(transaction, scope, notes, notes);
    });
    return null;
  },
);
