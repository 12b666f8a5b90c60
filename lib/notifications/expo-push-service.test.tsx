import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPushService } from './expo-push-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setAutoServerRegistrationEnabledAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const tapData = { notificationId: 'n1', recipientId: 'm1' };
const tapResponse = {
  notification: { request: { identifier: 'push-1', content: { data: tapData } } },
} as unknown as Notifications.NotificationResponse;

function createStatus(granted: boolean, canAskAgain: boolean) {
  return { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

it.each([
  [true, true, 'granted'],
  [false, true, 'requestable'],
  [false, false, 'blocked'],
])('maps granted %s and canAskAgain %s to %s', async (granted, canAskAgain, expected) => {
  library.getPermissionsAsync.mockResolvedValue(createStatus(granted, canAskAgain));

  expect(await createExpoPushService().getPermission()).toBe(expected);
});

it('returns no token without permission', async () => {
  library.getPermissionsAsync.mockResolvedValue(createStatus(false, true));

  expect(await createExpoPushService().getPushToken()).toBeNull();
});

it('creates the Android channel before it requests permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  library.requestPermissionsAsync.mockImplementation(async () =>
    createStatus(library.setNotificationChannelAsync.mock.calls.length === 1, false),
  );

  expect(await createExpoPushService().requestPermission()).toBe('granted');
});

it('unregisters on iOS, whose native module rejects disabling automatic registration', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  library.setAutoServerRegistrationEnabledAsync.mockRejectedValue(new Error('Cannot cast null to String'));

  await createExpoPushService().unregister();

  expect(library.unregisterForNotificationsAsync).toHaveBeenCalled();
});

it('disables automatic registration when it unregisters on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createExpoPushService().unregister();

  expect(library.setAutoServerRegistrationEnabledAsync).toHaveBeenCalledWith(false);
});

it('reports the tap that launched the app once, although an event repeats it', () => {
  library.getLastNotificationResponse.mockReturnValue(tapResponse);
  const listener = jest.fn();

  createExpoPushService().subscribeToTaps(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](tapResponse);

  expect(listener.mock.calls).toEqual([[tapData]]);
});

it('clears a reported tap, so that the next session does not receive it', () => {
  library.getLastNotificationResponse.mockReturnValue(tapResponse);

  createExpoPushService().subscribeToTaps(jest.fn());

  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
