import { SINGLE_SIGN_ON_DOMAIN } from '@/dev/backend/oidc-accounts';

import { createUniqueId } from './unique-values';

export function createSingleSignOnAddress(prefix = 'person'): string {
  return `${prefix}-${createUniqueId()}@${SINGLE_SIGN_ON_DOMAIN}`;
}

/** Acts as the browser: submits `form` at the local provider, and returns the deep link that ends the flow. */
export async function submitProviderLogin(
  authorisationUrl: string,
  form: { email: string } | { cancel: 'true' },
): Promise<string> {
  const cookies = new Map<string, string>();
  let url = new URL(authorisationUrl);

  while (url.protocol === 'http:') {
    const isLoginPage = url.pathname.startsWith('/interaction/');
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
