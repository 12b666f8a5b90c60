import { UNDELIVERABLE_MAIL_DOMAIN } from '@/dev/backend/received-mail';
import { sendMail } from '@/functions/src/mail/send-mail';
import { listMail, readMail } from '@/tests/support/mail';
import { testBackendAddresses } from '@/tests/support/test-backend';
import { createUniqueAddress } from '@/tests/support/unique-values';

const MAIL = { subject: 'Hello', heading: 'Hello', paragraphs: ['Body'], footnote: 'Footnote' };

afterEach(() => jest.restoreAllMocks());

function setSmtpUrl(url: string) {
  jest.replaceProperty(process, 'env', { ...process.env, SMTP_URL: url });
}

it('keeps a line break in the subject from starting a header', async () => {
  const to = createUniqueAddress();

  await sendMail({ ...MAIL, to, subject: 'Acme\r\nBcc: ben@example.test' });

  expect((await readMail(to)).headerLines).not.toContainEqual(expect.stringMatching(/^bcc:/i));
});

it('greets the server with the domain of MAIL_FROM', async () => {
  const to = createUniqueAddress();

  await sendMail({ ...MAIL, to });

  expect((await readMail(to)).clientName).toBe('peerlight.test');
});

it.each(['', '?ignoreTLS=true'])(
  'sends nothing to a server without TLS when the query is %j',
  async (query) => {
    const to = createUniqueAddress();
    const { host, ports } = testBackendAddresses;
    setSmtpUrl(`smtp://${host}:${ports.smtp}${query}`);

    await expect(sendMail({ ...MAIL, to })).rejects.toThrow('ETLS');
    expect(await listMail(to)).toEqual([]);
  },
);

it('keeps the address out of a delivery error', async () => {
  await expect(sendMail({ ...MAIL, to: `ada@${UNDELIVERABLE_MAIL_DOMAIN}` })).rejects.toMatchObject({
    message: 'SMTP delivery failed: code EENVELOPE, command RCPT TO, responseCode 550',
    isPermanent: true,
  });
});

it.each([
  ['', 'SMTP_URL is not set'],
  ['not a URL', 'SMTP_URL must be an smtp:// or smtps:// URL'],
])('names SMTP_URL when it is %j', async (url, message) => {
  setSmtpUrl(url);

  await expect(sendMail({ ...MAIL, to: createUniqueAddress() })).rejects.toThrow(message);
});
