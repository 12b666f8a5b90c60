import * as logger from 'firebase-functions/logger';
import * as oidc from 'openid-client';

import type { ReasonCode } from '@/domain/errors/reason-messages';
import { RefusalError } from '@/domain/errors/refusal-error';
import { formatAuthorisationResponse, type AuthorisationResponse } from '@/domain/sign-in/sign-in';
import {
  signInRequestSchema,
  type SingleSignOnRequest,
  type VerifiedIdentity,
} from '@/domain/sign-in/sign-in-documents';

import { firestore } from '../platform/firebase';
import { getFunctionUrl } from '../platform/parameters';
import { findProvider, type OidcProvider } from './oidc-providers';
import { PROVIDER_RULES, verifyClaims, type Claims } from './provider-claims';
import { createSecretDocument, findUnexpiredDocument, getSecretReference } from './secret-documents';

const PROVIDER_TIMEOUT_SECONDS = 8;

function getRedirectUri(): string {
  return getFunctionUrl('singleSignOnCallback');
}

/** Logs the error's codes only: its `cause` can hold claims and tokens. */
function refuseProviderError(reasonCode: ReasonCode, { issuer }: OidcProvider, error: unknown): never {
  const { name, code, error: oauthError } = error as Partial<oidc.ResponseBodyError>;
  logger.warn('OpenID Connect request failed', { issuer, name, code, oauthError });
  throw new RefusalError(reasonCode, `OpenID Connect request failed with ${code ?? name}`);
}

function discoverProvider(provider: OidcProvider): Promise<oidc.Configuration> {
  const issuer = new URL(provider.issuer);
  return oidc
    .discovery(issuer, provider.clientId, provider.clientSecret, undefined, {
      timeout: PROVIDER_TIMEOUT_SECONDS,
      // The settings schema admits http on loopback only.
      execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
    })
    .catch((error: unknown) => refuseProviderError('single_sign_on_unavailable', provider, error));
}

/** Returns the URL of the provider's sign-in page. */
export async function startSingleSignOn(
  signInRequestId: string,
  email: string,
  provider: OidcProvider,
): Promise<string> {
  const configuration = await discoverProvider(provider);
  const request: SingleSignOnRequest = {
    method: 'single_sign_on',
    email,
    state: oidc.randomState(),
    nonce: oidc.randomNonce(),
    codeVerifier: oidc.randomPKCECodeVerifier(),
  };
  await createSecretDocument(getSecretReference('signInRequests', signInRequestId), request);

  return oidc.buildAuthorizationUrl(configuration, {
    redirect_uri: getRedirectUri(),
    ...PROVIDER_RULES[provider.kind].authorisationParameters,
    login_hint: email,
    state: request.state,
    nonce: request.nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(request.codeVerifier),
    code_challenge_method: 'S256',
  }).href;
}

function consumeRequest(signInRequestId: string): Promise<SingleSignOnRequest> {
  const reference = getSecretReference('signInRequests', signInRequestId);
  return firestore.runTransaction(async (transaction) => {
    const request = await findUnexpiredDocument(transaction, reference, signInRequestSchema);
    if (request?.method !== 'single_sign_on') {
      throw new RefusalError('sign_in_expired', 'No unexpired single sign-on request');
    }
    transaction.delete(reference);
    return request;
  });
}

async function fetchClaims(
  provider: OidcProvider,
  configuration: oidc.Configuration,
  request: SingleSignOnRequest,
  response: AuthorisationResponse,
): Promise<Claims> {
  const tokens = await oidc.authorizationCodeGrant(
    configuration,
    new URL(`${getRedirectUri()}?${formatAuthorisationResponse(response)}`),
    { pkceCodeVerifier: request.codeVerifier, expectedState: request.state, expectedNonce: request.nonce },
  );
  const idToken = tokens.claims();
  if (!idToken) throw new Error('The token response has no ID token');
  if (PROVIDER_RULES[provider.kind].claimSource === 'id_token') return idToken;
  return oidc.fetchUserInfo(configuration, tokens.access_token, idToken.sub);
}

export async function finishSingleSignOn(
  signInRequestId: string,
  response: AuthorisationResponse,
): Promise<VerifiedIdentity> {
  const request = await consumeRequest(signInRequestId);
  const provider = findProvider(request.email);
  if (!provider) throw new RefusalError('sign_in_expired', 'The provider is no longer configured');
  if (response.error === 'access_denied') {
    throw new RefusalError('single_sign_on_cancelled', 'The provider answered access_denied');
  }

  const claims = await fetchClaims(provider, await discoverProvider(provider), request, response).catch(
    (error: unknown) => refuseProviderError('single_sign_on_failed', provider, error),
  );
  return verifyClaims(claims, provider);
}
