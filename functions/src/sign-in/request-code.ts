import { warn } from 'firebase-functions/logger';

import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember } from '@/domain/members/member';

import { countSentMail, readRemainingMailQuotas } from '../mail/daily-mail-limit';
import { MailDeliveryError, runWithSmtpPool } from '../mail/send-mail';
import { createCodeRequest, sendCodeMail } from './emailed-code';
import { consumeRateLimits, getAddressCounter, listCodeCounters, releaseRateLimits } from './rate-limits';
import { listMemberships } from './resolve-address';

interface CodeRequestOptions {
  signInRequestId: string;
  email: string;
  network: string;
}

async function deliverCode(email: string, code: string, isForMembersOnly: boolean): Promise<void> {
  if (isForMembersOnly && !(await listMemberships(email)).some(isAvailableMember)) {
    // Connecting has a send's latency and failures, so the response does not reveal an unknown address.
    await runWithSmtpPool((pool) => pool.verify());
    return;
  }
  await sendCodeMail(email, code);
  await countSentMail(Date.now());
}

/** E-mails a code within the limits. The result is the same whether or not the address is known. */
export async function requestCode({
  signInRequestId,
  email,
  network,
}: CodeRequestOptions): Promise<{ isForMembersOnly: boolean }> {
  const remainingQuotas = await readRemainingMailQuotas(Date.now());
  if (remainingQuotas.codeToMember === 0) {
    warn('DAILY_MAIL_LIMIT is reached, so no sign-in code is sent until midnight UTC');
    throw new RefusalError('mail_limit_reached', 'DAILY_MAIL_LIMIT is reached');
  }
  const isForMembersOnly = remainingQuotas.codeToAnyAddress === 0;
  const counters = listCodeCounters(email, network);
  if (isForMembersOnly) counters.push(getAddressCounter('reservedMail', email));
  await consumeRateLimits(counters);

  try {
    await deliverCode(email, await createCodeRequest(signInRequestId, email), isForMembersOnly);
  } catch (error) {
    const isUndeliverable = error instanceof MailDeliveryError && error.isAboutRecipient && error.isPermanent;
    // The network keeps the count of an undeliverable address, or it could try addresses without limit.
    await releaseRateLimits(
      isUndeliverable ? counters.filter(({ addressHash }) => addressHash !== null) : counters,
    );
    throw isUndeliverable ? new RefusalError('address_undeliverable', error.message) : error;
  }
  return { isForMembersOnly };
}
