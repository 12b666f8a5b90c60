import { generateKeyPairSync } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import Provider, { type Configuration } from 'oidc-provider';

import { escapeHtml } from '@/functions/src/mail/escape-html';

import { LOOPBACK_HOST } from './addresses';
import { type LocalServer, type LocalServerOptions, startHttpServer } from './local-server';
import { SINGLE_SIGN_ON_DOMAIN, UNVERIFIED_ADDRESS_PREFIX } from './oidc-accounts';

const CLIENT_ID = 'peerlight';
const CLIENT_SECRET = 'local-client-secret';
const TTL_SECONDS = 900;

function createConfiguration(redirectUri: string): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: CLIENT_SECRET,
        redirect_uris: [redirectUri],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    claims: { email: ['email', 'email_verified'] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: !email.startsWith(UNVERIFIED_ADDRESS_PREFIX) }),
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

/** Signs in whichever address the form names, with no password. */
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

  const accountId = form.get('email') ?? '';
  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope('openid email');
  await provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

/** Runs `oidc-provider` on loopback as the identity provider of `SINGLE_SIGN_ON_DOMAIN`. */
export async function startOidcServer({ addresses }: LocalServerOptions): Promise<LocalServer> {
  const issuer = `http://${LOOPBACK_HOST}:${addresses.ports.oidc}`;
  const functionsUrl = addresses.functionsUrl.replace(addresses.host, LOOPBACK_HOST);
  const provider = new Provider(issuer, createConfiguration(`${functionsUrl}/singleSignOnCallback`));
  const handleProtocolRequest = provider.callback();

  const server = await startHttpServer(LOOPBACK_HOST, addresses.ports.oidc, (request, response) => {
    if (!request.url?.startsWith('/interaction/')) return handleProtocolRequest(request, response);
    return handleLogin(provider, request, response).catch((error: Error) => {
      response.writeHead(400).end(error.message);
    });
  });

  const providers = [
    { domain: SINGLE_SIGN_ON_DOMAIN, issuer, clientId: CLIENT_ID, clientSecret: CLIENT_SECRET },
  ];
  return { ...server, secrets: { OIDC_PROVIDERS: JSON.stringify(providers) } };
}
