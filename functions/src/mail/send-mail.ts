import { createTransport, type NodemailerError, type Transporter } from 'nodemailer';
import * as z from 'zod/mini';

import { readSetting } from '../platform/configuration';
import { mailFrom, smtpUrl } from '../platform/parameters';
import { renderMailHtml, renderMailText, type MailContent } from './mail-layout';

const SMTP_TIMEOUT_MS = 15_000;

const smtpUrlSchema = z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' });

interface Mail extends MailContent {
  to: string;
  subject: string;
}

/** Holds the SMTP error and response codes only: a server's response text quotes the recipient's address. */
export class MailDeliveryError extends Error {
  override readonly name = 'MailDeliveryError';
  /** True when the server permanently refused the recipient, so a retry does not help. */
  readonly isRecipientRefused: boolean;

  constructor({ code, command, responseCode = 0 }: NodemailerError) {
    super(`SMTP delivery failed: code ${code}, command ${command}, responseCode ${responseCode}`);
    this.isRecipientRefused = command === 'RCPT TO' && responseCode >= 500;
  }
}

function createSmtpTransport(): Transporter {
  const url = readSetting(smtpUrl, smtpUrlSchema);
  return createTransport({
    url,
    requireTLS: new URL(url).searchParams.get('requireTLS') !== 'false',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

/** The calling function must declare the `smtpUrl` secret. Rejects with `MailDeliveryError`. */
export async function sendMail({ to, subject, ...content }: Mail): Promise<void> {
  const transport = createSmtpTransport();
  try {
    await transport.sendMail({
      from: mailFrom.value(),
      // The object form is one recipient; a string is parsed as a list.
      to: { name: '', address: to },
      subject,
      text: renderMailText(content),
      html: renderMailHtml(content),
    });
  } catch (error) {
    throw new MailDeliveryError(error as NodemailerError);
  } finally {
    transport.close();
  }
}
