import type { DirectoryMember } from '@/domain/directory/directory-member';

import { sortByMeetingDate, toMeeting, type Meeting } from './meeting';
import type { NoteDraft } from './note-draft';
import { createPair, isCurrentPair, parsePair, type OneOnOne, type Pair } from './pair';
import { isSameRepeat, NO_REPEAT } from './schedule';
import { isInSeries, type SeriesRule } from './series';

/** The local view of a pair: the server's summary with the unsent changes. */
export interface PairOverview extends Pair {
  isCurrent: boolean;
  meetings: Meeting[];
  series: SeriesRule | null;
}

export interface PairSources {
  membersById: ReadonlyMap<string, DirectoryMember>;
  oneOnOnes: readonly OneOnOne[];
  drafts: readonly NoteDraft[];
}

export function toDraftMeeting({ noteId, base, content }: NoteDraft): Meeting {
  return toMeeting({ ...content, id: noteId, carriedOutIds: base?.carriedOutIds ?? [] });
}

/** Returns the series that the pair will have once the server has applied `draft`. */
function applyUnsentRepeat(series: SeriesRule | null, { base, content }: NoteDraft): SeriesRule | null {
  const { repeat, seriesId, meetingDate, time, isDeleted } = content;
  if (isSameRepeat(base ?? NO_REPEAT, content)) return series;
  if (repeat === 'none') return base && isInSeries(base, series) ? null : series;
  return seriesId === null || isDeleted ? series : { id: seriesId, repeat, meetingDate, time };
}

export function createPairOverview(
  pair: Pair,
  { membersById, oneOnOnes, drafts }: PairSources,
): PairOverview {
  const [manager, report] = [membersById.get(pair.managerId), membersById.get(pair.reportId)];
  const pairDrafts = drafts.filter(({ noteId }) => parsePair(noteId).id === pair.id);
  const { meetings: serverMeetings = [], series = null } = oneOnOnes.find(({ id }) => id === pair.id) ?? {};

  return {
    ...pair,
    isCurrent: !!manager && !!report && isCurrentPair(manager, report),
    series: pairDrafts.filter(({ refusal }) => !refusal).reduce<SeriesRule | null>(applyUnsentRepeat, series),
    meetings: sortByMeetingDate([
      ...serverMeetings.filter(({ noteId }) => !pairDrafts.some((draft) => draft.noteId === noteId)),
      ...pairDrafts.filter(({ content }) => !content.isDeleted).map(toDraftMeeting),
    ]),
  };
}

/** Returns the member's current pairs, and the ended pairs that have a note. A deleted one can hold a private note. */
export function listPairOverviews(member: DirectoryMember, sources: PairSources): PairOverview[] {
  const reports = [...sources.membersById.values()].filter(({ managerId }) => managerId === member.id);
  const pairIdsWithNotes = new Set([
    ...sources.oneOnOnes.map(({ id }) => id),
    ...sources.drafts.map(({ noteId }) => parsePair(noteId).id),
  ]);
  const pairIds = new Set([
    ...(member.managerId ? [createPair(member.managerId, member.id).id] : []),
    ...reports.map((report) => createPair(member.id, report.id).id),
    ...pairIdsWithNotes,
  ]);
  return [...pairIds]
    .map((pairId) => createPairOverview(parsePair(pairId), sources))
    .filter(({ id, isCurrent }) => isCurrent || pairIdsWithNotes.has(id));
}
