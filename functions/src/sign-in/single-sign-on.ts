import * as logger from 'firebase-functions/logger';
import * as oidc from 'openid-client';

import type { ReasonCode } from '@/domain/errors/reason-messages';
import { RefusalError } from '@/domain/errors/refusal-error';
import { emailSchema } from '@/domain/members/member';
import { formatAuthorisationResponse, type AuthorisationResponse } from '@/domain/sign-in/sign-in';
import { signInRequestSchema, type SingleSignOnRequest } from '@/domain/sign-in/sign-in-documents';

import { firestore } from '../platform/firebase';
import { getFunctionUrl } from '../platform/parameters';
import { findProvider, isAddressInDomain, type OidcProvider } from './oidc-providers';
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
    scope: 'openid email',
    login_hint: email,
    // The browser may still hold the provider session of the phone's previous user.
    prompt: 'login',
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

// A provider may omit the email claims from the ID token; the UserInfo response always has them.
async function fetchClaims(
  configuration: oidc.Configuration,
  request: SingleSignOnRequest,
  response: AuthorisationResponse,
): Promise<oidc.UserInfoResponse> {
  const tokens = await oidc.authorizationCodeGrant(
    configuration,
    new URL(`${getRedirectUri()}?${formatAuthorisationResponse(response)}`),
    { pkceCodeVerifier: request.codeVerifier, expectedState: request.state, expectedNonce: request.nonce },
  );
  const idToken = tokens.claims();
  if (!idToken) throw new Error('The token response has no ID token');
  return oidc.fetchUserInfo(configuration, tokens.access_token, idToken.sub);
}

/** Returns the address that the provider verified, which may differ from the typed one within its domain. */
export async function finishSingleSignOn(
  signInRequestId: string,
  response: AuthorisationResponse,
): Promise<string> {
  const request = await consumeRequest(signInRequestId);
  const provider = findProvider(request.email);
  if (!provider) throw new RefusalError('sign_in_expired', 'The provider is no longer configured');
  if (response.error === 'access_denied') {
    throw new RefusalError('single_sign_on_cancelled', 'The provider answered access_denied');
  }

  const claims = await fetchClaims(await discoverProvider(provider), request, response).catch(
    (error: unknown) => refuseProviderError('single_sign_on_failed', provider, error),
  );
  const email = emailSchema.safeParse(claims.email).data;
  if (!email || claims.email_verified !== true || !isAddressInDomain(email, provider.domain)) {
    throw new RefusalError('single_sign_on_unverified', `No verified email claim in ${provider.domain}`);
  }
  return email;
}
