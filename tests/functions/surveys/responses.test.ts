import { completeDeletionContract } from '@/domain/privacy/deletion-request';
import { exportMemberDataContract } from '@/domain/privacy/member-export';
import * as contracts from '@/domain/surveys/survey-contracts';
import { surveyDigestSource } from '@/functions/src/surveys/survey-digest-source';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createDeletionRequestFixture } from '@/tests/support/privacy-fixtures';
import {
  closeSurveyAs,
  createSurveyCompany,
  createSurveyValues,
  getSurveyDate,
  launchSurveyFixture,
  submitSurveyResponseAs,
  SURVEY_ANSWERS,
} from '@/tests/support/survey-fixtures';
import { createUniqueId } from '@/tests/support/unique-values';
import { waitUntil } from '@/tests/support/wait-until';

let company;
let launchedValues;
let surveyId;
let member;
beforeEach(async () => {
  company = await createSurveyCompany();
  member = company.reports[0];
  launchedValues = { name: 'Pulse', audienceIds: company.reports.map(({ id }) => id) };
  surveyId = await launchSurveyFixture(company.admin, launchedValues);
});

const listResponses = () => listDocuments('surveyResponses', { surveyId });
const launchSurvey = (overrides, id = createUniqueId()) =>
  callFunction(company.admin, contracts.launchSurveyContract, {
    surveyId: id,
    values: createSurveyValues(overrides),
  });

describe('launching', () => {
  it('refuses an audience with fewer than 5 available members', async () => {
    await updateMemberFixture(member, { status: 'deactivated' });
    const audienceIds = [...company.reports.map(({ id }) => id), 'unknown'];

    await expectRefusal(launchSurvey({ audienceIds }), 'survey_audience_too_small');
  });

  it('refuses a monthly round that would outlast its month', () =>
    expectRefusal(
      launchSurvey({ repeat: 'monthly', closeDate: getSurveyDate(28) }),
      'survey_close_date_invalid',
    ));

  it('refuses a second running round of one series', () =>
    expectRefusal(launchSurvey({ name: 'Pulse' }), 'survey_name_in_use'));

  it('changes nothing when it is repeated', async () => {
    await launchSurvey(launchedValues, surveyId);

    expect(await listDocuments('auditEvents', { targetId: surveyId })).toHaveLength(1);
  });

  it.each([{ breakdown: 'department' }, { audienceIds: null }])('refuses a repeat with %j', (changes) =>
    expectRefusal(launchSurvey({ ...launchedValues, ...changes }, surveyId), 'survey_already_launched'),
  );
});

it('refuses a manager every admin action', async () => {
  const { submitSurveyResponseContract, ...adminContracts } = contracts;
  const input = { surveyId, values: createSurveyValues(), promise: 'Less noise.' };

  for (const contract of Object.values(adminContracts)) {
    await expectRefusal(callFunction(company.manager, contract, input), 'not_permitted');
  }
});

describe('responding', () => {
  it('stores the answers with no member id, no time and no unknown key', async () => {
    await submitSurveyResponseAs(member, surveyId, { ...SURVEY_ANSWERS, author: member.id });

    expect(await listResponses()).toEqual([
      { id: expect.any(String), orgId: company.orgId, surveyId, groupIndex: 0, answers: SURVEY_ANSWERS },
    ]);
  });

  it('writes no document that respondents share', async () => {
    const readUpdateTimes = async () =>
      (
        await adminFirestore.getAll(
          ...['surveys', 'surveyAudiences'].map((name) => adminFirestore.doc(`${name}/${surveyId}`)),
        )
      ).map(({ updateTime }) => updateTime);
    const updateTimes = await readUpdateTimes();

    await Promise.all(company.reports.map((report) => submitSurveyResponseAs(report, surveyId)));

    expect(await readUpdateTimes()).toEqual(updateTimes);
  });

  it('counts a resend once', async () => {
    await Promise.all(
      [1, 2].map(() => submitSurveyResponseAs(member, surveyId, SURVEY_ANSWERS, 'submission')),
    );

    expect(await listResponses()).toHaveLength(1);
  });

  it('refuses a second phone', async () => {
    await submitSurveyResponseAs(member, surveyId);

    await expectRefusal(
      submitSurveyResponseAs(member, surveyId, { q1: 1, q2: 0 }),
      'survey_already_answered',
    );
  });

  it('refuses a missing or out-of-range score', async () => {
    for (const answers of [{ q1: 4 }, { q1: 0, q2: 9 }, { q1: 4, q2: 11 }, { q1: '4', q2: 9 }]) {
      await expectRefusal(submitSurveyResponseAs(member, surveyId, answers), 'invalid_input');
    }
  });

  it('refuses a member outside the audience', () =>
    expectRefusal(submitSurveyResponseAs(company.manager, surveyId), 'not_permitted'));

  it('refuses a response after the last day, before the sweep has closed the survey', async () => {
    await adminFirestore.doc(`surveys/${surveyId}`).update({ closeDate: getSurveyDate(-1) });

    await expectRefusal(submitSurveyResponseAs(member, surveyId), 'survey_closed');
  });

  it('ends the task in the morning e-mail', async () => {
    const listItems = () => surveyDigestSource.listWaitingItems(member, { today: getSurveyDate(0) });
    expect(await listItems()).toMatchObject([{ path: `/surveys/${surveyId}/answer` }]);

    await submitSurveyResponseAs(member, surveyId);

    expect(await listItems()).toEqual([]);
  });

  it('leaves the answers out of the member’s data download', async () => {
    await submitSurveyResponseAs(member, surveyId, { ...SURVEY_ANSWERS, q3: 'A private remark' });

    const memberExport = await callFunction(member, exportMemberDataContract, null);

    expect(memberExport.records.surveyReceipts).toHaveLength(1);
    expect(JSON.stringify(memberExport)).not.toContain('A private remark');
  });
});

it('changes no figure when a respondent is deleted', async () => {
  await Promise.all(company.reports.map((report) => submitSurveyResponseAs(report, surveyId)));
  await createDeletionRequestFixture(member);
  await callFunction(company.admin, completeDeletionContract, { memberId: member.id });
  await waitUntil(async () => !(await readDocument(`surveyReceipts/${surveyId}_${member.id}`)));

  expect(await callFunction(company.admin, contracts.countSurveyResponsesContract, { surveyId })).toEqual({
    responseCount: 5,
  });
  await closeSurveyAs(company.admin, surveyId);
  expect(await readDocument(`surveys/${surveyId}`)).toMatchObject({ responseCount: 5, audienceCount: 5 });
});

it('keeps the breakdown of the launch after a member changes team', async () => {
  await updateMemberFixture(member, { managerId: company.admin.id });
  await Promise.all(company.reports.map((report) => submitSurveyResponseAs(report, surveyId)));

  await closeSurveyAs(company.admin, surveyId);

  expect(await listDocuments('surveyGroupResults', { surveyId })).toMatchObject([
    { managerId: company.manager.id, scores: { responseCount: 5 } },
  ]);
});

describe('with fewer than 5 responses', () => {
  beforeEach(() => submitSurveyResponseAs(member, surveyId));

  it('withholds the count from admins', async () => {
    expect(await callFunction(company.admin, contracts.countSurveyResponsesContract, { surveyId })).toEqual({
      responseCount: 0,
    });
  });

  it('stores no count at the close', async () => {
    await closeSurveyAs(company.admin, surveyId);

    expect(await readDocument(`surveys/${surveyId}`)).toMatchObject({ responseCount: 0 });
  });
});
