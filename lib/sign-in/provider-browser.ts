import { openAuthSessionAsync } from 'expo-web-browser';

import { SINGLE_SIGN_ON_LINK } from '@/domain/sign-in/deep-links';
import { authorisationResponseSchema, type AuthorisationResponse } from '@/domain/sign-in/sign-in';

/** Opens the provider's page in the system's authentication browser. Resolves to null when the user closes it. */
export async function openProviderBrowser(authorisationUrl: string): Promise<AuthorisationResponse | null> {
  // Without an ephemeral session, iOS would sign the next person on this phone in with the last one's cookies.
  const result = await openAuthSessionAsync(authorisationUrl, SINGLE_SIGN_ON_LINK, {
    preferEphemeralSession: true,
  });
  if (result.type !== 'success') return null;

  // expo-linking's parse decodes each value twice, which would corrupt a code that contains "%".
  return authorisationResponseSchema.parse(Object.fromEntries(new URL(result.url).searchParams));
}
