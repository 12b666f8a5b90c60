import type { Cycle } from '@/domain/cycles/cycle';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { RATINGS } from '@/domain/reviews/answers';

import type { CalibrationRow } from './calibration-contracts';
import type { OverallRating, Rating } from './overall-rating';

/** A department, or the direct reports of a manager. */
export interface CalibrationGroup {
  field: 'department' | 'managerId';
  /** The department's name, or the manager's id. */
  value: string;
  label: string;
}

/** A rating is mutable during sharing, until the subject's release exists. */
export function canCalibrate({ status, settings, resultsStage }: Cycle): boolean {
  return status === 'closed' && settings.hasCalibration && ['calibrating', 'sharing'].includes(resultsStage);
}

export function toCalibrationRow({
  subjectId,
  rating,
  proposedRating,
  moves,
}: OverallRating): CalibrationRow {
  return { subjectId, rating, proposedRating, moveCount: moves.length };
}

/** Replaces the rows for which `ratings` holds a later move. */
export function applyLatestRatings(
  rows: readonly CalibrationRow[],
  ratings: readonly OverallRating[],
): CalibrationRow[] {
  const latestRows = new Map(ratings.map((rating) => [rating.subjectId, toCalibrationRow(rating)]));
  return rows.map((row) => {
    const latestRow = latestRows.get(row.subjectId);
    return latestRow && latestRow.moveCount > row.moveCount ? latestRow : row;
  });
}

/** A null `group` is the whole organisation. */
export function filterRowsByGroup(
  rows: readonly CalibrationRow[],
  group: CalibrationGroup | null,
  membersById: ReadonlyMap<string, DirectoryMember>,
): CalibrationRow[] {
  return rows.filter(({ subjectId }) => !group || membersById.get(subjectId)?.[group.field] === group.value);
}

export function getGroupLabel(group: CalibrationGroup | null): string {
  return group?.label ?? 'Organisation';
}

/** Highest rating first, then the unrated if there are any. Rows keep their order. */
export function groupRowsByRating(
  rows: readonly CalibrationRow[],
): { rating: Rating | null; rows: CalibrationRow[] }[] {
  return [...[...RATINGS].reverse(), null]
    .map((rating) => ({ rating, rows: rows.filter((row) => row.rating === rating) }))
    .filter((section) => section.rating !== null || section.rows.length > 0);
}
