import type { Expo } from 'expo-server-sdk';
import type { Pool } from 'undici';

/** All functions share one bundle, and static imports would slow the cold start of each. */
export async function importPushLibraries(): Promise<{ Expo: typeof Expo; Pool: typeof Pool }> {
  const [sdk, undici] = await Promise.all([import('expo-server-sdk'), import('undici')]);
  return { Expo: sdk.Expo, Pool: undici.Pool };
}
