import type { Member } from '@/domain/members/member';
import { saveNoteContract } from '@/domain/one-on-ones/contracts';
import { createEmptyNote } from '@/domain/one-on-ones/create-note';
import { sortByMeetingDate } from '@/domain/one-on-ones/meeting';
import { toNoteContent, type Note, type NoteContent } from '@/domain/one-on-ones/note';
import { createNoteId } from '@/domain/one-on-ones/pair';
import { createSchedule, type MeetingSlot, type MeetingTime } from '@/domain/one-on-ones/schedule';
import { resolveWallClockTime } from '@/functions/src/one-on-ones/occurrences';

import { callFunction } from './call-function';
import { getTeamDate, getTeamPairId, listTeamNotes } from './note-fixture';
import type { TeamFixture } from './team-fixture';
import { createUniqueId } from './unique-values';

export function saveNote(
  caller: Member | null,
  note: Note,
  changes: Partial<NoteContent> = {},
  mutationId = createUniqueId(),
) {
  const content = { ...toNoteContent(note), ...changes };
  return callFunction(caller, saveNoteContract, {
    noteId: note.id,
    baseVersion: note.version,
    mutationId,
    content,
  });
}

/** Saves a new note of the team's manager and report. */
export function scheduleNote(
  team: TeamFixture,
  caller: Member,
  dayOffset: number,
  changes: Partial<NoteContent> = {},
) {
  const noteId = createNoteId(getTeamPairId(team), createUniqueId());
  const schedule = createSchedule(getTeamDate(team, dayOffset));
  return saveNote(caller, createEmptyNote(noteId, team.organisation.id, schedule), changes);
}

/** Returns the half hour from 10:00 in the organisation's time zone. */
export function createTimedSlot(
  team: TeamFixture,
  dayOffset: number,
  overrides: Partial<MeetingTime> = {},
): MeetingSlot {
  const { timeZone } = team.organisation;
  const meetingDate = getTeamDate(team, dayOffset);
  const startsAt = resolveWallClockTime(meetingDate, '10:00', timeZone);
  return {
    meetingDate,
    time: { startsAt, timeZone, durationMinutes: 30, reminderMinutes: null, ...overrides },
  };
}

/** Returns the undeleted notes by date. */
export async function listTeamMeetings(team: TeamFixture): Promise<Note[]> {
  return sortByMeetingDate((await listTeamNotes(team)).filter(({ isDeleted }) => !isDeleted));
}
