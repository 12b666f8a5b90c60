import * as z from 'zod/mini';

import { isAvailableMember, type Member } from '@/domain/members/member';

import { meetingSchema } from './meeting';
import { seriesSchema } from './series';

export const oneOnOneSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  managerId: z.string(),
  reportId: z.string(),
  /** By date: every meeting that was upcoming or had open items at the last write, and the latest past one. */
  meetings: z.array(meetingSchema),
  series: z._default(z.nullable(seriesSchema), null),
});

export type OneOnOne = z.infer<typeof oneOnOneSchema>;
export type Pair = Pick<OneOnOne, 'id' | 'managerId' | 'reportId'>;

type PairMember = Pick<Member, 'id' | 'managerId' | 'status'>;

export function createPair(managerId: string, reportId: string): Pair {
  return { id: `${managerId}_${reportId}`, managerId, reportId };
}

/** Accepts a pair id, or a note id, which starts with one. Member ids contain no "_". */
export function parsePair(id: string): Pair {
  const [managerId = '', reportId = ''] = id.split('_');
  return createPair(managerId, reportId);
}

/** The id holds no date, so it survives a move, and so do the private notes that refer to it. */
export function createNoteId(pairId: string, clientId: string): string {
  return `${pairId}_${clientId}`;
}

export function isInPair(pair: Pair, memberId: string): boolean {
  return pair.managerId === memberId || pair.reportId === memberId;
}

export function getPartnerId(pair: Pair, memberId: string): string {
  return pair.managerId === memberId ? pair.reportId : pair.managerId;
}

export function isCurrentPair(manager: PairMember, report: PairMember): boolean {
  return report.managerId === manager.id && isAvailableMember(manager) && isAvailableMember(report);
}

/** Returns the current pair of two members, whichever of them is the manager. */
export function findCurrentPair(first: PairMember, second: PairMember): Pair | null {
  if (isCurrentPair(first, second)) return createPair(first.id, second.id);
  return isCurrentPair(second, first) ? createPair(second.id, first.id) : null;
}
