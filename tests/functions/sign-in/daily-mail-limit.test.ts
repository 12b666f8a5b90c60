import { requestSignInContract } from '@/domain/sign-in/sign-in';
import { countSentMail, readRemainingMailQuotas } from '@/functions/src/mail/daily-mail-limit';
import { firestore } from '@/functions/src/platform/firebase';
import { consumeRateLimits, getAddressCounter, RATE_LIMITS } from '@/functions/src/sign-in/rate-limits';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { startSignOn } from '@/tests/support/identity-provider';
import { listMail } from '@/tests/support/mail';
import { createMembershipFixture } from '@/tests/support/membership-fixture';
import { createUniqueAddress } from '@/tests/support/unique-values';

const DAILY_LIMIT = Number(process.env.DAILY_MAIL_LIMIT);

afterEach(() => firestore.recursiveDelete(firestore.collection('mailCounts')));

function requestSignIn(email: string) {
  return callFunction(null, requestSignInContract, { email });
}

it('counts a code', async () => {
  await requestSignIn(createUniqueAddress());

  expect(await readRemainingMailQuotas(Date.now())).toMatchObject({ codeToMember: DAILY_LIMIT - 1 });
});

describe('when only the reserve is left', () => {
  beforeEach(() => countSentMail(Date.now(), DAILY_LIMIT - 10));

  it('sends a code to a member', async () => {
    const { email } = await createMembershipFixture();

    await requestSignIn(email);

    expect(await listMail(email)).toHaveLength(1);
  });

  it('sends no code to an unknown address', async () => {
    const email = createUniqueAddress();

    await requestSignIn(email);

    expect(await listMail(email)).toEqual([]);
  });

  it('returns the same response for a member’s address and an unknown one', async () => {
    const expectedResponse = { method: 'code', signInRequestId: expect.any(String), isForMembersOnly: true };

    expect(await requestSignIn((await createMembershipFixture()).email)).toEqual(expectedResponse);
    expect(await requestSignIn(createUniqueAddress())).toEqual(expectedResponse);
  });

  it('limits one address’s share of it', async () => {
    const { email } = await createMembershipFixture();
    for (let index = 0; index < RATE_LIMITS.reservedMail.limit; index += 1) {
      await consumeRateLimits([getAddressCounter('reservedMail', email)]);
    }

    await expectRefusal(requestSignIn(email), 'mail_limit_reached');
  });
});

describe('when the limit is reached', () => {
  beforeEach(() => countSentMail(Date.now(), DAILY_LIMIT));

  it('says so', async () => {
    await expectRefusal(requestSignIn((await createMembershipFixture()).email), 'mail_limit_reached');
  });

  it('still starts single sign-on', async () => {
    expect(await startSignOn()).toMatchObject({ method: 'single_sign_on' });
  });
});
