import { getAnalyticsContract, sumWeeks, type AnalyticsScope } from '@/domain/analytics/analytics';
import type { Feedback } from '@/domain/feedback/feedback';
import type { Member } from '@/domain/members/member';
import { listDocuments } from '@/tests/support/admin';
import { createCycleWithStatuses } from '@/tests/support/analytics-fixtures';
import { callFunction, expectRefusal, expectUnauthenticated } from '@/tests/support/call-function';
import { createFeedbackFixture, createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

function getAnalyticsAs(caller: Member | null, scope: AnalyticsScope) {
  return callFunction(caller, getAnalyticsContract, { scope });
}

describe('getAnalytics', () => {
  let team: TeamFixture;
  let secondReport: Member;

  beforeAll(async () => {
    team = await createTeamFixture();
    const { organisation, admin, manager, report, colleague } = team;
    secondReport = await createMemberFixture({ orgId: organisation.id, managerId: manager.id });
    await createRecognitionFixture(admin, [report, secondReport, colleague], { valueTag: 'Craft' });
    await createCycleWithStatuses(organisation.id, [
      [report, 'submitted'],
      [secondReport, 'draft'],
      [colleague, 'submitted'],
    ]);
  });

  it('counts a recognition once as given and once per recipient as received', async () => {
    await waitUntil(async () => {
      const { weeks } = await getAnalyticsAs(team.admin, 'organisation');

      expect([sumWeeks(weeks, 'recognition', 'given'), sumWeeks(weeks, 'recognition', 'received')]).toEqual([
        1, 3,
      ]);
    });
  });

  it('counts only direct reports among the recipients in team scope', async () => {
    await waitUntil(async () => {
      const { weeks } = await getAnalyticsAs(team.manager, 'team');

      expect(sumWeeks(weeks, 'recognition', 'received')).toBe(2);
    });
  });

  it('counts only assignments about direct reports in team scope', async () => {
    const { cycles } = await getAnalyticsAs(team.manager, 'team');

    expect(cycles).toMatchObject([{ submittedCount: 1, totalCount: 2 }]);
  });

  it('returns an empty team for an admin without reports', async () => {
    const analytics = await getAnalyticsAs(team.admin, 'team');

    expect(analytics.team).toMatchObject({ reportCount: 0, unrecognisedReportIds: [] });
  });

  it('counts nothing from another organisation', async () => {
    const { admin } = await createTeamFixture();

    const { weeks } = await getAnalyticsAs(admin, 'organisation');

    expect(sumWeeks(weeks, 'recognition', 'received')).toBe(0);
  });

  it('refuses an employee', async () => {
    await expectRefusal(getAnalyticsAs(team.report, 'team'), 'not_permitted');
  });

  it('refuses organisation scope to a manager', async () => {
    await expectRefusal(getAnalyticsAs(team.manager, 'organisation'), 'not_permitted');
  });

  it('refuses a deactivated admin', async () => {
    const caller = await createMemberFixture({
      orgId: team.organisation.id,
      role: 'admin',
      status: 'deactivated',
    });

    await expectRefusal(getAnalyticsAs(caller, 'organisation'), 'member_inactive');
  });

  it('refuses a signed-out caller', async () => {
    await expectUnauthenticated(getAnalyticsAs(null, 'team'));
  });

  it('refuses any parameter besides scope', async () => {
    const input = { scope: 'team' as const, managerId: team.manager.id };

    await expectRefusal(callFunction(team.admin, getAnalyticsContract, input), 'invalid_input');
  });

  it.each([
    ['manager', 'team'],
    ['admin', 'organisation'],
  ] as const)(
    'gives the %s the same response whichever report sent or received feedback, in any tone',
    async (role, scope) => {
      async function getResponseAfterFeedback(reportIndex: number, overrides: Partial<Feedback>) {
        const { report, colleague, manager, admin } = await createTeamFixture();
        const reports = [report, await createMemberFixture({ orgId: report.orgId, managerId: manager.id })];
        await createRecognitionFixture(admin, reports);
        await createFeedbackFixture(colleague, report, overrides);
        await createFeedbackFixture(reports[reportIndex]!, colleague, overrides);

        const caller = { manager, admin }[role];
        await waitUntil(async () => {
          expect(await listDocuments('memberEvents', { memberId: colleague.id })).toMatchObject([
            { feedbackGiven: [{}], feedbackReceived: [{}] },
          ]);
          expect(await listDocuments('memberEvents', { memberId: admin.id })).toHaveLength(1);
        });
        return waitUntil(async () => {
          const analytics = await getAnalyticsAs(caller, scope);
          // The departments are the last figure to arrive.
          if (scope === 'organisation') {
            expect(analytics.organisation?.comparison.departments).toMatchObject([{ recognisedCount: 2 }]);
          }
          return analytics;
        });
      }

      const [first, second] = await Promise.all([
        getResponseAfterFeedback(0, { tone: 'constructive' }),
        getResponseAfterFeedback(1, { tone: 'praise', visibility: 'recipient_manager' }),
      ]);

      expect(second).toEqual(first);
    },
  );
});
