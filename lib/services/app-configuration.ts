import * as z from 'zod/mini';

const requiredSetting = z.string('is missing').check(z.minLength(1, 'is missing'));
const httpsUrlSetting = z.url({ protocol: /^https$/, error: 'is not an https URL' });

const appConfigurationSchema = z.object({
  FIREBASE_API_KEY: requiredSetting,
  FIREBASE_PROJECT_ID: requiredSetting,
  // The SDK treats a URL here as a custom domain, which could be plain http.
  FUNCTIONS_REGION: z.string('is missing').check(z.regex(/^[a-z]+-[a-z]+\d+$/, 'is not a region name')),
  PRIVACY_POLICY_URL: httpsUrlSetting,
  SENTRY_DSN: z.optional(httpsUrlSetting),
  eas: z.object(
    {
      projectId: z.string('is missing (EAS_PROJECT_ID)').check(z.minLength(1, 'is missing (EAS_PROJECT_ID)')),
    },
    'is missing (EAS_PROJECT_ID)',
  ),
});

export type AppConfiguration = z.infer<typeof appConfigurationSchema>;

/** Throws an error that names every missing or invalid setting of the app config's `extra`. */
export function parseAppConfiguration(extraConfig: unknown): AppConfiguration {
  const result = appConfigurationSchema.safeParse(extraConfig ?? {});
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid build configuration: ${problems.join('; ')}. See docs/deployment.md.`);
}
