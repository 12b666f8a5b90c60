import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setAutoServerRegistrationEnabledAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { ANDROID_CHANNEL_ID } from '@/domain/notifications/push-content';

import type { PushPermission, PushService } from './push-service';

function toPushPermission(status: NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

// Android 13 shows its permission dialog only once a channel exists.
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Activity and reminders',
    importance: AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PushPermission> {
  return toPushPermission(await getPermissionsAsync());
}

async function requestPermission(): Promise<PushPermission> {
  await createAndroidChannel();
  return toPushPermission(await requestPermissionsAsync());
}

async function getPushToken(): Promise<string | null> {
  if ((await getPermission()) !== 'granted') return null;
  await createAndroidChannel();
  return (await getExpoPushTokenAsync()).data;
}

async function unregister(): Promise<void> {
  await Promise.all([
    // Otherwise the library registers a new platform token with Expo on the next launch. The call passes
    // null to the native module, which iOS rejects; there, removing the device record ends the pushes.
    Platform.OS === 'android' && setAutoServerRegistrationEnabledAsync(false),
    unregisterForNotificationsAsync(),
    dismissAllNotificationsAsync(),
  ]);
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
  let lastIdentifier: string | undefined;

  function handleResponse({ notification: { request } }: NotificationResponse): void {
    // The library keeps the last response, which the next subscription would receive again.
    clearLastNotificationResponse();
    // The tap that launched the app can arrive both as the last response and as an event.
    if (request.identifier === lastIdentifier) return;
    lastIdentifier = request.identifier;
    listener(request.content.data);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Only the production entry may import this module: Expo Go has no remote notifications. */
export function createExpoPushService(): PushService {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return { getPermission, requestPermission, getPushToken, unregister, subscribeToTaps };
}
