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
import { admitMember, createCredentials } from './admit-member';
import { getCallerNetwork } from './caller-network';
import { consumeCode, sendCode } from './emailed-code';
import { findProvider } from './oidc-providers';
import { consumeRateLimits } from './rate-limits';
import { resolveAddress } from './resolve-address';
import { createSecret } from './secret-documents';
import { bindSignInToken, requireSignInToken } from './sign-in-tokens';
import { finishSingleSignOn, startSingleSignOn } from './single-sign-on';

// This reads no member, so neither its response nor its timing shows whether the address is known.
export const requestSignIn = definePublicCallable(
  requestSignInContract,
  { secrets: [addressHashKey, oidcProviders, smtpUrl] },
  async ({ email }, { rawRequest }) => {
    await consumeRateLimits(email, getCallerNetwork(rawRequest));
    const signInRequestId = createSecret();
    const provider = findProvider(email);

    if (provider) {
      const authorisationUrl = await startSingleSignOn(signInRequestId, email, provider);
      return { method: 'single_sign_on' as const, signInRequestId, authorisationUrl };
    }
    await sendCode(signInRequestId, email);
    return { method: 'code' as const, signInRequestId };
  },
);

export const verifySignInCode = definePublicCallable(
  verifySignInCodeContract,
  { secrets: [addressHashKey] },
  async ({ signInRequestId, code }) => resolveAddress(await consumeCode(signInRequestId, code)),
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
      const admittedMember = await admitMember(transaction, token.email, memberId);
      bindSignInToken(transaction, signInToken, memberId);
      return admittedMember;
    });
    return createCredentials(member);
  },
);
