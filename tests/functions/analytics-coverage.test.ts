import { getShardId } from '@/domain/analytics/member-statistics';
import type { Member } from '@/domain/members/member';
import { createPair } from '@/domain/one-on-ones/pair';
import { refreshMeetingDates, refreshMemberStatistics } from '@/functions/src/analytics/member-statistics';
import { firestore } from '@/functions/src/platform/firebase';
import { adminFirestore, readDocument } from '@/tests/support/admin';
import { createAgendaItem } from '@/tests/support/agenda-item-fixture';
import { createDepartment, findDepartment, readStatistics } from '@/tests/support/department-fixtures';
import { saveNote, scheduleNote } from '@/tests/support/meeting-calls';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { getTeamDate } from '@/tests/support/note-fixture';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;
let orgId: string;

beforeEach(async () => {
  team = await createTeamFixture();
  orgId = team.organisation.id;
});

afterAll(() => firestore.terminate());

async function storeMeeting(manager: Member, report: Member, dayOffset: number, isSkipped = false) {
  const meetings = [{ meetingDate: getTeamDate(team, dayOffset), isSkipped }];
  await storeFixture('oneOnOnes', { ...createPair(manager.id, report.id), orgId, meetings });
  await refreshMeetingDates(orgId, report.id);
}

it('counts only a held, recent meeting with the current manager', async () => {
  const [met, skipped, reportWithOldMeeting, upcoming, moved] = await createDepartment(team, 'Legal', 5);
  await storeMeeting(team.manager, met!, -7);
  await storeMeeting(team.manager, skipped!, -7, true);
  await storeMeeting(team.manager, reportWithOldMeeting!, -37);
  await storeMeeting(team.manager, upcoming!, 2);
  await storeMeeting(team.colleague, moved!, -7);

  expect(await findDepartment(team, 'Legal')).toMatchObject({ coveragePercentage: 20 });
});

it('counts a meeting that was scheduled in advance once its date has come', async () => {
  const [report] = await createDepartment(team, 'Legal', 5);

  await scheduleNote({ ...team, report: report! }, team.manager, 2);

  expect(await findDepartment(team, 'Legal', 3)).toMatchObject({ coveragePercentage: 20 });
});

it('does not count a meeting that was skipped after it was scheduled', async () => {
  const [report] = await createDepartment(team, 'Legal', 5);
  const { note } = await scheduleNote({ ...team, report: report! }, team.manager, 2);

  await saveNote(team.manager, note, { isSkipped: true });

  expect(await findDepartment(team, 'Legal', 3)).toMatchObject({ coveragePercentage: 0 });
});

it('drops the meetings with a former manager', async () => {
  await scheduleNote(team, team.manager, -2);

  await updateMemberFixture(team.report, { managerId: team.colleague.id });

  await waitUntil(async () =>
    expect(await readStatistics(team.report)).toMatchObject({
      managerId: team.colleague.id,
      meetingDates: [],
    }),
  );
});

it('writes no statistics when only an agenda changes', async () => {
  const { note } = await scheduleNote(team, team.manager, 2);
  await adminFirestore.doc(`memberStatistics/${getShardId(orgId, team.report.id)}`).delete();

  await saveNote(team.manager, note, {
    agenda: [createAgendaItem('Budget', { authorId: team.manager.id })],
  });

  expect(await readStatistics(team.report)).toBeUndefined();
});

it('stores no figure for a department of four', async () => {
  await createDepartment(team, 'Legal', 5);
  await createDepartment(team, 'Audit', 4);

  await findDepartment(team, 'Audit');

  expect((await readDocument(`analyticsSummaries/${orgId}`))?.coverage).toEqual([
    { department: 'Legal', percentage: 0 },
  ]);
});

it('gives no figure once an admin manages the department', async () => {
  await createDepartment(team, 'Legal', 5);

  await updateMemberFixture(team.manager, { role: 'admin' });

  await waitUntil(async () => (await readStatistics(team.manager))?.isAdmin);
  expect(await findDepartment(team, 'Legal')).toMatchObject({ coveragePercentage: null });
});

it.each([
  ['keeps its figure while a new count would share a day with the last', 29, 40],
  ['is counted again once it would not', 32, 0],
])('%s', async (_, dayCount, coveragePercentage) => {
  const members = await createDepartment(team, 'Legal', 6);
  for (const member of members.slice(0, 3)) await storeMeeting(team.manager, member, -7);
  await findDepartment(team, 'Legal');

  await updateMemberFixture(members[0]!, { department: 'Audit' });
  await refreshMemberStatistics(orgId, [members[0]!.id]);

  expect(await findDepartment(team, 'Legal', dayCount)).toMatchObject({ coveragePercentage });
});
