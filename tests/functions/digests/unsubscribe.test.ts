import { readDocument } from '@/tests/support/admin';
import { getUnsubscribeUrl, sendDigests } from '@/tests/support/digests';
import { readMail } from '@/tests/support/mail';
import { updateMemberFixture, type MemberFixture } from '@/tests/support/member-fixture';
import { createMembershipFixture } from '@/tests/support/membership-fixture';
import { createNotificationFixture } from '@/tests/support/notification-fixtures';
import { storeFixture } from '@/tests/support/store-fixture';

const ONE_CLICK_BODY = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });

let member: MemberFixture;
let url: string;

beforeEach(async () => {
  member = await createMembershipFixture();
  await createNotificationFixture(member, { kind: 'feedback_received' });
  await sendDigests(member.orgId);
  url = getUnsubscribeUrl(await readMail(member.email));
});

function readPreferences({ id } = member) {
  return readDocument(`notificationPreferences/${id}`);
}

it('announces one-click unsubscribing', async () => {
  expect((await readMail(member.email)).headerLines).toContain(
    'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
  );
});

it('unsubscribes on a URL-encoded POST, and keeps the muted categories', async () => {
  await storeFixture('notificationPreferences', {
    id: member.id,
    orgId: member.orgId,
    mutedCategories: ['reviews'],
  });

  await fetch(url, { method: 'POST', body: ONE_CLICK_BODY });

  expect(await readPreferences()).toMatchObject({ isDigestEnabled: false, mutedCategories: ['reviews'] });
});

it('unsubscribes on a multipart POST', async () => {
  const body = new FormData();
  body.set('List-Unsubscribe', 'One-Click');

  await fetch(url, { method: 'POST', body });

  expect(await readPreferences()).toMatchObject({ isDigestEnabled: false });
});

it.each(['GET', 'HEAD', 'POST'])('changes nothing on a mail scanner’s bare %s', async (method) => {
  expect((await fetch(url, { method })).status).toBe(200);
  expect(await readPreferences()).toBeUndefined();
});

it('refuses one member’s token for another member', async () => {
  const other = await createMembershipFixture();

  const response = await fetch(url.replace(member.id, other.id), { method: 'POST', body: ONE_CLICK_BODY });

  expect(response.status).toBe(404);
  expect(await readPreferences(other)).toBeUndefined();
});

it('stores nothing for a deleted member', async () => {
  await updateMemberFixture(member, { status: 'deleted' });

  await fetch(url, { method: 'POST', body: ONE_CLICK_BODY });

  expect(await readPreferences()).toBeUndefined();
});
