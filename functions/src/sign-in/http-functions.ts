import { onRequest } from 'firebase-functions/https';

import { SINGLE_SIGN_ON_LINK } from '@/domain/sign-in/deep-links';
import { authorisationResponseSchema, formatAuthorisationResponse } from '@/domain/sign-in/sign-in';

import { getWebPageHeaders } from '../mail/web-page';
import { LANDING_PAGE_SCRIPT, renderLandingPage } from './landing-page';

// Mail scanners open links, so this page reads and changes nothing.
export const openApp = onRequest((_request, response) => {
  response.set(getWebPageHeaders(LANDING_PAGE_SCRIPT)).send(renderLandingPage());
});

/**
 * The redirect URI. It hands the provider's response to the app, which sends it to `completeSingleSignOn`.
 * Completing the sign-on here would let an attacker's device obtain the session of whoever opens its URL.
 */
export const singleSignOnCallback = onRequest((request, response) => {
  const parameters = authorisationResponseSchema.safeParse(request.query).data ?? {
    error: 'invalid_request',
  };
  response
    .set('Cache-Control', 'no-store')
    .redirect(`${SINGLE_SIGN_ON_LINK}?${formatAuthorisationResponse(parameters)}`);
});
