import type { ConfigContext, ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** The plugin only adds the source map upload, which fails the native build when it has no token. */
function getSentryPlugins(): Plugins {
  const { SENTRY_AUTH_TOKEN, SENTRY_ORG, SENTRY_PROJECT } = process.env;
  if (!SENTRY_AUTH_TOKEN) return [];
  return [['@sentry/react-native/expo', { organization: SENTRY_ORG, project: SENTRY_PROJECT }]];
}

/** Adds the deployment's settings to app.json. lib/services/app-configuration.ts validates them at start. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FUNCTIONS_REGION, SENTRY_DSN, EAS_PROJECT_ID } = process.env;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    plugins: [...(config.plugins ?? []), ...getSentryPlugins()],
    extra: {
      FIREBASE_API_KEY,
      FIREBASE_PROJECT_ID,
      FUNCTIONS_REGION,
      SENTRY_DSN: SENTRY_DSN || undefined,
      eas: { projectId: EAS_PROJECT_ID },
    },
  };
}
