import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';
import { router } from 'expo-router';
import { FieldValue } from 'firebase-admin/firestore';

import { adminFirestore } from '@/tests/support/admin';
import {
  createCycleWithStatuses,
  createSubmittedPeerReview,
  createTeamWithRevisions,
} from '@/tests/support/analytics-fixtures';
import { pressButton, pressTab } from '@/tests/support/compose-feedback';
import { createFeedbackFixture, createRecognitionFixture } from '@/tests/support/feedback-fixtures';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createCycleFixture } from '@/tests/support/review-fixtures';
import type { TestDevice } from '@/tests/support/test-device';

const BURST_EVENT_COUNT = 200;

function findTotal(label: string, count: number) {
  return screen.findByLabelText(new RegExp(`^${label}: ${count},`));
}

function listAnalyticsKeys(device: TestDevice) {
  return [...device.storageEntries.keys()].filter((key) => key.includes('/analytics'));
}

describe('Analytics', () => {
  it('removes the screen and the stored figures when the member becomes an employee', async () => {
    const { admin } = await createTeamWithRevisions();
    const device = await renderAppAsMember(admin, '/analytics');
    await findTotal('Feedback given and received', 0);

    await updateMemberFixture(admin, { role: 'employee' });

    expect(await screen.findByText('This is for managers and admins')).toBeOnTheScreen();
    await waitFor(() => expect(listAnalyticsKeys(device)).toEqual([]));
  });

  it('shows feedback that another member sends', async () => {
    const { manager, report, colleague } = await createTeamWithRevisions();
    await renderAppAsMember(manager, '/analytics');
    await findTotal('Feedback received', 0);

    await createFeedbackFixture(colleague, report);

    expect(await findTotal('Feedback received', 1)).toBeOnTheScreen();
  });

  it('shows the figures of the scope that an admin selects', async () => {
    const { admin, manager, report, colleague } = await createTeamWithRevisions();
    await updateMemberFixture(manager, { managerId: admin.id });
    await createRecognitionFixture(admin, [manager, report, colleague]);
    await renderAppAsMember(admin, '/analytics');
    await findTotal('Recognition received', 3);

    await pressTab('My team');

    expect(await findTotal('Recognition received', 1)).toBeOnTheScreen();
  });

  it('shows the values of a week that is pressed', async () => {
    const { manager, report, colleague } = await createTeamWithRevisions();
    await createFeedbackFixture(colleague, report, { createdAt: Date.now() - 2 * millisecondsInWeek });
    await renderAppAsMember(manager, '/analytics');

    fireEvent.press(await screen.findByRole('button', { name: /: 1 feedback and 0 recognition received$/ }));

    expect(screen.getByLabelText('Feedback in the selected week: 1')).toBeOnTheScreen();
  });

  it('updates a completion rate when the cycle changes', async () => {
    const { organisation, admin, report, colleague } = await createTeamWithRevisions();
    const cycle = await createCycleWithStatuses(organisation.id, [
      [report, 'submitted'],
      [colleague, 'draft'],
    ]);
    await renderAppAsMember(admin, '/analytics');
    await screen.findByText('50%');

    await adminFirestore
      .batch()
      .delete(adminFirestore.doc(`assignments/${cycle.id}_${colleague.id}_self`))
      .update(adminFirestore.doc(`cycles/${cycle.id}`), { updatedAt: FieldValue.serverTimestamp() })
      .commit();

    expect(await screen.findByText('100%')).toBeOnTheScreen();
  });

  it('opens a cycle from its completion rate for an admin', async () => {
    const { organisation, admin, report } = await createTeamWithRevisions();
    await createCycleFixture(organisation.id, [report]);
    await renderAppAsMember(admin, '/analytics');

    await pressButton('Winter review');

    expect(await screen.findByRole('button', { name: 'Cycle options' })).toBeOnTheScreen();
  });

  it('leads with an overdue cycle, and opens it', async () => {
    const { organisation, admin, report } = await createTeamWithRevisions();
    const cycle = await createCycleWithStatuses(organisation.id, [[report, 'draft']]);
    await adminFirestore.doc(`cycles/${cycle.id}`).update({ dueDate: '2020-03-31' });
    await renderAppAsMember(admin, '/analytics');

    await pressButton(/1 review still to come/);

    expect(screen).toHavePathname(`/cycles/${cycle.id}`);
  });

  it('compares the departments by the measure that an admin selects', async () => {
    const { organisation, admin, report } = await createTeamWithRevisions();
    await updateMemberFixture(report, { department: 'Legal' });
    await createCycleWithStatuses(organisation.id, [[report, 'submitted']]);
    await renderAppAsMember(admin, '/analytics');
    await screen.findByText('By department');

    await pressTab('Reviews');

    expect(screen.getByRole('progressbar', { name: 'Legal' })).toHaveAccessibilityValue({ now: 100 });
  });

  it('shows a team’s recognition in its trend', async () => {
    const { manager, report, colleague } = await createTeamWithRevisions();
    await createRecognitionFixture(colleague, [report], { createdAt: Date.now() - 30 * millisecondsInWeek });

    await renderAppAsMember(manager, '/analytics');

    expect(await screen.findByLabelText(/^\w+ \d{4}: 1 recognition received$/)).toBeOnTheScreen();
  });

  it('counts the member as active once they have started the app', async () => {
    const { admin } = await createTeamWithRevisions();

    await renderAppAsMember(admin, '/analytics');

    expect(await screen.findByText(/^1 of 4 people opened Peerlight/)).toBeOnTheScreen();
  });

  it('opens Give Recognition for a report who has had none', async () => {
    const { manager, report } = await createTeamWithRevisions();
    await renderAppAsMember(manager, '/analytics');

    await pressButton(`Recognise ${report.name}`);

    expect(screen).toHavePathnameWithParams(`/recognition/give?recipientId=${report.id}`);
  });

  it('shows the last figures and their time after an offline restart', async () => {
    const { manager, report, colleague } = await createTeamWithRevisions();
    await createFeedbackFixture(colleague, report);
    const device = await renderAppAsMember(manager, '/analytics');
    await findTotal('Feedback received', 1);

    act(() => device.goOffline());
    await device.restart();
    renderApp(device, { initialUrl: '/analytics' });

    expect(await screen.findByText(/^Figures from .+ at \d\d:\d\d$/)).toBeOnTheScreen();
    expect(await findTotal('Feedback received', 1)).toBeOnTheScreen();
  });

  it('shows the time of stored figures, and not "Live", while their request hangs', async () => {
    const { manager } = await createTeamWithRevisions();
    const device = await renderAppAsMember(manager, '/analytics');
    await screen.findByText('Live');
    await pressButton('Back');
    const releaseResponses = device.holdResponses();

    act(() => router.push('/analytics'));

    expect(await screen.findByText(/^Figures from/)).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
    releaseResponses();
    expect(await screen.findByText('Live')).toBeOnTheScreen();
  });

  it('says that the totals of a team of one are that person’s counts', async () => {
    const { manager } = await createTeamWithRevisions();

    await renderAppAsMember(manager, '/analytics');

    expect(await screen.findByText(/these totals are their own counts/)).toBeOnTheScreen();
  });

  it('shows an event from its time offline after reconnecting', async () => {
    const { manager, report, colleague } = await createTeamWithRevisions();
    const device = await renderAppAsMember(manager, '/analytics');
    await findTotal('Feedback given', 0);

    act(() => device.goOffline());
    await createFeedbackFixture(report, colleague);
    act(() => device.goOnline());

    expect(await findTotal('Feedback given', 1)).toBeOnTheScreen();
  });

  // All test files share the emulator's trigger queue, and a submitted review runs the fewest triggers.
  it('ends on the exact total after a burst of events', async () => {
    const { organisation, manager, report } = await createTeamWithRevisions();
    const cycle = await createCycleWithStatuses(organisation.id, [[report, 'draft']]);
    await renderAppAsMember(manager, '/analytics');
    await screen.findByText(/^0 of 1 submitted/);

    for (let index = 0; index < BURST_EVENT_COUNT; index++) await createSubmittedPeerReview(cycle, report);

    const expectedText = new RegExp(`^${BURST_EVENT_COUNT} of ${BURST_EVENT_COUNT + 1} submitted`);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
