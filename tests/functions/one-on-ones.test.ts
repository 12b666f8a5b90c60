import type { Member } from '@/domain/members/member';
import { carryOverAgendaContract } from '@/domain/one-on-ones/contracts';
import { MAX_UPCOMING_MEETING_COUNT } from '@/domain/one-on-ones/meeting';
import { MAX_AGENDA_ITEM_COUNT, MAX_AGENDA_ITEM_LENGTH, type NoteContent } from '@/domain/one-on-ones/note';
import { createNoteId } from '@/domain/one-on-ones/pair';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { createAgendaItem, createNote, getTexts } from '@/tests/support/agenda-item-fixture';
import { callFunction, expectRefusal, expectUnauthenticated } from '@/tests/support/call-function';
import { readCommitTime } from '@/tests/support/commit-time';
import { saveNote, scheduleNote } from '@/tests/support/meeting-calls';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createNoteFixture, getTeamDate, getTeamPairId, readNote } from '@/tests/support/note-fixture';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

function createItems(count: number, text = 'Item') {
  return Array.from({ length: count }, (_, index) =>
    createAgendaItem(text, { id: `item-${index}`, authorId: team.manager.id }),
  );
}

async function readSummary() {
  return (await readDocument(`oneOnOnes/${getTeamPairId(team)}`))?.meetings;
}

