import { createHash } from 'node:crypto';

import {
  ENTRA_DOMAIN,
  EXTERNAL_ADDRESS_PREFIX,
  GOOGLE_DOMAIN,
  OTHER_COMPANY_ADDRESS_PREFIX,
  SINGLE_SIGN_ON_DOMAIN,
  UNVERIFIED_ADDRESS_PREFIX,
} from './oidc-accounts';

const ENTRA_TENANT_ID = '11111111-2222-4333-8444-555555555555';
const OTHER_TENANT_ID = '99999999-2222-4333-8444-555555555555';

interface ClaimsRequest {
  email: string;
  accountId: string;
  isIdToken: boolean;
}

/** The claims and prompts of one kind of identity provider. */
export interface OidcProfile {
  kind: 'standard' | 'google' | 'entra';
  domain: string;
  issuerPath: string;
  claimNamesByScope: Record<string, string[]>;
  /** The provider rejects any other `prompt` that asks for a sign-in. */
  signInPrompt: 'login' | 'select_account';
  createClaims(request: ClaimsRequest): Record<string, unknown>;
}

function createObjectId(accountId: string): string {
  const hash = createHash('sha256').update(accountId).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

export const OIDC_PROFILES: readonly OidcProfile[] = [
  {
    kind: 'standard',
    domain: SINGLE_SIGN_ON_DOMAIN,
    issuerPath: '/standard',
    claimNamesByScope: { email: ['email', 'email_verified'] },
    signInPrompt: 'login',
    createClaims: ({ email, isIdToken }) =>
      isIdToken ? {} : { email, email_verified: !email.startsWith(UNVERIFIED_ADDRESS_PREFIX) },
  },
  {
    kind: 'google',
    domain: GOOGLE_DOMAIN,
    issuerPath: '/google',
    claimNamesByScope: { email: ['email', 'email_verified', 'hd'] },
    signInPrompt: 'select_account',
    createClaims: ({ email }) => ({
      email,
      email_verified: !email.startsWith(UNVERIFIED_ADDRESS_PREFIX),
      ...(!email.startsWith(EXTERNAL_ADDRESS_PREFIX) && {
        hd: email.startsWith(OTHER_COMPANY_ADDRESS_PREFIX) ? 'other.example.com' : GOOGLE_DOMAIN,
      }),
    }),
  },
  {
    kind: 'entra',
    domain: ENTRA_DOMAIN,
    issuerPath: `/${ENTRA_TENANT_ID}/v2.0`,
    claimNamesByScope: {
      email: ['email', 'xms_edov', 'acct'],
      profile: ['oid', 'tid', 'preferred_username'],
    },
    signInPrompt: 'login',
    // Entra ID never sends email_verified, and its UserInfo response has none of the optional claims.
    createClaims: ({ email, accountId, isIdToken }) => ({
      email,
      ...(isIdToken && {
        preferred_username: email,
        oid: createObjectId(accountId),
        tid: email.startsWith(OTHER_COMPANY_ADDRESS_PREFIX) ? OTHER_TENANT_ID : ENTRA_TENANT_ID,
        acct: email.startsWith(EXTERNAL_ADDRESS_PREFIX) ? 1 : 0,
        xms_edov: !email.startsWith(UNVERIFIED_ADDRESS_PREFIX),
      }),
    }),
  },
];
