import { listFinishedActionOwnerIds } from '@/domain/one-on-ones/note';

import type { Migration } from './migration';

/** A timeline finds a member's finished actions by this field. A note without any needs none. */
export const recordFinishedActions: Migration = {
  version: 9,
  description: 'Record who has finished an action in each 1:1 note',
  collection: 'notes',
  async migrateDocument(note, transaction) {
    const finishedActionOwnerIds = listFinishedActionOwnerIds({ agenda: note.get('agenda') });
    if (finishedActionOwnerIds.length === 0 || note.get('finishedActionOwnerIds') !== undefined) return false;

    transaction.update(note.ref, { finishedActionOwnerIds });
    return true;
  },
};
