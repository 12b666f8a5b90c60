import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import Provider, { interactionPolicy, type Configuration } from 'oidc-provider';

import { escapeHtml } from '@/domain/text/escape-html';

import { LOOPBACK_HOST } from './addresses';
import { type LocalServer, type LocalServerOptions, startHttpServer } from './local-server';
import { createMemoryAdapter } from './oidc-adapter';
import { OIDC_PROFILES, type OidcProfile } from './oidc-profiles';

const CLIENT_ID = 'peerlight';
const CLIENT_SECRET = 'local-client-secret';
const TTL_SECONDS = 900;

function createPromptPolicy({ signInPrompt }: OidcProfile): interactionPolicy.Prompt[] {
  const { base, Prompt } = interactionPolicy;
  const policy = base();
  if (signInPrompt === 'login') return policy;

  policy.remove('login');
  policy.add(new Prompt({ name: signInPrompt, requestable: true }), 0);
  return policy;
}

function createConfiguration(
  profile: OidcProfile,
  redirectUri: string,
  privateKey: KeyObject,
): Configuration {
  return {
    adapter: createMemoryAdapter,
    cookies: { keys: ['local-cookie-key'] },
    interactions: {
      policy: createPromptPolicy(profile),
      url: (_context, { uid }) => `${profile.issuerPath}/interaction/${uid}`,
    },
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: CLIENT_SECRET,
        redirect_uris: [redirectUri],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    claims: profile.claimNamesByScope,
    conformIdTokenClaims: false,
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
    findAccount: (_context, accountId) => ({
      accountId,
      claims: (use) => ({
        sub: accountId,
        ...profile.createClaims({
          email: accountId.split(' ')[0] ?? '',
          accountId,
          isIdToken: use === 'id_token',
        }),
      }),
    }),
  };
}

function renderLoginPage(loginHint: string): string {
  return `<!doctype html><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local identity provider</title>
<form method="post" style="display:grid;gap:16px;max-width:320px;margin:48px auto;font:16px system-ui">
<h1>Local identity provider</h1>
<label>E-mail <input name="email" size="28" value="${escapeHtml(loginHint)}"></label>
<button>Sign in</button><button name="cancel" value="true">Cancel</button>
</form>`;
}

/** Signs in whichever address the form names, with no password. Another `account` is another holder of it. */
async function handleLogin(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { params } = await provider.interactionDetails(request, response);
  if (request.method !== 'POST') {
    response.setHeader('content-type', 'text/html').end(renderLoginPage(String(params.login_hint ?? '')));
    return;
  }

  const form = new URLSearchParams(await text(request));
  if (form.has('cancel')) return provider.interactionFinished(request, response, { error: 'access_denied' });

  const accountId = `${form.get('email')} ${form.get('account') ?? 'first'}`;
  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope(String(params.scope));
  await provider.interactionFinished(request, response, {
    login: { accountId },
    select_account: {},
    consent: { grantId: await grant.save() },
  });
}

function createRequestHandler(provider: Provider, { issuerPath }: OidcProfile): RequestListener {
  const handleProtocolRequest = provider.callback();

  return (request, response) => {
    // oidc-provider derives its mount path from the difference, as it does under Express.
    Object.assign(request, { originalUrl: request.url, url: request.url?.slice(issuerPath.length) });
    if (!request.url?.startsWith('/interaction/')) return handleProtocolRequest(request, response);
    return handleLogin(provider, request, response).catch((error: Error) => {
      response.writeHead(400).end(error.message);
    });
  };
}

/** Runs one `oidc-provider` for each of `OIDC_PROFILES`, on one loopback port. */
export async function startOidcServer({ addresses }: LocalServerOptions): Promise<LocalServer> {
  const redirectUri = `${addresses.functionsUrl.replace(addresses.host, LOOPBACK_HOST)}/singleSignOnCallback`;
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const providers = OIDC_PROFILES.map((profile) => {
    const issuer = `http://${LOOPBACK_HOST}:${addresses.ports.oidc}${profile.issuerPath}`;
    const provider = new Provider(issuer, createConfiguration(profile, redirectUri, privateKey));
    return { ...profile, issuer, handleRequest: createRequestHandler(provider, profile) };
  });

  const server = await startHttpServer(LOOPBACK_HOST, addresses.ports.oidc, (request, response) => {
    const provider = providers.find(({ issuerPath }) => request.url?.startsWith(`${issuerPath}/`));
    if (provider) provider.handleRequest(request, response);
    else response.writeHead(404).end();
  });

  const credentials = { clientId: CLIENT_ID, clientSecret: CLIENT_SECRET };
  const settings = providers.map(({ kind, domain, issuer }) => ({ kind, domain, issuer, ...credentials }));
  return { ...server, secrets: { OIDC_PROVIDERS: JSON.stringify(settings) } };
}
