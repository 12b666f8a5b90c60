import { requestSignInContract, verifySignInCodeContract } from '@/domain/sign-in/sign-in';

import { callFunction } from './call-function';
import { listMail } from './mail';
import { readSignInCode } from './read-sign-in-code';

/** Requests a code for `email` and reads it from the SMTP server. */
export async function requestCode(email: string) {
  const previousMailCount = (await listMail(email)).length;
  const { signInRequestId } = await callFunction(null, requestSignInContract, { email });
  return { signInRequestId, code: await readSignInCode(email, previousMailCount + 1) };
}

/** Requests and verifies a code for `email` without the app, and returns the outcome. */
export async function verifyAddress(email: string) {
  return callFunction(null, verifySignInCodeContract, await requestCode(email));
}

/** Verifies an address that has no membership or several, and returns its `signInToken`. */
export async function requestSignInToken(email: string): Promise<string> {
  const outcome = await verifyAddress(email);
  if (outcome.kind !== 'verified') throw new Error(`outcome.kind is ${outcome.kind}; expected verified`);
  return outcome.signInToken;
}
