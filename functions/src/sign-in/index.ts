export { openApp, singleSignOnCallback } from './http-functions';
export { completeSingleSignOn, requestSignIn, selectMembership, verifySignInCode } from './sign-in-callables';
export { confirmMembership, declineMembership } from './welcome-callables';
