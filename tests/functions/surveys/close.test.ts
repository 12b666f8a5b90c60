import { readFile } from 'node:fs/promises';

import { EMULATOR_LOG_PATH } from '@/dev/backend/emulator-log-path';
import { publishSurveyContract, stopSurveyRepeatContract } from '@/domain/surveys/survey-contracts';
import { firestore } from '@/functions/src/platform/firebase';
import { advanceSurveys } from '@/functions/src/surveys/advance-surveys';
import { startClose } from '@/functions/src/surveys/close-survey';
import { closeSurveyJob } from '@/functions/src/surveys/close-survey-job';
import { inviteAudienceJob } from '@/functions/src/surveys/invite-audience-job';
import { openRound } from '@/functions/src/surveys/launch-survey';
import { remindAudienceJob } from '@/functions/src/surveys/remind-audience-job';
import { requireSurvey } from '@/functions/src/surveys/survey-documents';
import { NOTIFICATION_PAGE_SIZE } from '@/functions/src/surveys/survey-notifications';
import { adminFirestore, listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { findDocumentsContaining } from '@/tests/support/find-documents';
import { killJob, sweepJobs, waitUntilJobFinishes } from '@/tests/support/jobs';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import {
  closeSurveyAs,
  createSurveyCompany,
  createSurveyValues,
  getSurveyDate,
  launchSurveyFixture,
  submitSurveyResponseAs,
  SURVEY_ANSWERS,
  waitUntilSurveyCloses,
} from '@/tests/support/survey-fixtures';
import { createUniqueId } from '@/tests/support/unique-values';
import { waitUntil } from '@/tests/support/wait-until';

let company;
beforeEach(async () => {
  company = await createSurveyCompany();
});
// The sweep serves every organisation, so an earlier test's survey would advance with this one's.
afterEach(() => adminFirestore.recursiveDelete(adminFirestore.collection('surveys')));

const runSweepAt = (date, hour) => advanceSurveys.run(Date.parse(`${date}T${hour}:00:00Z`));
const publishSurvey = (surveyId, promise) =>
  callFunction(company.admin, publishSurveyContract, { surveyId, promise });
const listRecipientIds = async (targetId, kind) =>
  (await listDocuments('notifications', { targetId, kind })).map(({ recipientId }) => recipientId).sort();

async function launchAnsweredSurvey(overrides = {}, answers = SURVEY_ANSWERS) {
  const surveyId = await launchSurveyFixture(company.admin, overrides);
  await Promise.all(company.reports.map((report) => submitSurveyResponseAs(report, surveyId, answers)));
  return surveyId;
}

async function runSurvey(overrides = {}, answers = SURVEY_ANSWERS) {
  const surveyId = await launchAnsweredSurvey(overrides, answers);
  await closeSurveyAs(company.admin, surveyId);
  return surveyId;
}

it('leaves nothing in the database or the logs that links a member to an answer', async () => {
  const { admin, manager, reports } = company;
  const logOffset = (await readFile(EMULATOR_LOG_PATH, 'utf8')).length;
  const surveyId = await launchSurveyFixture(admin);
  const submissions = reports.map((member) => ({ member, comment: createUniqueId(), id: createUniqueId() }));
  for (const { member, comment, id } of submissions) {
    await submitSurveyResponseAs(member, surveyId, { ...SURVEY_ANSWERS, q3: comment }, id);
  }
  await expectRefusal(
    submitSurveyResponseAs(manager, surveyId, { q1: 9, q3: submissions[0].comment }),
    'invalid_input',
  );
  await runSweepAt(getSurveyDate(7), '09');
  await waitUntilJobFinishes(remindAudienceJob, surveyId);
  await closeSurveyAs(admin, surveyId);

  const comments = submissions.map(({ comment }) => comment);
  const submissionIds = submissions.map(({ id }) => id);
  const respondentIds = reports.map(({ id }) => id);
  const surveyPaths = await findDocumentsContaining([surveyId]);
  const respondentPaths = await findDocumentsContaining(respondentIds);
  expect(await findDocumentsContaining([...comments, ...submissionIds])).toEqual([
    `surveyComments/${surveyId}_q3_0`,
  ]);
  // The audience lists everyone who was asked, whether or not they answered.
  expect(surveyPaths.filter((path) => respondentPaths.includes(path))).toEqual([
    `surveyAudiences/${surveyId}`,
  ]);
  expect(surveyPaths.filter((path) => /^survey(Responses|Receipts)/.test(path))).toEqual([]);
  expect(await listRecipientIds(surveyId, 'survey_reminder')).toEqual([]);

  const log = await waitUntil(async () => {
    const output = (await readFile(EMULATOR_LOG_PATH, 'utf8')).slice(logOffset);
    return output.includes('"callable":"closeSurvey"') && output;
  });
  expect([...comments, ...submissionIds, ...respondentIds].filter((text) => log.includes(text))).toEqual([]);
});

it('orders each question’s comments independently', async () => {
  const questions = ['qa', 'qb'].map((id) => ({ id, kind: 'comment', prompt: 'Anything else?' }));
  const surveyId = await launchSurveyFixture(company.admin, { questions });
  for (const [index, member] of [...company.reports, company.admin, company.manager].entries()) {
    await submitSurveyResponseAs(member, surveyId, { qa: String(index), qb: String(index) });
  }

  await closeSurveyAs(company.admin, surveyId);

  const orders = (await listDocuments('surveyComments', { surveyId })).map(({ texts }) => texts.join(''));
  expect(new Set([...orders, '0123456']).size).toBe(3);
});

it('keeps no result or comment from fewer than 5 responses', async () => {
  const surveyId = await launchSurveyFixture(company.admin);
  const answers = { ...SURVEY_ANSWERS, q3: createUniqueId() };
  await Promise.all(
    company.reports.slice(1).map((report) => submitSurveyResponseAs(report, surveyId, answers)),
  );

  await closeSurveyAs(company.admin, surveyId);

  expect(await findDocumentsContaining([answers.q3])).toEqual([]);
  expect(await listDocuments('surveyGroupResults', { surveyId })).toEqual([]);
});

it('refuses to publish a survey with fewer than 5 responses', async () => {
  const surveyId = await launchSurveyFixture(company.admin);
  const answers = { ...SURVEY_ANSWERS, q3: createUniqueId() };
  await Promise.all(
    company.reports.slice(1).map((report) => submitSurveyResponseAs(report, surveyId, answers)),
  );

  await closeSurveyAs(company.admin, surveyId);

  await expectRefusal(publishSurvey(surveyId, 'Ask again.'), 'survey_has_no_results');
});

it.each([
  ['the comments', 2],
  ['the scores', 3],
  ['the deletion', 4],
  ['the announcement', 5],
])('resumes a close that is killed during %s', async (_phase, stepCount) => {
  const id = await launchAnsweredSurvey({}, { ...SURVEY_ANSWERS, q3: 'More tea' });
  const survey = await requireSurvey({ id, orgId: company.orgId });
  const startJob = () =>
    firestore.runTransaction(async (transaction) => startClose(transaction, survey, getSurveyDate(0)));

  await sweepJobs(await killJob(closeSurveyJob, startJob, stepCount));

  expect(await readDocument(`surveys/${id}`)).toMatchObject({ status: 'closed', responseCount: 5 });
  expect(await readDocument(`surveyResults/${id}`)).toMatchObject({
    scores: { responseCount: 5, favourable: 100, enps: 100 },
    commentCountByQuestionId: { q3: 5 },
    trend: [{ surveyId: id }],
  });
  expect(await listDocuments('surveyResponses', { surveyId: id })).toEqual([]);
});

it('resumes a killed launch across pages without resetting a receipt', async () => {
  const { orgId } = company;
  await Promise.all(
    Array.from({ length: NOTIFICATION_PAGE_SIZE }, () => createMemberFixture({ orgId, status: 'invited' })),
  );
  const id = createUniqueId();
  const startJob = () =>
    firestore.runTransaction((transaction) =>
      openRound(transaction, { id, orgId }, createSurveyValues(), getSurveyDate(0)),
    );
  const resumeTime = await killJob(inviteAudienceJob, startJob, 1);
  const [receipt] = await listDocuments('surveyReceipts', { surveyId: id });
  await adminFirestore.doc(`surveyReceipts/${receipt.id}`).update({ submissionId: 'sent' });

  await sweepJobs(resumeTime);

  expect(await listDocuments('surveyReceipts', { surveyId: id, submissionId: null })).toHaveLength(
    NOTIFICATION_PAGE_SIZE + 6,
  );
});

describe('the sweep', () => {
  it('reminds only those who have not answered', async () => {
    const surveyId = await launchAnsweredSurvey();

    await runSweepAt(getSurveyDate(4), '09');
    await waitUntilJobFinishes(remindAudienceJob, surveyId);

    const expectedIds = [company.admin.id, company.manager.id].sort();
    expect(await listRecipientIds(surveyId, 'survey_reminder')).toEqual(expectedIds);
  });

  it('closes a survey only once its last day has ended', async () => {
    const surveyId = await launchAnsweredSurvey({ closeDate: getSurveyDate(0) });

    await runSweepAt(getSurveyDate(0), '23');
    expect(await readDocument(`surveys/${surveyId}`)).toMatchObject({ status: 'open' });

    await runSweepAt(getSurveyDate(1), '00');
    await waitUntilSurveyCloses(surveyId);
  });

  it('opens one next round, with the promise and those who have joined', async () => {
    const surveyId = await runSurvey({ repeat: 'monthly' });
    await publishSurvey(surveyId, 'Fewer meetings.');
    await createMemberFixture({ orgId: company.orgId });
    const { nextOpenDate } = await readDocument(`surveys/${surveyId}`);

    await runSweepAt(nextOpenDate, '09');
    await runSweepAt(nextOpenDate, '10');

    const rounds = await listDocuments('surveys', { previousSurveyId: surveyId });
    expect(rounds).toMatchObject([{ previousPromise: 'Fewer meetings.', audienceCount: 8, openDayCount: 7 }]);
    await waitUntilJobFinishes(inviteAudienceJob, rounds[0].id);
  });

  it('notifies the admins when the next round’s audience is too small', async () => {
    const surveyId = await runSurvey({
      repeat: 'quarterly',
      audienceIds: company.reports.map(({ id }) => id),
    });
    await updateMemberFixture(company.reports[0], { status: 'deactivated' });

    await runSweepAt((await readDocument(`surveys/${surveyId}`)).nextOpenDate, '09');

    expect(await listRecipientIds(surveyId, 'survey_repeat_failed')).toEqual([company.admin.id]);
    expect(await readDocument(`surveys/${surveyId}`)).toMatchObject({ nextOpenDate: null });
  });

  it('opens no round after the repeat is stopped', async () => {
    const surveyId = await runSurvey({ repeat: 'monthly' });
    await callFunction(company.admin, stopSurveyRepeatContract, { surveyId });

    await runSweepAt(getSurveyDate(40), '09');

    expect(await listDocuments('surveys', { orgId: company.orgId })).toHaveLength(1);
  });
});

it('extends the trend of the rounds with the same name', async () => {
  await runSurvey({ name: 'Pulse' }, { q1: 1, q2: 0 });
  await runSurvey({ name: 'Other' });
  const surveyId = await runSurvey({ name: 'Pulse' });

  expect((await readDocument(`surveyResults/${surveyId}`)).trend).toMatchObject([
    { favourable: 0, enps: -100 },
    { favourable: 100, enps: 100 },
  ]);
});

it('shows a late promise in the round that is already open', async () => {
  const firstId = await runSurvey({ name: 'Pulse' });
  const secondId = await launchSurveyFixture(company.admin, { name: 'Pulse' });

  await publishSurvey(firstId, 'Fewer meetings.');

  expect(await readDocument(`surveys/${secondId}`)).toMatchObject({ previousPromise: 'Fewer meetings.' });
});

it('accepts a repeated publication and refuses a different one', async () => {
  const surveyId = await runSurvey();
  await publishSurvey(surveyId, 'Fewer meetings.');

  await publishSurvey(surveyId, 'Fewer meetings.');
  await expectRefusal(publishSurvey(surveyId, 'More meetings.'), 'survey_already_published');
});
