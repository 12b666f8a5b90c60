import { getItemIds } from './align-agenda-ids';
import { getUnusedForkId } from './item-forks';
import { findNextMeeting, sortByMeetingDate, type Meeting } from './meeting';
import {
  getOpenItems,
  isDuplicateItem,
  isSameItem,
  MAX_AGENDA_ITEM_COUNT,
  type AgendaItem,
  type Note,
} from './note';

function isMeetingPastOrSkipped(
  { meetingDate, isSkipped }: Pick<Meeting, 'meetingDate' | 'isSkipped'>,
  today: string,
): boolean {
  return isSkipped || meetingDate < today;
}

function replaceNotes(notes: readonly Note[], replacements: readonly Note[]): Note[] {
  return notes.map((note) => replacements.find(({ id }) => id === note.id) ?? note);
}

function replaceItem(note: Note, itemId: string, replacements: readonly AgendaItem[]): Note {
  return { ...note, agenda: note.agenda.flatMap((item) => (item.id === itemId ? replacements : item)) };
}

function unmarkCarriedOut(note: Note, itemId: string): Note {
  return { ...note, carriedOutIds: note.carriedOutIds.filter((id) => id !== itemId) };
}

function markCarriedIn(note: Note, itemId: string): Note {
  return { ...note, carriedInIds: [...new Set([...note.carriedInIds, itemId])] };
}

/** Returns `target` with `item` open on its agenda, or null when the agenda is full. */
function insertCarriedItem(target: Note, item: AgendaItem): Note | null {
  const duplicate = getOpenItems(target).find((openItem) => isDuplicateItem(openItem, item));
  if (duplicate) return markCarriedIn(target, duplicate.id);

  // The item returns to the note that it left, which has since become the next one.
  const original = target.agenda.find(
    (candidate) =>
      target.carriedOutIds.includes(candidate.id) &&
      (candidate.id === item.id || isDuplicateItem(candidate, item)),
  );
  if (original) {
    const returnedItem = { ...item, id: original.id, carryCount: original.carryCount };
    return unmarkCarriedOut(replaceItem(target, original.id, [returnedItem]), original.id);
  }

  if (target.agenda.length >= MAX_AGENDA_ITEM_COUNT) return null;
  const usedIds = getItemIds(target.agenda);
  const id = usedIds.has(item.id) ? getUnusedForkId(item, usedIds) : item.id;
  return markCarriedIn(unmarkCarriedOut({ ...target, agenda: [...target.agenda, { ...item, id }] }, id), id);
}

/** Inserts `items` into `target` up to its limit. Returns the resulting note and the inserted ids. */
function insertCarriedItems(
  target: Note,
  items: readonly AgendaItem[],
): { note: Note; receivedIds: string[] } {
  let note = target;
  const receivedIds: string[] = [];
  for (const item of items) {
    const targetNote = insertCarriedItem(note, item);
    if (!targetNote) continue;
    note = targetNote;
    receivedIds.push(item.id);
  }
  return { note, receivedIds };
}

/** Returns the changed `source` and `target`, or nothing. `source` keeps its items as a record. */
function copyOpenItems(source: Note, target: Note): Note[] {
  const copies = getOpenItems(source).map((item) => ({
    ...item,
    carryCount: item.carryCount + (source.isSkipped ? 0 : 1),
  }));
  const { note, receivedIds } = insertCarriedItems(target, copies);
  if (receivedIds.length === 0) return [];
  return [{ ...source, carriedOutIds: [...source.carriedOutIds, ...receivedIds] }, note];
}

/** Returns the changed `source` and `target`, or nothing. Items written for `source` stay on it. */
function moveCarriedItems(source: Note, target: Note): Note[] {
  const carriedItems = getOpenItems(source).filter(({ id }) => source.carriedInIds.includes(id));
  const { note, receivedIds } = insertCarriedItems(target, carriedItems);
  if (receivedIds.length === 0) return [];

  const agenda = source.agenda.filter(({ id }) => !receivedIds.includes(id));
  const carriedInIds = source.carriedInIds.filter((id) => !receivedIds.includes(id));
  return [{ ...source, agenda, carriedInIds }, note];
}

/**
 * Puts on the next note the open items of past and skipped notes, and those that a later note had received. An item that
 * does not fit stays open where it is. An unchanged note keeps its identity.
 */
export function carryOverItems(notes: readonly Note[], today: string): readonly Note[] {
  let target = findNextMeeting(
    notes.filter(({ isDeleted }) => !isDeleted),
    today,
  );
  if (!target) return notes;

  let result = notes;
  for (const source of sortByMeetingDate(notes)) {
    if (source.id === target.id) continue;
    const changedNotes: Note[] = isMeetingPastOrSkipped(source, today)
      ? copyOpenItems(source, target)
      : moveCarriedItems(source, target);
    if (changedNotes.length === 0) continue;
    result = replaceNotes(result, changedNotes);
    target = changedNotes[1] ?? target;
  }
  return result;
}

/**
 * Applies a late edit of a carried item, such as a tick that was made offline, to its copy in one of
 * `notes`, unless that copy has been edited. A tick withdraws the copy. An item that was given an owner and
 * has no unedited copy becomes open again. `notes` includes the edited version of `previous`.
 */
export function updateCarriedCopies(notes: readonly Note[], previous: Note): readonly Note[] {
  const edited = notes.find(({ id }) => id === previous.id) ?? previous;
  let result = notes;
  let source = edited;

  for (const original of previous.agenda.filter(({ id }) => previous.carriedOutIds.includes(id))) {
    const item = edited.agenda.find(({ id }) => id === original.id);
    if (!item || isSameItem(item, original)) continue;

    const target = result.find((note) => getOpenItems(note).some((copy) => isSameItem(copy, original)));
    if (target) {
      const carryCount = target.agenda.find(({ id }) => id === item.id)?.carryCount ?? 0;
      result = replaceNotes(result, [
        replaceItem(target, item.id, item.done ? [] : [{ ...item, carryCount }]),
      ]);
    }
    const isNewAction = item.ownerId !== null && (item.ownerId !== original.ownerId || original.done);
    if (target ? item.done : isNewAction) {
      source = unmarkCarriedOut(source, item.id);
      result = replaceNotes(result, [source]);
    }
  }
  return result;
}

/**
 * Removes the unedited copy of each of `items`, which a device changed or deleted on the note `noteId` after
 * they had left it. A changed item that had been moved is marked as carried in, so that it moves again.
 */
export function withdrawCopies(
  notes: readonly Note[],
  noteId: string,
  items: readonly AgendaItem[],
): readonly Note[] {
  let result = notes;
  for (const item of items) {
    const source = result.find(({ id }) => id === noteId);
    const target = result.find(
      (note) => note !== source && getOpenItems(note).some((copy) => isSameItem(copy, item)),
    );
    if (!source || !target) continue;

    const isChangedAfterMove = getOpenItems(source).some(({ id }) => id === item.id);
    result = replaceNotes(result, [
      replaceItem(target, item.id, []),
      isChangedAfterMove ? markCarriedIn(source, item.id) : unmarkCarriedOut(source, item.id),
    ]);
  }
  return result;
}

export function isCarryOverDue(meetings: readonly Meeting[], today: string): boolean {
  return (
    findNextMeeting(meetings, today) !== undefined &&
    meetings.some((meeting) => isMeetingPastOrSkipped(meeting, today) && meeting.openItemCount > 0)
  );
}
