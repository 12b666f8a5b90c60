import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { createLocalPushService } from '@/dev/stand-ins/local-push-service';
import type { Notification } from '@/domain/notifications/notification';
import type { PushService } from '@/lib/notifications/push-service';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { emitAppState } from '@/tests/support/app-state';
import { pressButton } from '@/tests/support/compose-feedback';
import { createFeedbackFixture } from '@/tests/support/feedback-fixtures';
import {
  createDeviceFixture,
  createNotificationFixture,
  createPushToken,
  waitForNotification,
} from '@/tests/support/notification-fixtures';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createAssignmentFixture, createCycleFixture } from '@/tests/support/review-fixtures';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

function renderWithPushService(pushService: PushService, initialUrl = '/') {
  return renderAppAsMember(team.report, initialUrl, { pushService });
}

function launchFromPush({ id, recipientId }: Pick<Notification, 'id' | 'recipientId'>) {
  const pushService = createLocalPushService();
  pushService.simulateTap({ notificationId: id, recipientId });
  return renderWithPushService(pushService);
}

function listUnreadNotifications() {
  return listDocuments('notifications', { recipientId: team.report.id, readAt: null });
}

describe('the inbox', () => {
  it('shows 5+ on the bell for more than five unread entries', async () => {
    await Promise.all(Array.from({ length: 12 }, () => createNotificationFixture(team.report)));

    await renderAppAsMember(team.report);

    expect(await screen.findByRole('button', { name: 'Notifications', value: { text: '5+' } })).toBeVisible();
  });

  it('opens feedback from the bell', async () => {
    const { body } = await createFeedbackFixture(team.colleague, team.report);
    await renderAppAsMember(team.report);

    await pressButton('Notifications');
    await pressButton(/^Unread: Chloe Dubois gave you feedback/);

    expect(await screen.findByText(body)).toBeVisible();
  });

  it('marks an opened entry read', async () => {
    await createFeedbackFixture(team.colleague, team.report);
    await waitForNotification(team.report, 'feedback_received');
    await renderAppAsMember(team.report, '/notifications');

    await pressButton(/^Unread: Chloe Dubois gave you feedback/);

    await waitFor(async () => expect(await listUnreadNotifications()).toEqual([]));
  });

  it('keeps an entry unread that arrives after an offline "Mark all read"', async () => {
    await createNotificationFixture(team.report, { createdAt: Date.now() - 1000 });
    const device = await renderAppAsMember(team.report, '/notifications');
    await screen.findByRole('button', { name: 'Mark all read' });
    act(() => device.goOffline());
    await pressButton('Mark all read');
    await screen.findByText('You’re all caught up');
    const { id } = await createNotificationFixture(team.report);

    act(() => device.goOnline());

    await waitFor(async () => expect(await listUnreadNotifications()).toMatchObject([{ id }]));
  });
});

