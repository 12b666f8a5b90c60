import { onInit } from 'firebase-functions/core';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod/mini';

import { readSetting, secureUrlSchema } from './configuration';

export const smtpUrl = defineSecret('SMTP_URL');
export const addressHashKey = defineSecret('ADDRESS_HASH_KEY');
export const oidcProviders = defineSecret('OIDC_PROVIDERS');
export const pushAccessToken = defineSecret('PUSH_ACCESS_TOKEN');

export const mailFrom = defineString('MAIL_FROM', {
  description: 'From header of all e-mail',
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
export const dailyMailLimit = defineInt('DAILY_MAIL_LIMIT', {
  description: 'E-mails that the whole project may send per day. The last 20% is for members’ sign-in codes',
  default: 10_000,
});
const organisationCreatorDomains = defineString('ORGANISATION_CREATOR_DOMAINS', {
  description: 'Comma-separated e-mail domains whose addresses may create an organisation, or * for any',
});
export const appStoreUrl = defineString('APP_STORE_URL', {
  description: 'The app’s App Store page, which e-mails link to. Empty until the app is published',
  default: '',
});
export const playStoreUrl = defineString('PLAY_STORE_URL', {
  description: 'The app’s Google Play page, which e-mails link to. Empty until the app is published',
  default: '',
});
export const minimumAppVersion = defineString('MINIMUM_APP_VERSION', {
  description: 'Oldest app version that may run. An older app shows "Update Peerlight"',
  default: '0.3.0',
});
export const warmInstanceCount = defineInt('WARM_INSTANCE_COUNT', {
  description: 'Instances of the interactive function that stay warm. Each is billed while idle',
  default: 0,
});

const SENDER_ADDRESS_PATTERN = /([^\s<>@]+@[a-z0-9.-]+)>?\s*$/i;

const limitSchema = z.int('must be an integer').check(z.gte(0, 'must not be negative'));
const senderAddressSchema = z.pipe(
  z.transform((from: unknown) => SENDER_ADDRESS_PATTERN.exec(String(from))?.[1]),
  z.string('must end with an e-mail address'),
);
const domainListSchema = z.pipe(
  z.transform((text: unknown) =>
    String(text)
      .toLowerCase()
      .split(',')
      .map((domain) => domain.trim()),
  ),
  z.array(
    z
      .string()
      .check(
        z.refine(
          (domain) => domain === '*' || z.regexes.domain.test(domain),
          'must be * or a domain such as example.com',
        ),
      ),
  ),
);

export function getSenderAddress(): string {
  return readSetting(mailFrom, senderAddressSchema);
}

export function getSenderDomain(): string {
  return getSenderAddress().replace(/^.*@/, '');
}

/** The entry `*` stands for every domain. */
export function listOrganisationCreatorDomains(): string[] {
  return readSetting(organisationCreatorDomains, domainListSchema);
}

/** Returns the public URL of an HTTP function. */
export function getFunctionUrl(functionName: string): string {
  return `${functionsUrl.value()}/${functionName}`;
}

// A secret is visible only to the functions that declare it, so each is validated where it is read.
onInit(() => {
  getSenderDomain();
  listOrganisationCreatorDomains();
  readSetting(functionsUrl, secureUrlSchema.check(z.regex(/[^/]$/, 'must not end with a slash')));
  readSetting(pushServiceUrl, secureUrlSchema);
  readSetting(dailyInvitationLimit, limitSchema);
  readSetting(dailyMailLimit, limitSchema);
  for (const storeUrl of [appStoreUrl, playStoreUrl]) {
    if (storeUrl.value() !== '') readSetting(storeUrl, secureUrlSchema);
  }
});
