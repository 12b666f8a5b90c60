import type { Member } from '@/domain/members/member';
import { exportMemberDataContract, type MemberExport } from '@/domain/privacy/member-export';
import { listDocuments } from '@/tests/support/admin';
import { callFunction, expectRefusal, expectUnauthenticated } from '@/tests/support/call-function';
import { createFeedbackFixture } from '@/tests/support/feedback-fixtures';
import { createMemberHistory, type MemberHistory } from '@/tests/support/member-history';
import { createMembershipFixture } from '@/tests/support/membership-fixture';
import { createAuditEventFixture, createDeletionRequestFixture } from '@/tests/support/privacy-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

const exportData = (caller: Member | null, input = null) =>
  callFunction(caller, exportMemberDataContract, input);
const getIds = (records: Record<string, unknown>[] = []) => records.map(({ id }) => id);

let team: TeamFixture;
let history: MemberHistory;
let memberExport: MemberExport;
beforeAll(async () => {
  team = await createTeamFixture();
  history = await createMemberHistory(team.report, team.manager, team.colleague);
  await createDeletionRequestFixture(team.report);
  await createAuditEventFixture(team.admin, { action: 'role_changed', targetId: team.report.id });
  memberExport = await exportData(team.report);
});

it('fills every section for an employee, except the audit log', () => {
  const emptySections = Object.keys(memberExport.records).filter(
    (name) => memberExport.records[name]?.length === 0,
  );

  expect(emptySections).toEqual(['auditEvents']);
});

it('holds replies, with timestamps in ISO 8601', () => {
  const { replyBody, repliedAt } = history.feedbackReceived;

  expect(memberExport.records.feedbackReceived).toMatchObject([
    { replyBody, repliedAt: new Date(repliedAt!).toISOString() },
  ]);
});

it('names the colleagues that the records mention', () => {
  expect(memberExport.namesByMemberId[team.colleague.id]).toBe(team.colleague.name);
});

it('names no member of another organisation whose id an admin gave to a goal', async () => {
  const outsider = await createMembershipFixture();
  await createAuditEventFixture(team.admin, { action: 'company_goal_created', targetId: outsider.id });

  expect((await exportData(team.admin)).namesByMemberId).not.toHaveProperty(outsider.id);
});

it('holds only the member’s own private notes', () => {
  expect(memberExport.records.privateNotes).toMatchObject([{ authorId: team.report.id }]);
});

it('holds the member’s own answers in an open cycle', () => {
  expect(getIds(memberExport.records.reviewsWritten)).toEqual([history.reviews.open.submittedByMember]);
});

it('holds answers about the member only from closed cycles', () => {
  expect(getIds(memberExport.records.reviewsReceived)).toEqual([history.reviews.closed.submittedAboutMember]);
});

it('withholds answers about an admin while the cycle is open', async () => {
  const { admin, manager, colleague } = await createTeamFixture();
  const { reviews } = await createMemberHistory(admin, manager, colleague);

  const { records } = await exportData(admin);

  expect(getIds(records.reviewsReceived)).toEqual([reviews.closed.submittedAboutMember]);
});

it('leaves feedback about a report out of the manager’s export', async () => {
  const feedback = await createFeedbackFixture(team.admin, team.report, { visibility: 'recipient_manager' });

  expect(JSON.stringify(await exportData(team.manager))).not.toContain(feedback.id);
});

it('is audited', async () => {
  expect(await listDocuments('auditEvents', { actorId: team.report.id })).toMatchObject([
    { action: 'member_data_exported', targetId: team.report.id },
  ]);
});

it('refuses a request for another member’s data', async () => {
  await expectRefusal(exportData(team.admin, { memberId: team.report.id } as never), 'invalid_input');
});

it('refuses a signed-out caller', async () => {
  await expectUnauthenticated(exportData(null));
});
