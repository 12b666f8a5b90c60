import type { Expo } from 'expo-server-sdk';
import type { Pool } from 'undici';

/** The events that one instance handles at once. The SDK sends six requests at a time; more only hold memory. */
export const PUSH_CONCURRENCY = 20;

/** All functions share one bundle, and static imports would slow the cold start of each. */
export async function importPushLibraries(): Promise<{ Expo: typeof Expo; Pool: typeof Pool }> {
  const [sdk, undici] = await Promise.all([import('expo-server-sdk'), import('undici')]);
  return { Expo: sdk.Expo, Pool: undici.Pool };
}
