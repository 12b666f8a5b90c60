import { carryOverItems, updateCarriedCopies, withdrawCopies } from '@/domain/one-on-ones/carry-over';
import { isCancelled, type AgendaItem, type Note } from '@/domain/one-on-ones/note';

import type { PairScope, PairState } from './pair-state';
import { applyRepeatChange, continueSeries, endSeries } from './series-changes';

/** Continues the series, then carries over open items. */
export function advancePair(state: PairState, scope: PairScope): PairState {
  const { series, notes } = continueSeries(state, scope);
  return { series, notes: carryOverItems(notes, scope.today) };
}

/** Returns the pair with `note` added or replaced, and with everything that follows from that. */
export function applyNoteSave(
  stored: PairState,
  note: Note,
  scope: PairScope,
  withdrawnItems: readonly AgendaItem[] = [],
): PairState {
  const previous = stored.notes.find(({ id }) => id === note.id) ?? null;
  const editedNotes = [...stored.notes.filter((storedNote) => storedNote !== previous), note];
  const { series, notes } = applyRepeatChange({ ...stored, notes: editedNotes }, previous, note, scope.today);
  const updatedNotes = previous ? updateCarriedCopies(notes, previous) : notes;
  return advancePair({ series, notes: withdrawCopies(updatedNotes, note.id, withdrawnItems) }, scope);
}

/** Ends the series, and skips each meeting after today that is in a calendar. */
export function closePair(state: PairState, today: string): PairState {
  const shouldSkip = (note: Note): boolean =>
    note.meetingDate > today &&
    !isCancelled(note) &&
    (note.seriesId !== null || note.calendarSequence !== null);
  const notes = state.notes.map((note) => (shouldSkip(note) ? { ...note, isSkipped: true } : note));
  return endSeries({ ...state, notes }, today);
}
