import { sortByMeetingDate } from '@/domain/one-on-ones/meeting';
import { isCurrentPair } from '@/domain/one-on-ones/pair';

import { advancePair } from '../one-on-ones/pair-transitions';
import { findPairMembers, getPairScope, readPairState } from '../one-on-ones/read-pair';
import { startSeries } from '../one-on-ones/series-changes';
import { writePair } from '../one-on-ones/write-pair';
import type { Migration } from './migration';

/** A repeat used to be a field of the pair's latest note. Nobody is e-mailed until the series first changes. */
export const startRepeatSeries: Migration = {
  version: 7,
  description: 'Continue each current pair’s repeating 1:1 as a series',
  collection: 'oneOnOnes',
  async migrateDocument(document, transaction) {
    if (document.get('series')) return false;

    const scope = await getPairScope(document.id, document.get('orgId'), Date.now());
    const members = await findPairMembers(scope, transaction);
    if (!members || !isCurrentPair(...members)) return false;

    const stored = await readPairState(transaction, scope);
    const latestNote = sortByMeetingDate(stored.notes).at(-1);
    if (!latestNote || latestNote.repeat === 'none' || latestNote.seriesId !== null) return false;

    const state = startSeries(stored, latestNote, latestNote.repeat, scope.today);
    writePair(transaction, scope, stored, advancePair(state, scope));
    return true;
  },
};