describe('saveNote', () => {
  it('creates the pair with its first note', async () => {
    const { note } = await scheduleNote(team, team.report, 2);

    expect(await readSummary()).toMatchObject([{ noteId: note.id, meetingDate: getTeamDate(team, 2) }]);
  });

  it('notifies the other person of a new meeting', async () => {
    const { note } = await scheduleNote(team, team.report, 2);

    expect(await listDocuments('notifications', { targetId: note.id })).toMatchObject([
      { kind: 'meeting_scheduled', recipientId: team.manager.id, actorId: team.report.id },
    ]);
  });

  it('commits the notification together with the meeting', async () => {
    const { note } = await scheduleNote(team, team.report, 2);

    const [notification] = await listDocuments('notifications', { targetId: note.id });
    expect(await readCommitTime(`notifications/${notification?.id}`)).toEqual(
      await readCommitTime(`notes/${note.id}`),
    );
  });

  it('notifies the other person of a move, and not of an edit', async () => {
    const { note } = await saveNote(team.manager, await createNoteFixture(team), {
      meetingDate: getTeamDate(team, 5),
    });
    await saveNote(team.manager, note, { agenda: createItems(1) });

    expect(await listDocuments('notifications', { targetId: note.id })).toMatchObject([
      { kind: 'meeting_moved', recipientId: team.report.id, meeting: { meetingDate: getTeamDate(team, 5) } },
    ]);
  });

  it('notifies the other person of a deletion, with the date', async () => {
    const { note } = await saveNote(team.manager, await createNoteFixture(team), { isDeleted: true });

    expect(await listDocuments('notifications', { targetId: note.id })).toMatchObject([
      { kind: 'meeting_cancelled', recipientId: team.report.id, meeting: { meetingDate: note.meetingDate } },
    ]);
  });

  it('returns the open items to a missed meeting that moves to tomorrow', async () => {
    const pastNote = await createNoteFixture(team, { dayOffset: -1, texts: ['Budget'] });
    await scheduleNote(team, team.report, 6);

    await saveNote(team.manager, await readNote(pastNote.id), { meetingDate: getTeamDate(team, 1) });

    expect((await readSummary()).slice(0, 2)).toMatchObject([{ openItemCount: 1 }, { openItemCount: 0 }]);
  });

  it('records the caller as the editor of a changed text', async () => {
    const note = await createNoteFixture(team, { texts: ['Budget'] });
    const agenda = note.agenda.map((item) => ({ ...item, text: 'Budget cuts' }));

    expect((await saveNote(team.report, note, { agenda })).note.agenda).toMatchObject([
      { authorId: team.manager.id, editorId: team.report.id },
    ]);
  });

  it('refuses a meeting past MAX_UPCOMING_MEETING_COUNT', async () => {
    await Promise.all(
      Array.from({ length: MAX_UPCOMING_MEETING_COUNT }, (_, index) => {
        const noteId = createNoteId(getTeamPairId(team), `note-${index}`);
        return storeFixture(
          'notes',
          createNote(noteId, getTeamDate(team, index + 3), { orgId: team.organisation.id }),
        );
      }),
    );

    await expectRefusal(scheduleNote(team, team.report, 2), 'too_many_meetings');
  });

  it('returns the stored note for a stale baseVersion', async () => {
    const note = await createNoteFixture(team);
    const saved = await saveNote(team.manager, note, { agenda: createItems(1) });

    expect(await saveNote(team.report, note)).toEqual({ outcome: 'conflict', note: saved.note });
  });

  it('recognises a repeated mutationId after the other person’s save', async () => {
    const [note, mutationId] = [await createNoteFixture(team), createUniqueId()];
    const first = await saveNote(team.manager, note, { agenda: createItems(1) }, mutationId);
    const second = await saveNote(team.report, first.note, { agenda: [] });

    expect(await saveNote(team.manager, note, { agenda: createItems(1) }, mutationId)).toEqual(second);
  });

  it('recognises a repeated mutationId after the pair has ended', async () => {
    const [note, mutationId] = [await createNoteFixture(team), createUniqueId()];
    const first = await saveNote(team.manager, note, { agenda: createItems(1) }, mutationId);
    await updateMemberFixture(team.report, { managerId: null });

    expect(await saveNote(team.manager, note, { agenda: createItems(1) }, mutationId)).toEqual(first);
  });

  it('keeps one note per date', async () => {
    const note = await createNoteFixture(team, { dayOffset: 2 });

    expect(await scheduleNote(team, team.report, 2)).toMatchObject({
      outcome: 'date_taken',
      note: { id: note.id },
    });
  });

  it('frees the date of a deleted meeting', async () => {
    await saveNote(team.report, await createNoteFixture(team, { dayOffset: 2 }), { isDeleted: true });

    expect(await scheduleNote(team, team.report, 2)).toMatchObject({ outcome: 'saved' });
  });

  it('summarises the meeting before a deleted last meeting', async () => {
    const earlierNote = await createNoteFixture(team, { dayOffset: -14 });
    await saveNote(team.report, await createNoteFixture(team, { dayOffset: -7 }), { isDeleted: true });

    expect(await readSummary()).toMatchObject([{ noteId: earlierNote.id }]);
  });

  it('carries open items into a newly scheduled meeting', async () => {
    await createNoteFixture(team, { dayOffset: -7, texts: ['Budget'] });

    expect(getTexts((await scheduleNote(team, team.report, 2)).note.agenda)).toEqual(['Budget']);
  });

  it('keeps the author of an existing item', async () => {
    const note = await createNoteFixture(team, { texts: ['Budget'] });
    const agenda = note.agenda.map((item) => ({ ...item, authorId: team.report.id }));

    expect((await saveNote(team.report, note, { agenda })).note.agenda).toEqual(note.agenda);
  });

  it('accepts an agenda at both limits', async () => {
    const agenda = createItems(MAX_AGENDA_ITEM_COUNT, 'x'.repeat(MAX_AGENDA_ITEM_LENGTH));

    expect(await saveNote(team.manager, await createNoteFixture(team), { agenda })).toMatchObject({
      outcome: 'saved',
    });
  });

  it.each<[string, () => Partial<NoteContent>]>([
    ['too many items', () => ({ agenda: createItems(MAX_AGENDA_ITEM_COUNT + 1) })],
    ['an overlong item', () => ({ agenda: createItems(1, 'x'.repeat(MAX_AGENDA_ITEM_LENGTH + 1)) })],
    ['a repeated item id', () => ({ agenda: [...createItems(1), ...createItems(1)] })],
    [
      'an owner outside the pair',
      () => ({ agenda: createItems(1).map((item) => ({ ...item, ownerId: team.admin.id })) }),
    ],
    ['the deletion of a meeting with items', () => ({ agenda: createItems(1), isDeleted: true })],
    ['an impossible date', () => ({ meetingDate: '2027-02-30' })],
  ])('refuses %s', async (_, createChanges) => {
    await expectRefusal(
      saveNote(team.manager, await createNoteFixture(team), createChanges()),
      'invalid_input',
    );
  });

  it('refuses an admin who is not in the pair', async () => {
    await expectRefusal(saveNote(team.admin, await createNoteFixture(team)), 'not_permitted');
  });

  it('refuses a member of another organisation', async () => {
    await expectRefusal(
      saveNote((await createTeamFixture()).manager, await createNoteFixture(team)),
      'not_permitted',
    );
  });

  it('refuses a signed-out caller', async () => {
    await expectUnauthenticated(saveNote(null, await createNoteFixture(team)));
  });

  it.each([{ managerId: null }, { status: 'deactivated' as const }])(
    'refuses once the report has %j',
    async (changes) => {
      await updateMemberFixture(team.report, changes);

      await expectRefusal(scheduleNote(team, team.manager, 2), 'pair_ended');
    },
  );
});

describe('carryOverAgenda', () => {
  function carryOverAgenda(caller: Member, pairId = getTeamPairId(team)) {
    return callFunction(caller, carryOverAgendaContract, { pairId });
  }

  it('carries an item into an existing meeting once, however often it is called', async () => {
    await createNoteFixture(team, { dayOffset: -1, texts: ['Budget'] });
    const nextNote = await createNoteFixture(team, { texts: ['Hiring'] });

    await carryOverAgenda(team.manager);
    await carryOverAgenda(team.report);

    expect(await readNote(nextNote.id)).toMatchObject({
      version: 2,
      agenda: [{ text: 'Hiring' }, { text: 'Budget' }],
    });
  });

  it('refuses anyone outside the pair', async () => {
    await expectRefusal(carryOverAgenda(team.admin), 'not_permitted');
  });

  it('refuses a pair that spans two organisations', async () => {
    const otherOrganisationMember = (await createTeamFixture()).manager;

    await expectRefusal(
      carryOverAgenda(otherOrganisationMember, `${otherOrganisationMember.id}_${team.report.id}`),
      'pair_ended',
    );
  });

  it('refuses a malformed pairId', async () => {
    await expectRefusal(carryOverAgenda(team.manager, 'a/b'), 'invalid_input');
  });
});
