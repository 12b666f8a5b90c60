import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { publishSurveyContract } from '@/domain/surveys/survey-contracts';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction } from '@/tests/support/call-function';
import { pressButton } from '@/tests/support/compose-feedback';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import {
  closeSurveyAs,
  createSurveyCompany,
  launchSurveyFixture,
  submitSurveyResponseAs,
} from '@/tests/support/survey-fixtures';

const COMMENT = 'The office is too loud.';
const questions = [{ id: 'q1', kind: 'comment' as const, prompt: 'What should change?' }];

let company;
let surveyId;
beforeEach(async () => {
  company = await createSurveyCompany();
});

async function launchPulseSurvey() {
  surveyId = await launchSurveyFixture(company.admin, { name: 'Pulse', questions });
}

const isCommentStored = (device) => JSON.stringify([...device.storageEntries]).includes(COMMENT);
const waitUntilErased = (device) => waitFor(() => expect(isCommentStored(device)).toBe(false));

async function writeCommentOffline() {
  await launchPulseSurvey();
  const device = await renderAppAsMember(company.reports[0]);
  await screen.findByText('Pulse');
  act(() => device.goOffline());
  await pressButton(/^Pulse/);
  await pressButton('Start');
  fireEvent.changeText(await screen.findByLabelText('Your comment (optional)'), COMMENT);
  await waitFor(() => expect(isCommentStored(device)).toBe(true));
  return device;
}

async function answerSurveyOffline() {
  const device = await writeCommentOffline();
  await pressButton('Finish');
  await pressButton('Send answers');
  await screen.findByText('Waiting to send');
  return device;
}

it('delivers offline answers once despite a lost response', async () => {
  const device = await answerSurveyOffline();

  const droppedResponse = device.dropNextResponse(({ body }) => body.includes(COMMENT));
  act(() => device.goOnline());
  await droppedResponse;
  await screen.findByText('Thank you');

  expect(await listDocuments('surveyResponses', { surveyId })).toMatchObject([{ answers: { q1: COMMENT } }]);
});

it('erases delivered answers from the device', async () => {
  const device = await answerSurveyOffline();

  act(() => device.goOnline());

  await screen.findByText('Thank you');
  await waitUntilErased(device);
});

it('erases answers that are refused after the close, and says so', async () => {
  const device = await answerSurveyOffline();
  await closeSurveyAs(company.admin, surveyId);

  act(() => device.goOnline());

  expect(await screen.findByText(/The survey has closed\..*erased its copy/)).toBeOnTheScreen();
  await waitUntilErased(device);
});

it('does not claim on Home that a response refused after the close was never sent', async () => {
  const device = await answerSurveyOffline();
  await pressButton('Done');
  await closeSurveyAs(company.admin, surveyId);

  act(() => device.goOnline());

  expect(await screen.findByText('Your survey response may not have arrived')).toBeOnTheScreen();
});

it('erases half-finished answers once the survey has closed', async () => {
  const device = await writeCommentOffline();
  await device.restart();
  await closeSurveyAs(company.admin, surveyId);

  device.goOnline();
  renderApp(device);

  await waitUntilErased(device);
});

async function closeScoredSurvey() {
  surveyId = await launchSurveyFixture(company.admin, { name: 'Scored' });
  await Promise.all(company.reports.map((report) => submitSurveyResponseAs(report, surveyId)));
  await closeSurveyAs(company.admin, surveyId);
}

it('keeps the typed text when the results are published from elsewhere first', async () => {
  await closeScoredSurvey();
  await renderAppAsMember(company.admin, `/surveys/${surveyId}`);
  await pressButton('Publish to everyone');
  fireEvent.changeText(await screen.findByLabelText('What we’ll do'), 'Quiet rooms by May.');

  await callFunction(company.admin, publishSurveyContract, { surveyId, promise: 'Fewer meetings.' });

  expect(await screen.findByText(/^Something changed/)).toBeOnTheScreen();
  expect(screen.getByText('Quiet rooms by May.')).toBeOnTheScreen();
});

it('shows the latest score in Analytics', async () => {
  await closeScoredSurvey();

  await renderAppAsMember(company.admin, '/analytics');

  expect(await screen.findByText('100% favourable · eNPS +100 · 5 answers')).toBeOnTheScreen();
});

it('runs a closed survey again with its questions and its chosen audience', async () => {
  const audienceIds = company.reports.map(({ id }) => id).sort();
  const sourceId = await launchSurveyFixture(company.admin, { name: 'Chosen', questions, audienceIds });
  await closeSurveyAs(company.admin, sourceId);
  await renderAppAsMember(company.admin, `/surveys/${sourceId}`);

  await pressButton('Run it again');
  await pressButton('Launch survey');
  await pressButton('Launch now');
  await screen.findByText('Response rate');

  const [round] = await listDocuments('surveys', { previousSurveyId: sourceId });
  expect(round).toMatchObject({ name: 'Chosen', questions, status: 'open' });
  expect(await readDocument(`surveyAudiences/${round.id}`)).toMatchObject({ memberIds: audienceIds });
});

it('names the survey in the audit log', async () => {
  await launchPulseSurvey();

  await renderAppAsMember(company.admin, '/audit-log');

  expect(await screen.findByText('Launched Pulse')).toBeOnTheScreen();
});
