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
