import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { GREYLISTING_MAIL_DOMAIN, UNDELIVERABLE_MAIL_DOMAIN } from '@/dev/backend/received-mail';
import type { MailMessage } from '@/domain/mail/mail-message';
import { countSentMail, getLimitResetTime } from '@/functions/src/mail/daily-mail-limit';
import { deliverMailJob } from '@/functions/src/mail/deliver-mail';
import { queueMail } from '@/functions/src/mail/mail-queue';
import { SMTP_CONNECTION_COUNT } from '@/functions/src/mail/send-mail';
import { firestore } from '@/functions/src/platform/firebase';
import { listDocuments } from '@/tests/support/admin';
import { holdJob, killJob, sweepJobs, waitUntilJobFinishes } from '@/tests/support/jobs';
import { listMail, readMail } from '@/tests/support/mail';
import { createMemberFixture, updateMemberFixture, type MemberFixture } from '@/tests/support/member-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

jest.mock('firebase-functions/logger');

const MESSAGE = { subject: 'Hello', heading: 'Hello', paragraphs: ['Body'], footnote: 'Footnote' };
const QUEUE_LIMIT = Number(process.env.DAILY_MAIL_LIMIT) * 0.8;

afterEach(async () => {
  jest.restoreAllMocks();
  for (const name of ['jobs', 'mailCounts', 'mailQueue'])
    await firestore.recursiveDelete(firestore.collection(name));
});

function createRecipient(domain = 'example.test') {
  return createMemberFixture({ orgId: 'acme', email: `${createUniqueId().toLowerCase()}@${domain}` });
}

function createRecipients(count: number) {
  return Promise.all(Array.from({ length: count }, () => createRecipient()));
}

function commitMail(recipients: MemberFixture[], overrides: Partial<MailMessage> = {}) {
  const batch = firestore.batch();
  const message = { ...MESSAGE, ...overrides };
  queueMail(
    batch,
    ...recipients.map(({ id, orgId }) => ({ id, orgId, recipientId: id, kind: 'meeting' as const, message })),
  );
  return batch.commit();
}

/** Queues mail that only `sweepJobs` delivers, from the returned time. */
async function holdMail(recipients: MemberFixture[], overrides: Partial<MailMessage> = {}) {
  return (await holdJob(deliverMailJob, () => commitMail(recipients, overrides))).dueAt;
}

async function listReceivedMail(recipients: MemberFixture[]) {
  return (await Promise.all(recipients.map(({ email }) => listMail(email)))).flat();
}

it('delivers a calendar part and extra headers with no sweep', async () => {
  const recipient = await createRecipient();
  const content = 'BEGIN:VCALENDAR\r\nMETHOD:REQUEST\r\nEND:VCALENDAR\r\n';

  await commitMail([recipient], { calendar: { method: 'REQUEST', content }, headers: { 'X-Test': 'yes' } });

  expect(await readMail(recipient.email)).toMatchObject({
    attachments: expect.arrayContaining([
      { contentType: 'text/calendar', text: expect.stringContaining('METHOD:REQUEST') },
    ]),
    headerLines: expect.arrayContaining(['X-Test: yes']),
  });
  await waitUntilJobFinishes(deliverMailJob, 'all');
});

it('opens at most three connections', async () => {
  const recipients = await createRecipients(12);

  await sweepJobs(await holdMail(recipients));

  const mails = await listReceivedMail(recipients);
  expect(mails).toHaveLength(12);
  expect(new Set(mails.map(({ connectionId }) => connectionId)).size).toBeLessThanOrEqual(
    SMTP_CONNECTION_COUNT,
  );
});

it('delivers the other mail after a 4xx response for one recipient', async () => {
  const [greylisted, other] = [await createRecipient(GREYLISTING_MAIL_DOMAIN), await createRecipient()];
  const dueAt = await holdMail([greylisted, other]);

  await sweepJobs(dueAt);
  expect(await listReceivedMail([greylisted, other])).toMatchObject([{ recipients: [other.email] }]);
});

it('retries after a 4xx response', async () => {
  const [greylisted, other] = [await createRecipient(GREYLISTING_MAIL_DOMAIN), await createRecipient()];
  const dueAt = await holdMail([greylisted, other]);

  await sweepJobs(dueAt);

  await sweepJobs(dueAt + 5 * millisecondsInMinute);
  expect(await listMail(greylisted.email)).toHaveLength(1);
});

it('drops a mail after a 5xx answer', async () => {
  await sweepJobs(await holdMail([await createRecipient(UNDELIVERABLE_MAIL_DOMAIN)]));

  expect(await listDocuments('mailQueue', {})).toEqual([]);
});

it('delivers everything once the server works again', async () => {
  const recipients = await createRecipients(5);
  const dueAt = await holdMail(recipients);
  // The local server has no STARTTLS, so without its query every connection fails.
  const environment = jest.replaceProperty(process, 'env', {
    ...process.env,
    SMTP_URL: process.env.SMTP_URL?.split('?')[0],
  });
  await sweepJobs(dueAt);
  expect(await listReceivedMail(recipients)).toEqual([]);

  environment.restore();
  await sweepJobs(dueAt + 5 * millisecondsInMinute);

  expect(await listReceivedMail(recipients)).toHaveLength(5);
});

it('resumes after its worker was killed', async () => {
  const recipient = await createRecipient();

  await sweepJobs(await killJob(deliverMailJob, () => commitMail([recipient])));

  expect(await listMail(recipient.email)).toHaveLength(1);
});

it('replaces an unsent mail that has the same id', async () => {
  const recipient = await createRecipient();
  await holdMail([recipient], { subject: 'First' });

  await sweepJobs(await holdMail([recipient], { subject: 'Second' }));

  expect(await listMail(recipient.email)).toMatchObject([{ subject: 'Second' }]);
});

it('sends nothing to a member who was deactivated meanwhile', async () => {
  const recipient = await createRecipient();
  const dueAt = await holdMail([recipient]);
  await updateMemberFixture(recipient, { status: 'deactivated' });

  await sweepJobs(dueAt);

  expect(await listMail(recipient.email)).toEqual([]);
});

it('drops a mail after its lifetime', async () => {
  const recipient = await createRecipient();

  await sweepJobs((await holdMail([recipient])) + 2 * millisecondsInDay);

  expect(await listMail(recipient.email)).toEqual([]);
  expect(await listDocuments('mailQueue', {})).toEqual([]);
});

it('stops at its share of the daily limit, and continues the next day', async () => {
  const recipients = await createRecipients(2);
  const middayTime = getLimitResetTime(await holdMail(recipients)) + millisecondsInDay / 2;
  await countSentMail(middayTime, QUEUE_LIMIT - 1);
  for (const { id } of recipients)
    await firestore.doc(`mailQueue/${id}`).update({ createdAt: new Date(middayTime) });

  await sweepJobs(middayTime);
  expect(await listReceivedMail(recipients)).toHaveLength(1);

  await sweepJobs(getLimitResetTime(middayTime));
  expect(await listReceivedMail(recipients)).toHaveLength(2);
});
