import { warn } from 'firebase-functions/logger';
import type { IDToken } from 'openid-client';

import { RefusalError } from '@/domain/errors/refusal-error';
import { emailSchema } from '@/domain/members/member';
import type { VerifiedIdentity } from '@/domain/sign-in/sign-in-documents';

import { getEntraTenantId, isAddressInDomain, type OidcProvider } from './oidc-providers';

export type Claims = Partial<IDToken>;

interface ProviderRules {
  /** Each prompts again, because the browser may hold the session of the phone's previous user. */
  authorisationParameters: { scope: string; prompt: string };
  /** A standard provider may omit the email claims from the ID token. */
  claimSource: 'id_token' | 'user_info';
  /** The claims that must have exactly these values before `email` is trusted. */
  getRequiredClaims(provider: OidcProvider): Record<string, unknown>;
}

export const PROVIDER_RULES: Record<OidcProvider['kind'], ProviderRules> = {
  standard: {
    authorisationParameters: { scope: 'openid email', prompt: 'login' },
    claimSource: 'user_info',
    getRequiredClaims: () => ({ email_verified: true }),
  },
  google: {
    authorisationParameters: { scope: 'openid email', prompt: 'select_account' },
    claimSource: 'id_token',
    // A consumer account on a work address has email_verified too, and persists after the employment ends.
    // It has no hd.
    getRequiredClaims: ({ domain }) => ({ email_verified: true, hd: domain }),
  },
  entra: {
    // oid and tid need the profile scope.
    authorisationParameters: { scope: 'openid email profile', prompt: 'login' },
    claimSource: 'id_token',
    // email is an editable attribute. xms_edov says that the tenant owns its domain, and acct 1 is a guest.
    getRequiredClaims: ({ issuer }) => ({ tid: getEntraTenantId(issuer), xms_edov: true, acct: 0 }),
  },
};

function refuseClaim(name: string, { issuer }: OidcProvider): never {
  warn('The provider’s claims were refused', { issuer, claim: name });
  throw new RefusalError('single_sign_on_unverified', `The ${name} claim is missing or has another value`);
}

/** Returns the address that the provider has verified, which may differ from the typed one within its domain. */
export function verifyClaims(claims: Claims, provider: OidcProvider): VerifiedIdentity {
  const requiredClaims = PROVIDER_RULES[provider.kind].getRequiredClaims(provider);
  for (const [name, expectedValue] of Object.entries(requiredClaims)) {
    if (claims[name] !== expectedValue) refuseClaim(name, provider);
  }

  const email = emailSchema.safeParse(claims.email).data;
  if (!email || !isAddressInDomain(email, provider.domain)) refuseClaim('email', provider);
  if (provider.kind !== 'entra') return { email, entraAccount: null };

  if (typeof claims.oid !== 'string') refuseClaim('oid', provider);
  return { email, entraAccount: { tenantId: String(claims.tid), objectId: claims.oid } };
}
