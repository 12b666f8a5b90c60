import { RefusalError } from '@/domain/errors/refusal-error';
import {
  completeSingleSignOnContract,
  requestSignInContract,
  selectMembershipContract,
  verifySignInCodeContract,
} from '@/domain/sign-in/sign-in';

import { definePublicCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';
import { addressHashKey, oidcProviders, smtpUrl } from '../platform/parameters';
import { authoriseAndActivateMember, createCredentials } from './authorise-member';
import { getCallerNetwork } from './caller-network';
import { consumeCode } from './emailed-code';
import { findProvider } from './oidc-providers';
import { consumeRateLimits, getNetworkCounter } from './rate-limits';
import { requestCode } from './request-code';
import { resolveAddress } from './resolve-address';
import { createSecret } from './secret-documents';
import { bindSignInToken, requireSignInToken } from './sign-in-tokens';
import { finishSingleSignOn, startSingleSignOn } from './single-sign-on';

export const requestSignIn = definePublicCallable(
  requestSignInContract,
  { secrets: [addressHashKey, oidcProviders, smtpUrl] },
  async ({ email }, { rawRequest }) => {
    const network = getCallerNetwork(rawRequest);
    const signInRequestId = createSecret();
    const provider = findProvider(email);

    if (provider) {
      await consumeRateLimits([getNetworkCounter('singleSignOnNetworkShard', network)]);
      const authorisationUrl = await startSingleSignOn(signInRequestId, email, provider);
      return { method: 'single_sign_on' as const, signInRequestId, authorisationUrl };
    }
    const { isForMembersOnly } = await requestCode({ signInRequestId, email, network });
    return { method: 'code' as const, signInRequestId, isForMembersOnly };
  },
);

export const verifySignInCode = definePublicCallable(
  verifySignInCodeContract,
  { secrets: [addressHashKey] },
  async ({ signInRequestId, code }) =>
    resolveAddress({ email: await consumeCode(signInRequestId, code), entraAccount: null }),
);

export const completeSingleSignOn = definePublicCallable(
  completeSingleSignOnContract,
  { secrets: [addressHashKey, oidcProviders] },
  async ({ signInRequestId, response }) =>
    resolveAddress(await finishSingleSignOn(signInRequestId, response)),
);

export const selectMembership = definePublicCallable(
  selectMembershipContract,
  {},
  async ({ signInToken, memberId }) => {
    const member = await firestore.runTransaction(async (transaction) => {
      const token = await requireSignInToken(transaction, signInToken);
      if (token.memberId !== null && token.memberId !== memberId) {
        throw new RefusalError('sign_in_expired', `signInToken was exchanged for ${token.memberId}`);
      }
      const activeMember = await authoriseAndActivateMember(transaction, token, memberId);
      bindSignInToken(transaction, signInToken, memberId);
      return activeMember;
    });
    return createCredentials(member);
  },
);
