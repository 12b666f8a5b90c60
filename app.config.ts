import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the deployment's settings to app.json. lib/services/app-configuration.ts validates them at start. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FUNCTIONS_REGION, SENTRY_DSN, EAS_PROJECT_ID } = process.env;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    extra: {
      FIREBASE_API_KEY,
      FIREBASE_PROJECT_ID,
      FUNCTIONS_REGION,
      SENTRY_DSN: SENTRY_DSN || undefined,
      eas: { projectId: EAS_PROJECT_ID },
    },
  };
}
