import { FieldValue } from 'firebase-admin/firestore';

import { pressControls } from '@/dev/screenshots/press-controls';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';

const { admin, manager, employee, newAdmin } = MEMBER_IDS;
const answerRoute = '/surveys/pulse-4/answer';
const resultsRoute = '/surveys/pulse-3';
const editorRoute = '/surveys/new?templateId=engagement';

function scrollTo(text: string): Scenario['steps'] {
  return ({ page }) =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());
}

async function answerQuestions(context: ScenarioContext, questionCount: number): Promise<void> {
  await pressControls(['button', 'Start'])(context);
  for (let index = 0; index < questionCount; index++) {
    await pressControls(['radio', index < 5 ? 'Agree' : '9 of 10'], ['button', 'Next'])(context);
  }
}

function unpublishFirstRound({ company }: ScenarioContext): Promise<unknown> {
  return company.firestore
    .doc('surveys/pulse-1')
    .update({ publication: null, publishedAt: FieldValue.delete() });
}

export const scenarios: Scenario[] = [
  { name: 'introduction', signedInAs: employee, route: answerRoute },
  {
    name: 'agreement',
    signedInAs: employee,
    route: answerRoute,
    steps: pressControls(['button', 'Start'], ['radio', 'Agree']),
  },
  {
    name: 'recommendation',
    signedInAs: employee,
    route: answerRoute,
    steps: (context) => answerQuestions(context, 5),
  },
  {
    name: 'comment',
    signedInAs: employee,
    route: answerRoute,
    steps: (context) => answerQuestions(context, 6),
  },
  {
    name: 'saved-offline',
    signedInAs: employee,
    route: answerRoute,
    async steps(context) {
      await answerQuestions(context, 6);
      await context.goOffline();
      await pressControls(['button', 'Finish'], ['button', 'Send answers'])(context);
    },
  },
  {
    name: 'unconfirmed',
    signedInAs: employee,
    route: answerRoute,
    prepare: ({ failCallable }) =>
      failCallable('submitSurveyResponse', {
        status: 'FAILED_PRECONDITION',
        details: { reasonCode: 'survey_closed' },
      }),
    async steps(context) {
      await answerQuestions(context, 6);
      await context.goOffline();
      await pressControls(['button', 'Finish'], ['button', 'Send answers'], ['button', 'Done'])(context);
      await context.goOnline();
      await context.page.getByText('may not have arrived').first().waitFor();
      await context.navigate('/unsent');
    },
  },
  { name: 'list', signedInAs: admin, route: '/surveys' },
  {
    name: 'templates',
    signedInAs: newAdmin,
    route: '/surveys',
    steps: pressControls(['button', 'New survey']),
  },
  { name: 'editor', signedInAs: admin, route: editorRoute },
  { name: 'editor-questions', signedInAs: admin, route: editorRoute, steps: scrollTo('Questions') },
  { name: 'open', signedInAs: admin, route: '/surveys/pulse-4' },
  { name: 'results', signedInAs: admin, route: resultsRoute },
  { name: 'heatmap', signedInAs: admin, route: resultsRoute, steps: scrollTo('By team') },
  { name: 'trend', signedInAs: admin, route: resultsRoute, steps: scrollTo('Comments') },
  { name: 'comments', signedInAs: admin, route: `${resultsRoute}/comments/q7` },
  { name: 'analytics', signedInAs: admin, route: '/analytics', steps: scrollTo('Latest survey') },
  { name: 'manager-list', signedInAs: manager, route: '/surveys' },
  { name: 'team', signedInAs: manager, route: resultsRoute },
  { name: 'published', signedInAs: employee, route: resultsRoute },
  {
    name: 'publish',
    signedInAs: admin,
    route: '/surveys/pulse-1',
    prepare: unpublishFirstRound,
    steps: pressControls(['button', 'Publish to everyone']),
  },
  {
    name: 'publish-interrupted',
    signedInAs: admin,
    route: '/surveys/pulse-1',
    prepare: unpublishFirstRound,
    async steps(context) {
      const { page, company } = context;
      await pressControls(['button', 'Publish to everyone'])(context);
      await page.getByLabel('What we’ll do').fill('Two quiet rooms on each floor by May.');
      const result = await company.firestore.doc('surveyResults/pulse-1').get();
      await company.firestore.doc('surveys/pulse-1').update({
        publication: { promise: 'No meetings on Wednesdays.', scores: result.get('scores') },
        publishedAt: FieldValue.serverTimestamp(),
      });
      await page.getByText('Something changed').waitFor();
    },
  },
];
