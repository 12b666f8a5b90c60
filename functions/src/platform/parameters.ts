import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const smtpUrl = defineSecret('SMTP_URL');
export const addressHashKey = defineSecret('ADDRESS_HASH_KEY');
export const oidcProviders = defineSecret('OIDC_PROVIDERS');

export const mailFrom = defineString('MAIL_FROM', {
  description: 'From header of sign-in and invitation e-mails',
});
export const functionsUrl = defineString('FUNCTIONS_URL', {
  description: 'Public base URL of the deployed functions, without a trailing slash',
});
export const dailyInvitationLimit = defineInt('DAILY_INVITATION_LIMIT', {
  description: 'Invitation e-mails that one organisation may send per day',
  default: 1000,
});
