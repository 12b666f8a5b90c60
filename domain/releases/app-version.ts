import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';

export const appVersionSchema = z
  .string()
  .check(z.regex(/^\d{1,9}(\.\d{1,9}){2}$/, 'must have the form 1.2.3'));

/** Every installed app calls this, so its name, service and fields never change. */
export const checkAppVersionContract = defineContract({
  name: 'checkAppVersion',
  service: 'signIn',
  input: z.object({ appVersion: appVersionSchema }),
  output: z.object({
    isSupported: z.boolean(),
    appStoreUrl: z.nullable(z.string()),
    playStoreUrl: z.nullable(z.string()),
  }),
});

export type AppVersionStatus = z.infer<typeof checkAppVersionContract.output>;
