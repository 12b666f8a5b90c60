import { screen } from '@testing-library/react-native';
import { once } from 'node:events';

import { spawnSweep } from '@/dev/backend/sweep-schedule';
import { launchCycleContract } from '@/domain/cycles/cycle-contracts';
import { inviteMemberContract } from '@/domain/members/invitations';
import { listDocuments } from '@/tests/support/admin';
import { callFunction } from '@/tests/support/call-function';
import { pressButton } from '@/tests/support/compose-feedback';
import { getDigestTime } from '@/tests/support/digest-time';
import { readMail } from '@/tests/support/mail';
import { createMembershipFixture } from '@/tests/support/membership-fixture';
import { waitForNotification } from '@/tests/support/notification-fixtures';
import { renderApp } from '@/tests/support/render-app';
import { chooseRating } from '@/tests/support/review-actions';
import { createCycleFixture } from '@/tests/support/review-fixtures';
import { signInWithEmailedCode } from '@/tests/support/sign-in-with-emailed-code';
import { createTestDevice } from '@/tests/support/test-device';
import { createUniqueAddress } from '@/tests/support/unique-values';

it('tells an invited member of a review by e-mail, and they sign in and submit it', async () => {
  const admin = await createMembershipFixture({ role: 'admin' });
  const email = createUniqueAddress();
  const { memberId } = await callFunction(admin, inviteMemberContract, { email, name: 'Ines Moreau' });
  await readMail(email);
  const cycle = await createCycleFixture(admin.orgId, [{ id: memberId }], { status: 'draft' });
  await callFunction(admin, launchCycleContract, { cycleId: cycle.id });
  await waitForNotification({ id: memberId }, 'review_assigned');

  // A morning in the past makes the digest's job due at once.
  expect(await once(spawnSweep(getDigestTime(-1)), 'exit')).toEqual([0, null]);

  const digest = await readMail(email, 2);
  expect(digest.subject).toBe('1 review to write on Peerlight');
  expect(digest.text).toContain(`Sign in to the app with ${email}`);

  renderApp(await createTestDevice(), { initialUrl: /openApp#(\S+)/.exec(digest.text)?.[1] });
  await signInWithEmailedCode(email);
  await pressButton('Get started');
  await pressButton(/Your self-review/);
  await chooseRating('Impact', 4);
  await chooseRating('Craft', 5);
  await pressButton('Submit');
  await pressButton('Submit review');

  await screen.findByText('A submitted review can’t be changed.');
  expect(await listDocuments('reviewAnswers', { cycleId: cycle.id })).toMatchObject([
    { reviewerId: memberId, answers: { qImpact: 4, qCraft: 5 } },
  ]);
});
