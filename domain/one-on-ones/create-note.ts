import type { Meeting } from './meeting';
import { createNoteContent, type Note } from './note';
import { parsePair } from './pair';
import type { Schedule } from './schedule';

/** Returns an empty note that has not been stored, so its `version` is 0. */
export function createEmptyNote(id: string, orgId: string, schedule: Schedule): Note {
  const { id: oneOnOneId, managerId, reportId } = parsePair(id);
  return {
    ...createNoteContent(schedule),
    id,
    orgId,
    oneOnOneId,
    managerId,
    reportId,
    occurrenceIndex: null,
    calendarSequence: null,
    carriedInIds: [],
    carriedOutIds: [],
    mutationIds: {},
    version: 0,
    updatedAt: 0,
  };
}

export type MeetingSummary = Schedule & Pick<Meeting, 'noteId' | 'isSkipped'>;

/** Returns a base for editing a note that the device knows only from its summary. The first save merges with it. */
export function createUnloadedNote(meeting: MeetingSummary, orgId: string): Note {
  return { ...createEmptyNote(meeting.noteId, orgId, meeting), isSkipped: meeting.isSkipped };
}
