import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

import { LOOPBACK_HOST } from './addresses';
import { type LocalServer, type LocalServerOptions, startHttpServer } from './local-server';
import { GREYLISTING_MAIL_DOMAIN, type ReceivedMail, UNDELIVERABLE_MAIL_DOMAIN } from './received-mail';

async function parseMail(stream: Readable, session: SMTPServerSession): Promise<ReceivedMail> {
  const mail = await simpleParser(stream);
  return {
    recipients: session.envelope.rcptTo.map(({ address }) => address.toLowerCase()),
    from: mail.from?.text ?? '',
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    headerLines: mail.headerLines.map(({ line }) => line),
    attachments: mail.attachments.map(({ contentType, content }) => ({
      contentType,
      text: content.toString(),
    })),
    clientName: session.hostNameAppearsAs,
    connectionId: session.id,
  };
}

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

/** Accepts mail over SMTP and lists it at `GET /messages?address=…`. Both listen on loopback only. */
export async function startMailServer({ addresses, onMessage }: LocalServerOptions): Promise<LocalServer> {
  const { ports } = addresses;
  const messages: ReceivedMail[] = [];
  const greylistedAddresses = new Set<string>();

  function checkRecipient(address: string): Error | null {
    if (address.endsWith(`@${UNDELIVERABLE_MAIL_DOMAIN}`)) return createSmtpError(550, 'Mailbox unavailable');
    if (!address.endsWith(`@${GREYLISTING_MAIL_DOMAIN}`) || greylistedAddresses.has(address)) return null;
    greylistedAddresses.add(address);
    return createSmtpError(451, 'Try again later');
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, callback) => callback(checkRecipient(address)),
    onData(stream, session, callback) {
      parseMail(stream, session).then((mail) => {
        messages.push(mail);
        onMessage?.(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');

  const mailboxServer = await startHttpServer(LOOPBACK_HOST, ports.mailbox, (request, response) => {
    const address = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`).searchParams.get('address') ?? '';
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify(messages.filter((mail) => mail.recipients.includes(address.toLowerCase()))));
  });

  return {
    secrets: { SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}?requireTLS=false&ignoreTLS=true` },
    async stop() {
      await Promise.all([mailboxServer.stop(), new Promise<void>((resolve) => smtpServer.close(resolve))]);
    },
  };
}
