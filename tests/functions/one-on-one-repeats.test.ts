import { millisecondsInDay } from 'date-fns/constants';

import { getOpenItems, type Note } from '@/domain/one-on-ones/note';
import { NO_REPEAT } from '@/domain/one-on-ones/schedule';
import { runMigrations } from '@/functions/src/migrations/run-migrations';
import { startRepeatSeries } from '@/functions/src/migrations/start-repeat-series';
import { continueRepeats } from '@/functions/src/one-on-ones/refresh-pairs';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { createAgendaItem, getTexts } from '@/tests/support/agenda-item-fixture';
import { listCalendarEntries } from '@/tests/support/calendar-client';
import { createTimedSlot, listTeamMeetings, saveNote, scheduleNote } from '@/tests/support/meeting-calls';
import { readInvitations } from '@/tests/support/meeting-invitations';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createNoteFixture, getTeamDate, getTeamPairId } from '@/tests/support/note-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

/** Starts a weekly repeat in two days, and returns its notes. */
async function startRepeat(texts: string[] = []) {
  const agenda = texts.map((text) => createAgendaItem(text, { authorId: team.manager.id }));
  await scheduleNote(team, team.manager, 2, { repeat: 'weekly', agenda });
  return (await listTeamMeetings(team)) as [Note, Note, Note, Note];
}

async function expectMeetingsOn(dayOffsets: number[]) {
  const dates = (await listTeamMeetings(team))
    .filter(({ isSkipped }) => !isSkipped)
    .map(({ meetingDate }) => meetingDate);
  expect(dates).toEqual(dayOffsets.map((dayOffset) => getTeamDate(team, dayOffset)));
}

async function readSeries() {
  return (await readDocument(`oneOnOnes/${getTeamPairId(team)}`))?.series;
}

function runSweepAfterDays(dayCount: number) {
  return continueRepeats.run(Date.now() + dayCount * millisecondsInDay);
}

it('creates the next four dates', async () => {
  await startRepeat();

  await expectMeetingsOn([2, 9, 16, 23]);
});

it('continues by itself, once however often the sweep runs', async () => {
  await startRepeat();

  await runSweepAfterDays(4);
  await runSweepAfterDays(4);

  await expectMeetingsOn([2, 9, 16, 23, 30]);
});

it('carries open items over with no app open', async () => {
  await startRepeat(['Budget']);

  await runSweepAfterDays(4);

  expect(getTexts((await listTeamMeetings(team))[1]?.agenda ?? [])).toEqual(['Budget']);
});

it('continues after an extra meeting', async () => {
  await startRepeat();
  await scheduleNote(team, team.report, 25);

  await runSweepAfterDays(4);

  await expectMeetingsOn([2, 9, 16, 23, 25, 30]);
});

it('leaves out a date that already has a meeting', async () => {
  await scheduleNote(team, team.report, 9);

  await startRepeat();

  await expectMeetingsOn([2, 9, 16, 23, 30]);
});

it('moves one date and leaves the others', async () => {
  const [, secondNote] = await startRepeat();

  await saveNote(team.report, secondNote, { meetingDate: getTeamDate(team, 11) });

  await expectMeetingsOn([2, 11, 16, 23]);
});

async function listOpenTexts() {
  return (await listTeamMeetings(team)).map((note) => getTexts(getOpenItems(note)));
}

it('carries a skipped date’s items over', async () => {
  const [firstNote] = await startRepeat(['Budget']);

  await saveNote(team.report, firstNote, { isSkipped: true });

  expect(await listOpenTexts()).toEqual([[], ['Budget'], [], []]);
});

it('moves carried items back when the skipped date is restored', async () => {
  const [firstNote] = await startRepeat(['Budget']);
  const { note } = await saveNote(team.report, firstNote, { isSkipped: true });

  await saveNote(team.report, note, { isSkipped: false });

  expect(await listOpenTexts()).toEqual([['Budget'], [], [], []]);
});

it('replaces the later dates when the repeat changes', async () => {
  const [firstNote] = await startRepeat();

  await saveNote(team.report, firstNote, {
    ...createTimedSlot(team, 3),
    repeat: 'fortnightly',
    seriesId: 'new',
  });

  await expectMeetingsOn([3, 17, 31, 45]);
});

it('keeps only the dates with an agenda when the repeat ends', async () => {
  const [firstNote, , thirdNote] = await startRepeat();
  await saveNote(team.report, thirdNote, {
    agenda: [createAgendaItem('Leave', { authorId: team.report.id })],
  });

  await saveNote(team.report, firstNote, { ...NO_REPEAT, isDeleted: true });
  await runSweepAfterDays(4);

  await expectMeetingsOn([16]);
});

it('notifies the other person when a repeat starts and when it ends', async () => {
  const [firstNote] = await startRepeat();

  await saveNote(team.manager, firstNote, NO_REPEAT);

  const notifications = await listDocuments('notifications', { recipientId: team.report.id });
  expect(notifications.map(({ kind }) => kind).sort()).toEqual([
    'meeting_repeat_ended',
    'meeting_repeat_set',
  ]);
});

it.each([
  ['the report changes manager', () => updateMemberFixture(team.report, { managerId: team.admin.id })],
  ['the manager is deactivated', () => updateMemberFixture(team.manager, { status: 'deactivated' })],
])('ends, and leaves the calendar, when %s', async (_, endPair) => {
  await startRepeat(['Budget']);
  await readInvitations(team.report);

  await endPair();

  await waitUntil(async () => (await readSeries()) === null);
  expect(listCalendarEntries(await readInvitations(team.report))).toEqual([]);
});

describe('the migration of stored repeats', () => {
  async function migrateRepeats() {
    await adminFirestore.doc(`migrations/${startRepeatSeries.version}`).delete();
    await runMigrations([startRepeatSeries], { isDryRun: false });
  }

  it('continues the latest meeting’s repeat from today, once', async () => {
    await createNoteFixture(team, { dayOffset: -16, repeat: 'weekly' });

    await migrateRepeats();
    await migrateRepeats();

    await expectMeetingsOn([-16, 5, 12, 19, 26]);
  });

  it('leaves a repeat that its latest meeting ended', async () => {
    await createNoteFixture(team, { dayOffset: -9, repeat: 'weekly' });
    await createNoteFixture(team, { dayOffset: -2 });

    await migrateRepeats();

    await expectMeetingsOn([-9, -2]);
  });

  it('leaves the repeat of an ended pair', async () => {
    await createNoteFixture(team, { dayOffset: -2, repeat: 'weekly' });
    await updateMemberFixture(team.report, { managerId: null });

    await migrateRepeats();

    await expectMeetingsOn([-2]);
  });

  it('sends no invitation during the migration', async () => {
    await createNoteFixture(team, { dayOffset: 2, repeat: 'weekly' });
    await migrateRepeats();
    expect(await readInvitations(team.report)).toEqual([]);
  });

  it('sends the whole series at its first change', async () => {
    await createNoteFixture(team, { dayOffset: 2, repeat: 'weekly' });
    await migrateRepeats();
    const [firstNote] = (await listTeamMeetings(team)) as [Note];

    await saveNote(team.manager, firstNote, { isSkipped: true });

    expect(listCalendarEntries(await readInvitations(team.report))[0]).toBe(getTeamDate(team, 9));
  });
});
