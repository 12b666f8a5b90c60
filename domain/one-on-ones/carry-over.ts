import { findNextMeeting, sortByMeetingDate, type Meeting } from './meeting';
import { getOpenItems, isSameItem, MAX_AGENDA_ITEM_COUNT, type Note } from './note';

function replaceNotes(notes: readonly Note[], replacements: readonly Note[]): Note[] {
  return notes.map((note) => replacements.find(({ id }) => id === note.id) ?? note);
}

/** Returns the changed `source` and `target`, or nothing. An item that does not fit stays open in `source`. */
function copyOpenItems(source: Note, target: Note): Note[] {
  const agenda = [...target.agenda];
  const carriedOutIds = [...source.carriedOutIds];
  const carriedInIds = [...target.carriedInIds];

  for (const item of getOpenItems(source)) {
    const isListed = agenda.some(({ text }) => text.trim() === item.text.trim());
    if (!isListed) {
      if (agenda.length >= MAX_AGENDA_ITEM_COUNT || agenda.some(({ id }) => id === item.id)) continue;
      agenda.push(item);
      carriedInIds.push(item.id);
    }
    carriedOutIds.push(item.id);
  }
  if (carriedOutIds.length === source.carriedOutIds.length) return [];
  return [
    { ...source, carriedOutIds },
    { ...target, agenda, carriedInIds },
  ];
}

/** Copies the open items of past notes to the next note. An unchanged note keeps its identity. */
export function carryOverItems(notes: readonly Note[], today: string): readonly Note[] {
  let result = notes;
  for (const source of sortByMeetingDate(notes.filter(({ meetingDate }) => meetingDate < today))) {
    const target = findNextMeeting(
      result.filter(({ isDeleted }) => !isDeleted),
      today,
    );
    if (target) result = replaceNotes(result, copyOpenItems(source, target));
  }
  return result;
}

/**
 * Applies a late edit of a carried item, such as a tick that was made offline, to its copy in one of
 * `notes`, unless that copy has been edited. A tick withdraws the copy. `notes` includes `edited`.
 */
export function updateCarriedCopies(notes: readonly Note[], previous: Note, edited: Note): readonly Note[] {
  let result = notes;
  let source = edited;

  for (const original of previous.agenda.filter(({ id }) => previous.carriedOutIds.includes(id))) {
    const item = edited.agenda.find(({ id }) => id === original.id);
    const target = result.find(
      (note) =>
        note.meetingDate > edited.meetingDate &&
        getOpenItems(note).some((copy) => isSameItem(copy, original)),
    );
    if (!item || !target || isSameItem(item, original)) continue;

    const replacement = item.done ? [] : [item];
    const agenda = target.agenda.flatMap((copy) => (copy.id === item.id ? replacement : [copy]));
    if (item.done) source = { ...source, carriedOutIds: source.carriedOutIds.filter((id) => id !== item.id) };
    result = replaceNotes(result, [source, { ...target, agenda }]);
  }
  return result;
}

export function isCarryOverDue(meetings: readonly Meeting[], today: string): boolean {
  return (
    findNextMeeting(meetings, today) !== undefined &&
    meetings.some(({ meetingDate, openItemCount }) => meetingDate < today && openItemCount > 0)
  );
}
