import { findNextMeeting, summariseNotes } from '@/domain/one-on-ones/meeting';
import { getOpenItems } from '@/domain/one-on-ones/note';

import { listDocuments, readDocument } from '../admin';
import { getTeamDate, getTeamPairId, listTeamNotes } from '../note-fixture';
import type { TeamFixture } from '../team-fixture';
import type { ActionClaim } from './simulation-context';
import { describeMismatch } from './write-log';

/** Checks that past meetings have no open item, that the next has every claim, and that Home's summary agrees. */
export async function findCarryOverViolations(team: TeamFixture, claims: ActionClaim[]): Promise<string[]> {
  const notes = await listTeamNotes(team);
  const today = getTeamDate(team, 0);
  const nextNote = findNextMeeting(notes, today);
  const nextItems = nextNote ? getOpenItems(nextNote) : [];
  const pastItems = notes.filter(({ meetingDate }) => meetingDate < today).flatMap(getOpenItems);
  const lostClaims = claims.filter(
    (claim) => !nextItems.some(({ text, ownerId }) => text === claim.text && ownerId === claim.ownerId),
  );
  const pair = await readDocument(`oneOnOnes/${getTeamPairId(team)}`);

  return [
    ...pastItems.map(({ text }) => `Not carried over: "${text}"`),
    ...lostClaims.map(({ text, clientName }) => `Lost action: "${text}" of ${clientName}`),
    ...describeMismatch('The summary of the meetings', pair?.meetings, summariseNotes(notes, today)),
  ];
}

/** Checks that each goal shows its newest check-in, whatever the order of delivery. */
export async function findGoalViolations({ organisation }: TeamFixture): Promise<string[]> {
  const checkIns = await listDocuments('goalCheckIns', { orgId: organisation.id });
  const goals = await listDocuments('goals', { orgId: organisation.id });
  return goals.flatMap(({ id, checkInStatus, keyResults: [keyResult] }) => {
    const ownCheckIns = checkIns.filter(({ goalId }) => goalId === id);
    const newestTime = Math.max(...ownCheckIns.map(({ checkedInAt }) => checkedInAt.toMillis()));
    const isCurrent = ownCheckIns.some(
      ({ checkedInAt, status, values }) =>
        checkedInAt.toMillis() === newestTime &&
        status === checkInStatus &&
        values[keyResult.id] === keyResult.currentValue,
    );
    return isCurrent || ownCheckIns.length === 0 ? [] : `Goal ${id} does not show its newest check-in`;
  });
}
