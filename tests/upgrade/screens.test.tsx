import { fireEvent, screen } from '@testing-library/react-native';

import { shareDataBetweenTests } from '@/tests/support/clear-firestore';
import { restoreReleasedCompany, restoreReleasedDevice } from '@/tests/support/released-data';
import { renderApp } from '@/tests/support/render-app';

import adminEntries from './format-1/admin-device.json';
import employeeEntries from './format-1/employee-device.json';

// outbox.test.ts delivers the queued items. Here they would change the company between tests.
const employeeDraftEntries = Object.fromEntries(
  Object.entries(employeeEntries).filter(
    ([key]) => !key.includes('/outbox/') || key.endsWith('/refusedFeedback'),
  ),
);

shareDataBetweenTests();

beforeAll(restoreReleasedCompany);

async function openRoute(entries: Record<string, unknown>, initialUrl: string, buttonName?: RegExp) {
  renderApp(await restoreReleasedDevice(entries), { initialUrl });
  if (buttonName) fireEvent.press(await screen.findByRole('button', { name: buttonName }));
}

it.each([
  ['Draft feedback', '/feedback/give', undefined],
  ['Draft feedback for Tom', '/feedback/give?recipientId=tom-whitaker', undefined],
  ['Draft edit of refused feedback', '/feedback/give?itemId=refusedFeedback', undefined],
  ['Draft recognition', '/recognition/give', undefined],
  ['Draft request', '/feedback/request', undefined],
  ['Draft reply', '/feedback/feedback-11', /reply$/i],
  ['Draft agenda item', '/people/daniel-reyes', /Add to next 1:1/],
  ['Draft review answer', '/reviews/annual-review_kenji-watanabe_peer_priya-nair', undefined],
])('opens the employee’s text "%s" at %s', async (text, route, buttonName) => {
  await openRoute(employeeDraftEntries, route, buttonName);

  expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
});

it('opens the employee’s private note', async () => {
  await openRoute(employeeDraftEntries, '/notes/daniel-reyes_priya-nair_next');

  fireEvent.press(await screen.findByText('Private note'));

  expect(await screen.findByDisplayValue('Queued private note')).toBeOnTheScreen();
});

it.each([
  ['Draft cycle name', '/cycles/edit?cycleId=leadership-360', undefined],
  ['draft.invitation@example.com', '/members', /Invite someone/],
  ['Draft department', '/members/priya-nair', /^Department/],
  ['Draft organisation name', '/organisation-settings', /^Name/],
  ['Draft value', '/organisation-settings', /Add a value/],
])('opens the admin’s text "%s" at %s', async (text, route, buttonName) => {
  await openRoute(adminEntries, route, buttonName);

  expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
});

it.each([
  ['the open cycle', '/reviews', /Annual review/],
  ['the closed cycle', '/reviews?tab=past', /Quarterly check-in/],
  [
    'the closed cycle’s manager review',
    '/reviews/results/autumn-check-in',
    /least defined piece of the roadmap/,
  ],
])('shows the employee %s', async (_name, route, text) => {
  await openRoute(employeeDraftEntries, route);

  expect(await screen.findAllByText(text)).not.toEqual([]);
});
