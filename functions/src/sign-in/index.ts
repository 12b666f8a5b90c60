import type { Feature } from '../platform/feature';
import { createOrganisation } from './create-organisation';
import { completeSingleSignOn, requestSignIn, selectMembership, verifySignInCode } from './sign-in-callables';
import { confirmMembership, declineMembership } from './welcome-callables';

export const signInFeature: Feature = {
  callables: [
    completeSingleSignOn,
    confirmMembership,
    createOrganisation,
    declineMembership,
    requestSignIn,
    selectMembership,
    verifySignInCode,
  ],
};
