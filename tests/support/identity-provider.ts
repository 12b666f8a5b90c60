import { SINGLE_SIGN_ON_DOMAIN } from '@/dev/backend/oidc-accounts';
import {
  authorisationResponseSchema,
  completeSingleSignOnContract,
  requestSignInContract,
} from '@/domain/sign-in/sign-in';

import { callFunction } from './call-function';
import { createUniqueId } from './unique-values';

export function createSingleSignOnAddress(prefix = 'person', domain = SINGLE_SIGN_ON_DOMAIN): string {
  return `${prefix}-${createUniqueId()}@${domain}`;
}

/** Acts as the browser: submits `form` at the local provider, and returns the deep link that ends the flow. */
export async function submitProviderLogin(
  authorisationUrl: string,
  form: { email: string; account?: string } | { cancel: 'true' },
): Promise<string> {
  const cookies = new Map<string, string>();
  let url = new URL(authorisationUrl);

  while (url.protocol === 'http:') {
    const isLoginPage = url.pathname.includes('/interaction/');
    const response = await fetch(url.href, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...(isLoginPage && { method: 'POST', body: new URLSearchParams(form).toString() }),
    });
    for (const header of response.headers.getSetCookie()) {
      cookies.set(header.slice(0, header.indexOf('=')), header.slice(0, header.indexOf(';')));
    }
    const location = response.headers.get('location');
    if (!location) throw new Error(`${url.pathname} answered ${response.status}: ${await response.text()}`);
    url = new URL(location, url.href);
  }
  return url.href;
}

export async function startSignOn(email = createSingleSignOnAddress()) {
  const request = await callFunction(null, requestSignInContract, { email });
  if (request.method !== 'single_sign_on') throw new Error(`method is ${request.method}`);
  return request;
}

export async function runProviderLogin(
  email: string,
  form: Parameters<typeof submitProviderLogin>[1] = { email },
) {
  const { signInRequestId, authorisationUrl } = await startSignOn(email);
  const deepLink = new URL(await submitProviderLogin(authorisationUrl, form));
  const response = authorisationResponseSchema.parse(Object.fromEntries(deepLink.searchParams));
  return { signInRequestId, response, deepLink };
}

export function completeSignOn({ signInRequestId, response }: Awaited<ReturnType<typeof runProviderLogin>>) {
  return callFunction(null, completeSingleSignOnContract, { signInRequestId, response });
}