describe('a cold start from a push', () => {
  it('opens the target above Home', async () => {
    const { body } = await createFeedbackFixture(team.colleague, team.report);
    const { id } = await waitForNotification(team.report, 'feedback_received');

    await launchFromPush({ id, recipientId: team.report.id });
    await screen.findByText(body);
    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('switches to a tab without stacking a second tab bar', async () => {
    await launchFromPush(await createNotificationFixture(team.report, { kind: 'feedback_requested' }));

    await waitFor(() => expect(screen).toHavePathnameWithParams('/feedback?tab=requests'));
    expect(router.canDismiss()).toBe(false);
  });

  it('says so when the notification is gone', async () => {
    await launchFromPush({ id: 'removed', recipientId: team.report.id });

    expect(await screen.findByText('This isn’t available')).toBeVisible();
  });

  it('ignores a push for another member', async () => {
    await launchFromPush(await createNotificationFixture(team.colleague));

    await screen.findByText('No recognition yet');
    expect(screen).toHavePathname('/');
  });
});

it('closes an open sheet when a push opens another screen', async () => {
  const { id } = await createNotificationFixture(team.report, { kind: 'feedback_requested' });
  await renderAppAsMember(team.report, '/profile');
  await pressButton('Edit profile');
  await screen.findByLabelText('Job title');

  act(() => router.navigate(`/notifications/${id}`));

  await waitFor(() => expect(screen).toHavePathname('/feedback'));
  await waitFor(() =>
    expect(screen.queryByLabelText('Job title', { includeHiddenElements: true })).toBeNull(),
  );
});

describe('alerts', () => {
  it('stores the push token once the member accepts the inbox’s prompt', async () => {
    const pushToken = createPushToken();
    await createNotificationFixture(team.report);
    await renderWithPushService(createLocalPushService(pushToken), '/notifications');

    await pressButton('Turn on alerts');

    await waitFor(async () =>
      expect(await listDocuments('devices', { memberId: team.report.id })).toMatchObject([
        { pushToken, platform: 'ios', lastSeen: expect.anything() },
      ]),
    );
  });

  it('links to the system settings when permission is blocked', async () => {
    await renderWithPushService(createLocalPushService(null, 'blocked'), '/notification-settings');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  it('stores the push token on return from allowing alerts in the system settings', async () => {
    const pushToken = createPushToken();
    const pushService = createLocalPushService(pushToken);
    jest.mocked(AppState.addEventListener).mockClear();
    await renderWithPushService(pushService, '/notification-settings');
    await screen.findByRole('button', { name: 'Turn on alerts' });

    emitAppState('background');
    await pushService.requestPermission();
    emitAppState('active');

    await waitFor(async () =>
      expect(await listDocuments('devices', { memberId: team.report.id })).toMatchObject([{ pushToken }]),
    );
  });

  it('saves a muted category', async () => {
    await renderAppAsMember(team.report, '/notification-settings');

    fireEvent(await screen.findByRole('switch', { name: 'Reviews' }), 'valueChange', false);

    await waitFor(async () =>
      expect(await readDocument(`notificationPreferences/${team.report.id}`)).toMatchObject({
        mutedCategories: ['reviews'],
      }),
    );
  });

  it('turns the morning e-mail on again after an unsubscribe', async () => {
    const { id, orgId } = team.report;
    await storeFixture('notificationPreferences', { id, orgId, isDigestEnabled: false });
    await renderAppAsMember(team.report, '/notification-settings');

    fireEvent(
      await screen.findByRole('switch', { name: 'Morning e-mail', checked: false }),
      'valueChange',
      true,
    );

    await waitFor(async () =>
      expect(await readDocument(`notificationPreferences/${id}`)).toMatchObject({ isDigestEnabled: true }),
    );
  });
});

it('disables "Remind outstanding" once today’s reminder is sent', async () => {
  const cycle = await createCycleFixture(team.organisation.id, [team.report]);
  await createAssignmentFixture(cycle, 'self', team.report, team.report);
  await renderAppAsMember(team.admin, `/cycles/${cycle.id}`);

  await pressButton('Remind outstanding');
  await pressButton('Send reminder');

  expect(await screen.findByRole('button', { name: 'Reminder sent today' })).toBeDisabled();
});

it('says how many people "Remind outstanding" reaches, and how', async () => {
  const cycle = await createCycleFixture(team.organisation.id, [team.report]);
  await createAssignmentFixture(cycle, 'self', team.report, team.report);
  await createAssignmentFixture(cycle, 'manager', team.manager, team.report);
  await createDeviceFixture(team.manager);
  await renderAppAsMember(team.admin, `/cycles/${cycle.id}`);

  await pressButton('Remind outstanding');
  await pressButton('Send reminder');

  expect(
    await screen.findByText('Reminder for 2 people: 1 by phone alert, 1 by the morning e-mail.'),
  ).toBeOnTheScreen();
});
