import { act, fireEvent, screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import type { Cycle } from '@/domain/cycles/cycle';
import { addCalendarDays, getCalendarDate } from '@/domain/dates/calendar-date';
import { adminFirestore, listDocuments } from '@/tests/support/admin';
import { pressButton, pressTab } from '@/tests/support/compose-feedback';
import { createFeedbackFixture, createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { chooseRating } from '@/tests/support/review-actions';
import {
  createAssignmentFixture,
  createCycleFixture,
  createReviewFixture,
  VALID_ANSWERS,
} from '@/tests/support/review-fixtures';
import { signInAsMember } from '@/tests/support/sign-in-as-member';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

const DRAFT_TEXT = 'Half a thought, written on the bus.';

let team: TeamFixture;
let cycle: Cycle;
let formUrl: string;
beforeEach(async () => {
  team = await createTeamFixture();
  cycle = await createCycleFixture(team.organisation.id, [team.report]);
  formUrl = `/reviews/${(await createAssignmentFixture(cycle, 'manager', team.manager, team.report)).id}`;
});

async function writeDraft() {
  const device = await renderAppAsMember(team.manager, formUrl);
  fireEvent.changeText(await screen.findByLabelText('Anything else?'), DRAFT_TEXT);
  await waitUntil(() => [...device.storageEntries.values()].some((json) => json.includes(DRAFT_TEXT)));
  return device;
}

describe('a draft', () => {
  it('survives an offline restart', async () => {
    const device = await writeDraft();
    act(() => device.goOffline());
    await device.restart();

    renderApp(device, { initialUrl: formUrl });

    expect(await screen.findByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
  });

  it('survives session expiry', async () => {
    const device = await writeDraft();
    await act(() => signOut(device.services.auth));
    await waitUntil(() => screen.queryByDisplayValue(DRAFT_TEXT) === null);
    await device.restart();

    await signInAsMember(device, team.manager);
    renderApp(device, { initialUrl: formUrl });

    expect(await screen.findByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
  });

  it('survives a failed submit and is sent by the retry', async () => {
    const device = await writeDraft();
    await chooseRating('Impact', 4);
    await chooseRating('Craft', 3);
    act(() => device.goOffline());
    await pressButton('Submit');
    await pressButton('Submit review');
    await screen.findByText(/Submitting needs a connection/);

    act(() => device.goOnline());
    await pressButton('Retry');

    await screen.findByText('A submitted review can’t be changed.');
    expect(await listDocuments('reviewAnswers', { cycleId: cycle.id })).toMatchObject([
      { answers: { qNotes: DRAFT_TEXT } },
    ]);
  });

  it('stays readable after its assignment has moved', async () => {
    await writeDraft();

    await updateMemberFixture(team.report, { managerId: team.admin.id });

    await screen.findByText('This review is no longer assigned to you.');
    expect(screen.getByText(DRAFT_TEXT)).toBeOnTheScreen();
  });
});

// These zones are 25 hours apart, so they never share a date and one always differs from the device's.
it.each([
  ['Pacific/Kiritimati', -1, 'Overdue'],
  ['Pacific/Pago_Pago', 0, 'Not started'],
])('in %s, shows a review due at day offset %i as "%s"', async (timeZone, dayOffset, expected) => {
  const dueDate = addCalendarDays(getCalendarDate(Date.now(), timeZone), dayOffset);
  await adminFirestore.doc(`organisations/${cycle.orgId}`).update({ timeZone });
  await adminFirestore.doc(`cycles/${cycle.id}`).update({ dueDate });

  await renderAppAsMember(team.manager, '/reviews');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

describe('a manager’s context sheet', () => {
  async function openContextTab(name: string) {
    await renderAppAsMember(team.manager, formUrl);
    await pressButton('Context');
    await pressTab(name);
  }

  it('shows the subject’s recognition and shared feedback', async () => {
    const { report, colleague } = team;
    const recognition = await createRecognitionFixture(colleague, [report]);
    await createFeedbackFixture(colleague, report, { body: 'Shared.', visibility: 'recipient_manager' });

    await openContextTab('Timeline');

    expect(await screen.findByText(recognition.message)).toBeOnTheScreen();
    expect(await screen.findByText('Shared.')).toBeOnTheScreen();
  });

  it('shows the peer reviews of this cycle', async () => {
    const answers = { ...VALID_ANSWERS, qNotes: 'From a peer.' };
    await createReviewFixture(cycle, 'peer', team.colleague, team.report, answers);

    await openContextTab('This cycle');

    expect(await screen.findByText('From a peer.')).toBeOnTheScreen();
  });

  it('shows an empty state for a pair without 1:1 notes', async () => {
    await openContextTab('1:1 notes');

    expect(await screen.findByText('The agendas of your 1:1s together appear here.')).toBeOnTheScreen();
  });

  it('shows the reviews of the last cycle', async () => {
    const { report } = team;
    const lastCycle = await createCycleFixture(cycle.orgId, [report], { status: 'closed' });
    await createReviewFixture(lastCycle, 'self', report, report, {
      ...VALID_ANSWERS,
      qNotes: 'From last time.',
    });

    await openContextTab('Last cycle');

    expect(await screen.findByText('From last time.')).toBeOnTheScreen();
  });
});

it('takes a manager from their own review of a report to the peer reviews', async () => {
  const { manager, report, colleague } = team;
  await createReviewFixture(cycle, 'manager', manager, report, VALID_ANSWERS);
  await createReviewFixture(cycle, 'peer', colleague, report, { ...VALID_ANSWERS, qNotes: 'From a peer.' });
  await renderAppAsMember(manager, formUrl);

  await pressButton(/All reviews of Ravi/);

  expect(await screen.findByText('From a peer.')).toBeOnTheScreen();
});

it('shows the subject each kind of rating side by side in a past cycle', async () => {
  const { manager, report, colleague, admin } = team;
  await createReviewFixture(cycle, 'self', report, report, { qImpact: 2, qCraft: 1 });
  await createReviewFixture(cycle, 'manager', manager, report, { qImpact: 3, qCraft: 1 });
  await createReviewFixture(cycle, 'peer', colleague, report, { qImpact: 4, qCraft: 1 });
  await createReviewFixture(cycle, 'peer', admin, report, { qImpact: 5, qCraft: 1 });
  await adminFirestore.doc(`cycles/${cycle.id}`).update({ status: 'closed' });
  await renderAppAsMember(report, '/reviews');

  await pressTab('Past');
  await pressButton(/Winter review/);

  expect(await screen.findByLabelText('Peers: 4.5 of 5 from 2 ratings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Self: 2.0 of 5 from 1 rating')).toBeOnTheScreen();
  expect(screen.getByLabelText('Manager: 3.0 of 5 from 1 rating')).toBeOnTheScreen();
});
