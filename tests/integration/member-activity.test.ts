import { ACTIVITY_INTERVAL_MS } from '@/domain/analytics/member-activity';
import { recordActivity } from '@/lib/analytics/record-activity';
import { adminFirestore, readDocument } from '@/tests/support/admin';
import { launchHeadlessAppAsMember } from '@/tests/support/headless-app';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { createOrganisationFixture } from '@/tests/support/organisation-fixture';
import { storeFixture } from '@/tests/support/store-fixture';

async function launchWithActivity(lastActiveAt: number) {
  const { id, orgId } = await createMemberFixture({ orgId: (await createOrganisationFixture()).id });
  await storeFixture('memberActivity', { id, orgId, lastActiveAt });
  return { ...(await launchHeadlessAppAsMember({ id, orgId })), activityPath: `memberActivity/${id}` };
}

describe('recordActivity', () => {
  it('replaces a record that is older than the interval', async () => {
    const previousTime = Date.now() - 2 * ACTIVITY_INTERVAL_MS;
    const { session, activityPath } = await launchWithActivity(previousTime);

    await recordActivity(session);

    expect((await readDocument(activityPath))?.lastActiveAt.toMillis()).toBeGreaterThan(previousTime);
  });

  it('sends no second write within the interval', async () => {
    const { session, activityPath } = await launchWithActivity(0);
    await recordActivity(session);
    await adminFirestore.doc(activityPath).delete();

    await recordActivity(session);

    expect(await readDocument(activityPath)).toBeUndefined();
  });

  it('succeeds when another device has already written within the interval', async () => {
    const { session } = await launchWithActivity(Date.now());

    await expect(recordActivity(session)).resolves.toBeUndefined();
  });
});
