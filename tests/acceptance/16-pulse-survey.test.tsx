import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ENGAGEMENT_TEMPLATE } from '@/domain/surveys/survey-templates';
import { listDocuments } from '@/tests/support/admin';
import { pressButton, pressTab } from '@/tests/support/compose-feedback';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import {
  createSurveyCompany,
  submitSurveyResponseAs,
  waitUntilInvited,
} from '@/tests/support/survey-fixtures';

const AGREEMENT_IDS = ['q1', 'q2', 'q3', 'q4', 'q5'];
const AGREEMENT_LABELS = [
  'Strongly disagree',
  'Disagree',
  'Neither agree nor disagree',
  'Agree',
  'Strongly agree',
];
const PROMISE = 'No meetings on Fridays from March.';

function createAnswers(index: number) {
  const scores = AGREEMENT_IDS.map((id, position) => [id, ((index * (position + 2) + position) % 5) + 1]);
  return { ...Object.fromEntries(scores), q6: [10, 9, 3, 8, 9, 10, 7][index % 7], q7: `Comment ${index}` };
}

function recountScores(responses) {
  const scores = responses.flatMap((answers) => AGREEMENT_IDS.map((id) => answers[id]));
  const promoterCount = responses.filter(({ q6 }) => q6 >= 9).length;
  const detractorCount = responses.filter(({ q6 }) => q6 <= 6).length;
  return {
    responseCount: responses.length,
    favourable: Math.round((100 * scores.filter((score) => score >= 4).length) / scores.length),
    enps: Math.round((100 * (promoterCount - detractorCount)) / responses.length),
  };
}

async function chooseOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function answerOnScreen(answers) {
  await pressButton(/Engagement pulse/);
  await screen.findByText('Who will see what');
  await pressButton('Start');
  for (const label of [
    ...AGREEMENT_IDS.map((id) => AGREEMENT_LABELS[answers[id] - 1]),
    `${answers.q6} of 10`,
  ]) {
    await chooseOption(label);
    await pressButton('Next');
  }
  fireEvent.changeText(screen.getByLabelText('Your comment (optional)'), answers.q7);
  await pressButton('Finish');
  await pressButton('Send answers');
  await screen.findByText('Thank you');
}

it('runs a survey from launch to publication, with figures that equal a recount', async () => {
  const { orgId, admin, manager, reports } = await createSurveyCompany(6);
  const otherReports = await Promise.all(
    [1, 2, 3].map(() => createMemberFixture({ orgId, managerId: admin.id })),
  );
  const respondents = [...reports, ...otherReports, admin, manager];
  await createMemberFixture({ orgId, managerId: manager.id });
  const responses = respondents.map((_, index) => createAnswers(index));
  const [overall, team, others] = [responses, responses.slice(0, 6), responses.slice(6)].map(recountScores);

  let device = await renderAppAsMember(admin, '/surveys');
  await pressButton('New survey');
  await pressButton(/Engagement pulse/);
  await pressTab('Team');
  await pressButton('Launch survey');
  await screen.findByText('Ask 12 people?');
  await pressButton('Launch now');
  await screen.findByText('Response rate');
  await device.close();
  const [{ id: surveyId }] = await listDocuments('surveys', { orgId });
  await waitUntilInvited(surveyId);

  device = await renderAppAsMember(reports[0]);
  await answerOnScreen(responses[0]);
  await device.close();
  await Promise.all(
    respondents
      .slice(1)
      .map((member, index) => submitSurveyResponseAs(member, surveyId, responses[index + 1])),
  );

  const shareFile = jest.fn(async () => undefined);
  device = await renderAppAsMember(admin, `/surveys/${surveyId}`, { shareFile });
  await screen.findByText('11 of 12 answered');
  await pressButton('Close early');
  await pressButton('Close survey');
  expect(await screen.findByText('Favourable', {}, { timeout: 60_000 })).toBeOnTheScreen();
  expect(screen.getByText(`${overall.favourable}%`)).toBeOnTheScreen();
  const recommendation = ENGAGEMENT_TEMPLATE.questions[5].prompt;
  await screen.findByLabelText(`Maya Lindqvist’s team: ${recommendation} +${team.enps}`);
  expect(await listDocuments('surveyGroupResults', { surveyId })).toMatchObject([
    { groupIds: [manager.id], scores: team, organisationScores: overall },
    { groupIds: ['', admin.id], scores: others },
  ]);

  await pressButton('Publish to everyone');
  fireEvent.changeText(await screen.findByLabelText('What we’ll do'), PROMISE);
  await pressButton('Publish now');
  await screen.findByText('Published to everyone');
  await pressButton('Export as CSV');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(shareFile.mock.calls[0][0].contents).toContain(
    `Whole survey,11,${recommendation},eNPS,${overall.enps}`,
  );
  await pressButton(/11 comments/);
  expect(await screen.findByText('Comment 0')).toBeOnTheScreen();
  await device.close();

  device = await renderAppAsMember(manager, '/surveys');
  await pressButton(new RegExp(`${team.favourable}% favourable · eNPS \\+${team.enps} · 6 answers`));
  expect(await screen.findByText(`Organisation: ${overall.favourable}%`)).toBeOnTheScreen();
  await device.close();

  await renderAppAsMember(reports[1], '/surveys');
  await pressButton(new RegExp(`${overall.favourable}% favourable · eNPS \\+${overall.enps} · 11 answers`));
  expect(await screen.findByText(PROMISE)).toBeOnTheScreen();
}, 300_000);
