import { createTransport, type NodemailerError } from 'nodemailer';
import * as z from 'zod/mini';

import type { MailMessage } from '@/domain/mail/mail-message';

import { readSetting } from '../platform/configuration';
import { getSenderDomain, mailFrom, smtpUrl } from '../platform/parameters';
import { renderMailHtml, renderMailText } from './mail-layout';

/** Microsoft 365 refuses a fourth connection. */
export const SMTP_CONNECTION_COUNT = 3;
const SMTP_TIMEOUT_MS = 15_000;

const smtpUrlSchema = z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' });

interface Mail extends MailMessage {
  to: string;
  /** The part of the Message-ID before the "@". The default is random. */
  messageId?: string;
}

/** Holds the SMTP error and response codes only: a server's response text quotes the recipient's address. */
export class MailDeliveryError extends Error {
  override readonly name = 'MailDeliveryError';
  /** True when the server rejected the recipient, temporarily or permanently, and may accept other mail. */
  readonly isAboutRecipient: boolean;
  /** True when the server refused this recipient or this content permanently, so it must not be retried. */
  readonly isPermanent: boolean;

  constructor({ code, command, responseCode = 0 }: NodemailerError) {
    super(`SMTP delivery failed: code ${code}, command ${command}, responseCode ${responseCode}`);
    this.isAboutRecipient = command === 'RCPT TO';
    this.isPermanent = responseCode >= 500 && (this.isAboutRecipient || command === 'DATA');
  }
}

/** Both methods reject with `MailDeliveryError`. */
export interface SmtpPool {
  send(mail: Mail): Promise<void>;
  /** Connects and authenticates, and sends nothing. */
  verify(): Promise<void>;
}

function throwDeliveryError(error: NodemailerError): never {
  throw new MailDeliveryError(error);
}

/** Closes the connections when `action` ends. The calling function must declare the `smtpUrl` secret. */
export async function runWithSmtpPool<Result>(action: (pool: SmtpPool) => Promise<Result>): Promise<Result> {
  const url = readSetting(smtpUrl, smtpUrlSchema);
  const senderDomain = getSenderDomain();
  const transport = createTransport({
    url,
    // Google's relay answers 421 to the default, EHLO [127.0.0.1].
    name: senderDomain,
    requireTLS: new URL(url).searchParams.get('requireTLS') !== 'false',
    pool: true,
    maxConnections: SMTP_CONNECTION_COUNT,
    // The mail queue does the retrying.
    maxRequeues: 0,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendMessage({ to, messageId, ...message }: Mail): Promise<void> {
    await transport
      .sendMail({
        from: mailFrom.value(),
        // The object form is one recipient; a string is parsed as a list.
        to: { name: '', address: to },
        messageId: messageId && `<${messageId}@${senderDomain}>`,
        subject: message.subject,
        text: renderMailText(message),
        html: renderMailHtml(message),
        icalEvent: message.calendar,
        headers: message.headers,
      })
      .catch(throwDeliveryError);
  }

  async function verifyConnection(): Promise<void> {
    await transport.verify().catch(throwDeliveryError);
  }

  try {
    return await action({ send: sendMessage, verify: verifyConnection });
  } finally {
    transport.close();
  }
}

/** Sends at once, outside the mail queue. Only a sign-in code may do that. */
export function sendMail(mail: Mail): Promise<void> {
  return runWithSmtpPool((pool) => pool.send(mail));
}
