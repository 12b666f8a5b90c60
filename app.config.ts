import type { ConfigContext, ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** The plugin only adds the source map upload, which fails the native build when it has no token. */
function getSentryPlugins(): Plugins {
  if (!process.env.SENTRY_AUTH_TOKEN) return [];
  const options = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };
  return [['@sentry/react-native/expo', options]];
}

/** Adds the deployment's settings to app.json. lib/services/app-configuration.ts validates them at start. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    plugins: [...(config.plugins ?? []), ...getSentryPlugins()],
    extra: {
      FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
      FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
      FUNCTIONS_REGION: process.env.FUNCTIONS_REGION,
      PRIVACY_POLICY_URL: process.env.PRIVACY_POLICY_URL,
      SENTRY_DSN: process.env.SENTRY_DSN || undefined,
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  };
}
