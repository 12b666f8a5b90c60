import { type BackendAddresses, LOOPBACK_HOST } from './addresses';

/** The mail server refuses recipients in this domain, which exercises delivery failures. */
export const UNDELIVERABLE_MAIL_DOMAIN = 'undeliverable.test';

export interface ReceivedMail {
  /** The SMTP envelope's recipients, in lower case. */
  recipients: string[];
  from: string;
  subject: string;
  text: string;
  html: string;
  /** Raw header lines, such as "Subject: Hello". */
  headerLines: string[];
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
