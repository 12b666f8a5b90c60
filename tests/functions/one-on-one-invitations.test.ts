import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Note } from '@/domain/one-on-ones/note';
import { sendMeetingReminders } from '@/functions/src/one-on-ones/send-meeting-reminders';
import { listDocuments } from '@/tests/support/admin';
import { createAgendaItem } from '@/tests/support/agenda-item-fixture';
import { listCalendarEntries, parseInvitation, toCalendarEntry } from '@/tests/support/calendar-client';
import { expectRefusal } from '@/tests/support/call-function';
import { getDigestTime } from '@/tests/support/digest-time';
import { sendDigests } from '@/tests/support/digests';
import { listMail } from '@/tests/support/mail';
import { createTimedSlot, saveNote, scheduleNote } from '@/tests/support/meeting-calls';
import { readInvitations } from '@/tests/support/meeting-invitations';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

function createAgenda(text: string) {
  return [createAgendaItem(text, { authorId: team.manager.id })];
}

/** Returns the note once its invitation has arrived. */
async function scheduleTimedNote(changes = {}) {
  const { note } = await scheduleNote(team, team.manager, 2, { ...createTimedSlot(team, 2), ...changes });
  await readInvitations(team.report);
  return note;
}

describe('calendar invitations', () => {
  it.each(['manager', 'report'] as const)('invite the %s', async (role) => {
    const note = await scheduleTimedNote();

    expect(listCalendarEntries(await readInvitations(team[role]))).toEqual([toCalendarEntry(note)]);
  });

  it('have the organiser and the attendee that a REQUEST needs', async () => {
    await scheduleTimedNote();

    expect((await readInvitations(team.report)).map(parseInvitation)).toMatchObject([
      {
        method: 'REQUEST',
        event: {
          organizer: { val: expect.stringMatching(/^mailto:[^\s<>]+@[^\s<>]+$/) },
          attendee: { val: `mailto:${team.report.email}` },
        },
      },
    ]);
  });

  it('update the same event on a move', async () => {
    const slot = createTimedSlot(team, 4, { durationMinutes: 60 });

    await saveNote(team.report, await scheduleTimedNote(), slot);

    expect(listCalendarEntries(await readInvitations(team.report))).toEqual([toCalendarEntry(slot)]);
  });

  it('cancel the event on a deletion', async () => {
    await saveNote(team.report, await scheduleTimedNote(), { isDeleted: true });

    expect(listCalendarEntries(await readInvitations(team.report))).toEqual([]);
  });

  it('are not sent for an agenda edit', async () => {
    await saveNote(team.manager, await scheduleTimedNote(), { agenda: createAgenda('Budget') });

    expect(await readInvitations(team.report)).toHaveLength(1);
  });

  it('are not sent for a past meeting', async () => {
    await scheduleNote(team, team.manager, -2);

    expect(await readInvitations(team.report)).toEqual([]);
  });

  it('hold no agenda text', async () => {
    await scheduleTimedNote({ agenda: createAgenda('Salary') });

    expect(JSON.stringify(await listMail(team.report.email ?? ''))).not.toContain('Salary');
  });

  it('keep a name with iCalendar punctuation as text', async () => {
    const name = 'O’Neil, "Jo"; END:VEVENT 田中';
    await updateMemberFixture(team.manager, { name });
    await scheduleTimedNote();

    expect((await readInvitations(team.report)).map(parseInvitation)).toMatchObject([
      { event: { summary: `1:1 with ${name}` } },
    ]);
  });

  it.each([
    ['an unknown time zone', { timeZone: 'Mars/Olympus' }],
    ['a start far from the meeting’s date', { startsAt: Date.now() + 9 * millisecondsInDay }],
  ])('are refused for %s', async (_, overrides) => {
    await expectRefusal(
      scheduleNote(team, team.manager, 2, createTimedSlot(team, 2, overrides)),
      'invalid_input',
    );
  });
});

describe('reminders', () => {
  function scheduleRemindedNote() {
    return scheduleTimedNote(createTimedSlot(team, 2, { reminderMinutes: 10 }));
  }

  /** Returns who has been reminded of `note` after a sweep `minuteCount` minutes before its start. */
  async function runSweepBeforeMeeting(note: Note, minuteCount: number) {
    await sendMeetingReminders.run((note.time?.startsAt ?? 0) - minuteCount * millisecondsInMinute);
    const reminders = await listDocuments('notifications', { kind: 'meeting_reminder', targetId: note.id });
    return reminders.map(({ recipientId }) => recipientId).sort();
  }

  it('are not sent before the chosen time', async () => {
    const note = await scheduleRemindedNote();

    expect(await runSweepBeforeMeeting(note, 11)).toEqual([]);
  });

  it('reach both people at the chosen time', async () => {
    const note = await scheduleRemindedNote();

    expect(await runSweepBeforeMeeting(note, 10)).toEqual([team.manager.id, team.report.id].sort());
  });

  it('are not repeated after an agenda edit', async () => {
    const note = await scheduleRemindedNote();
    await runSweepBeforeMeeting(note, 10);

    await saveNote(team.manager, note, { agenda: createAgenda('Budget') });

    expect(await runSweepBeforeMeeting(note, 5)).toHaveLength(2);
  });

  it('are not sent for a skipped meeting', async () => {
    const note = await scheduleRemindedNote();

    await saveNote(team.manager, note, { isSkipped: true });

    expect(await runSweepBeforeMeeting(note, 10)).toEqual([]);
  });

  it('are not sent once the meeting has started', async () => {
    expect(await runSweepBeforeMeeting(await scheduleRemindedNote(), 0)).toEqual([]);
  });

  it.each([
    ['are in the morning e-mail of the meeting’s day', 2, true],
    ['are left out of the morning e-mail after the meeting', 3, false],
  ])('%s', async (_, dayCount, isListed) => {
    await runSweepBeforeMeeting(await scheduleRemindedNote(), 10);

    await sendDigests(team.organisation.id, getDigestTime(dayCount));

    const texts = (await listMail(team.report.email ?? '')).map(({ text }) => text);
    expect(texts.some((text) => text.includes('Have a look at the agenda.'))).toBe(isListed);
  });

  it('are not sent unless chosen', async () => {
    expect(await runSweepBeforeMeeting(await scheduleTimedNote(), 1)).toEqual([]);
  });
});
