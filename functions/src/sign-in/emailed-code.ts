import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { RefusalError } from '@/domain/errors/refusal-error';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  formatCode,
  MAX_CODE_ATTEMPT_COUNT,
  SIGN_IN_LIFETIME_MINUTES,
} from '@/domain/sign-in/sign-in-code';
import { signInRequestSchema, type CodeRequest } from '@/domain/sign-in/sign-in-documents';

import { sendMail } from '../mail/send-mail';
import { firestore } from '../platform/firebase';
import { getLandingPageUrl } from '../mail/landing-page-url';
import { createSecretDocument, findUnexpiredDocument, getSecretReference } from './secret-documents';

function createCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

// The key is not stored, so the 40-bit code cannot be recovered from its hash.
function hashCode(signInRequestId: string, code: string): string {
  return createHmac('sha256', signInRequestId).update(code).digest('hex');
}

export function sendCodeMail(email: string, code: string): Promise<void> {
  return sendMail({
    to: email,
    subject: 'Sign in to Peerlight',
    heading: 'Sign in to Peerlight',
    paragraphs: [
      `Open this link on the phone you’re signing in on. It works once, for ${SIGN_IN_LIFETIME_MINUTES} minutes.`,
    ],
    // Browsers do not send a fragment to the server, so the code stays out of request logs.
    action: { label: 'Sign in', url: `${getLandingPageUrl()}#${code}` },
    code: { caption: 'Or type this code in the app', value: formatCode(code) },
    footnote: 'If you didn’t ask to sign in, you can ignore this e-mail. Never share the code with anyone.',
  });
}

/** Stores a request, and returns its code. */
export async function createCodeRequest(signInRequestId: string, email: string): Promise<string> {
  const code = createCode();
  await createSecretDocument<CodeRequest>(getSecretReference('signInRequests', signInRequestId), {
    method: 'code',
    email,
    codeHash: hashCode(signInRequestId, code),
    failedAttemptCount: 0,
    isUsed: false,
  });
  return code;
}

/** Returns the address that the code was sent to. */
export async function consumeCode(signInRequestId: string, code: string): Promise<string> {
  const reference = getSecretReference('signInRequests', signInRequestId);

  // A wrong code is refused after the commit; throwing inside would roll back the attempt count.
  const attempt = await firestore.runTransaction(async (transaction) => {
    const request = await findUnexpiredDocument(transaction, reference, signInRequestSchema);
    if (request?.method !== 'code') throw new RefusalError('code_expired', 'No unexpired code request');
    if (request.isUsed) throw new RefusalError('code_used', 'The code has been used');

    const isCorrect =
      request.failedAttemptCount < MAX_CODE_ATTEMPT_COUNT &&
      timingSafeEqual(Buffer.from(request.codeHash), Buffer.from(hashCode(signInRequestId, code)));
    const failedAttemptCount = request.failedAttemptCount + (isCorrect ? 0 : 1);
    transaction.update(reference, { isUsed: isCorrect, failedAttemptCount });
    return { isCorrect, failedAttemptCount, email: request.email };
  });

  if (attempt.isCorrect) return attempt.email;
  const reasonCode =
    attempt.failedAttemptCount < MAX_CODE_ATTEMPT_COUNT ? 'code_incorrect' : 'code_attempts_exceeded';
  throw new RefusalError(reasonCode, `Failed attempt ${attempt.failedAttemptCount} on this code`);
}
