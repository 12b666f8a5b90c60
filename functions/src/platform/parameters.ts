import { onInit } from 'firebase-functions/core';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod/mini';

import { readSetting, secureUrlSchema } from './configuration';

export const smtpUrl = defineSecret('SMTP_URL');
export const addressHashKey = defineSecret('ADDRESS_HASH_KEY');
export const oidcProviders = defineSecret('OIDC_PROVIDERS');
export const pushAccessToken = defineSecret('PUSH_ACCESS_TOKEN');

export const mailFrom = defineString('MAIL_FROM', {
  description: 'From header of sign-in and invitation e-mails',
});
const functionsUrl = defineString('FUNCTIONS_URL', {
  description: 'Public base URL of the deployed functions, without a trailing slash',
});
export const pushServiceUrl = defineString('PUSH_SERVICE_URL', {
  description: 'Origin of the Expo push service',
  default: 'https://exp.host',
});
export const dailyInvitationLimit = defineInt('DAILY_INVITATION_LIMIT', {
  description: 'Invitation e-mails that one organisation may send per day',
  default: 1000,
});
export const warmInstanceCount = defineInt('WARM_INSTANCE_COUNT', {
  description: 'Instances of the interactive function that stay warm. Each is billed while idle',
  default: 0,
});

/** Returns the public URL of an HTTP function. */
export function getFunctionUrl(functionName: string): string {
  return `${functionsUrl.value()}/${functionName}`;
}

// A secret is visible only to the functions that declare it, so each is validated where it is read.
onInit(() => {
  readSetting(mailFrom, z.string().check(z.includes('@', 'must contain an e-mail address')));
  readSetting(functionsUrl, secureUrlSchema.check(z.regex(/[^/]$/, 'must not end with a slash')));
  readSetting(pushServiceUrl, secureUrlSchema);
  readSetting(dailyInvitationLimit, z.int('must be an integer').check(z.gte(0, 'must not be negative')));
});
