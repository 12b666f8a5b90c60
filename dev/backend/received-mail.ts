import { type BackendAddresses, LOOPBACK_HOST } from './addresses';

/** The mail server refuses recipients in this domain, which exercises delivery failures. */
export const UNDELIVERABLE_MAIL_DOMAIN = 'undeliverable.test';

/** The mail server answers 451 to the first attempt for each recipient in this domain. */
export const GREYLISTING_MAIL_DOMAIN = 'greylisting.test';

export interface ReceivedMail {
  /** The SMTP envelope's recipients, in lower case. */
  recipients: string[];
  from: string;
  subject: string;
  text: string;
  html: string;
  /** Raw header lines, such as "Subject: Hello". */
  headerLines: string[];
  /** Attachments and calendar parts. */
  attachments: { contentType: string; text: string }[];
  /** The argument of EHLO. */
  clientName: string;
  connectionId: string;
}

/** Returns the mail received for `address`, oldest first. */
export async function listReceivedMail(
  { ports }: BackendAddresses,
  address: string,
): Promise<ReceivedMail[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.mailbox}/messages?address=${encodeURIComponent(address)}`,
  );
  return (await response.json()) as ReceivedMail[];
}
