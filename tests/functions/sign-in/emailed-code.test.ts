import { Timestamp } from 'firebase-admin/firestore';

import { UNDELIVERABLE_MAIL_DOMAIN } from '@/dev/backend/received-mail';
import { requestSignInContract, verifySignInCodeContract } from '@/domain/sign-in/sign-in';
import { MAX_CODE_ATTEMPT_COUNT, normaliseCode, SIGN_IN_LIFETIME_MS } from '@/domain/sign-in/sign-in-code';
import { adminFirestore, listDocuments } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { readMail } from '@/tests/support/mail';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { createOrganisationFixture } from '@/tests/support/organisation-fixture';
import { requestCode } from '@/tests/support/sign-in-calls';
import { testBackendAddresses } from '@/tests/support/test-backend';
import { createUniqueAddress, createUniqueId } from '@/tests/support/unique-values';

const WRONG_CODE = '00000000';
const LANDING_PAGE_URL = `${testBackendAddresses.functionsUrl}/openApp`;

function verifyCode(input: { signInRequestId: string; code: string }) {
  return callFunction(null, verifySignInCodeContract, input);
}

async function failAttempts(signInRequestId: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expectRefusal(verifyCode({ signInRequestId, code: WRONG_CODE }), 'code_incorrect');
  }
}

describe('requestSignIn', () => {
  it('e-mails a link whose fragment is the code', async () => {
    const email = createUniqueAddress();
    const { code } = await requestCode(email);

    expect((await readMail(email)).html).toContain(`href="${LANDING_PAGE_URL}#${normaliseCode(code)}"`);
  });

  it('trims and lower-cases the address', async () => {
    const email = createUniqueAddress();
    await callFunction(null, requestSignInContract, { email: ` ${email.toUpperCase()} ` });

    expect(await listDocuments('signInRequests', { email })).toHaveLength(1);
  });

  it('returns the same response for a known and an unknown address', async () => {
    const member = await createMemberFixture({ orgId: (await createOrganisationFixture()).id });

    for (const email of [member.email, createUniqueAddress()]) {
      expect(await callFunction(null, requestSignInContract, { email })).toEqual({
        method: 'code',
        signInRequestId: expect.stringMatching(/^[\w-]{43}$/),
        isForMembersOnly: false,
      });
    }
  });

  it('stores neither the code nor the signInRequestId', async () => {
    const email = createUniqueAddress();
    const { code, signInRequestId } = await requestCode(email);

    const storedJson = JSON.stringify(await listDocuments('signInRequests', { email }));
    expect(storedJson).not.toContain(normaliseCode(code));
    expect(storedJson).not.toContain(signInRequestId);
  });

  it('stores the request with its addressHash', async () => {
    const email = createUniqueAddress();
    await requestCode(email);

    const [request] = await listDocuments('signInRequests', { email });
    expect(request?.addressHash).toMatch(/^[0-9a-f]{64}$/);
  });

  it('stores the request with its expiry', async () => {
    const email = createUniqueAddress();
    await requestCode(email);

    const [request] = await listDocuments('signInRequests', { email });
    expect(request?.expiresAt.toMillis()).toBeLessThanOrEqual(Date.now() + SIGN_IN_LIFETIME_MS);
  });

  it.each(['', 'ada', 'ada@example.test\r\nBcc: ben@example.test', 'ada@example.test, ben@example.test'])(
    'refuses the address %j',
    (email) => expectRefusal(callFunction(null, requestSignInContract, { email }), 'invalid_input'),
  );

  it('reports a recipient that the SMTP server refuses', async () => {
    const email = `${createUniqueId()}@${UNDELIVERABLE_MAIL_DOMAIN}`;

    await expectRefusal(callFunction(null, requestSignInContract, { email }), 'address_undeliverable');
  });
});

describe('verifySignInCode', () => {
  it('ignores case, spaces and dashes', async () => {
    const email = createUniqueAddress();
    const { signInRequestId, code } = await requestCode(email);

    expect(await verifyCode({ signInRequestId, code: ` ${code.toLowerCase()} ` })).toMatchObject({ email });
  });

  it('refuses a used code', async () => {
    const request = await requestCode(createUniqueAddress());
    await verifyCode(request);

    await expectRefusal(verifyCode(request), 'code_used');
  });

  it('accepts one of two concurrent uses', async () => {
    const request = await requestCode(createUniqueAddress());

    const results = await Promise.allSettled([verifyCode(request), verifyCode(request)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses an expired code', async () => {
    const email = createUniqueAddress();
    const request = await requestCode(email);
    const [document] = await listDocuments('signInRequests', { email });
    await adminFirestore.doc(`signInRequests/${document?.id}`).update({ expiresAt: Timestamp.now() });

    await expectRefusal(verifyCode(request), 'code_expired');
  });

  it('refuses a code with the signInRequestId of another request for the address', async () => {
    const email = createUniqueAddress();
    const { code } = await requestCode(email);
    const { signInRequestId } = await requestCode(email);

    await expectRefusal(verifyCode({ signInRequestId, code }), 'code_incorrect');
  });

  it('accepts the code on the last attempt', async () => {
    const request = await requestCode(createUniqueAddress());
    await failAttempts(request.signInRequestId, MAX_CODE_ATTEMPT_COUNT - 1);

    expect(await verifyCode(request)).toMatchObject({ kind: 'verified' });
  });

  it('refuses the correct code once the attempts are used', async () => {
    const request = await requestCode(createUniqueAddress());
    await failAttempts(request.signInRequestId, MAX_CODE_ATTEMPT_COUNT - 1);
    await expectRefusal(verifyCode({ ...request, code: WRONG_CODE }), 'code_attempts_exceeded');

    await expectRefusal(verifyCode(request), 'code_attempts_exceeded');
  });

  it('refuses a code of the wrong length', async () => {
    await expectRefusal(verifyCode({ signInRequestId: createUniqueId(), code: 'ABC' }), 'invalid_input');
  });
});

describe('openApp', () => {
  it('leaves the code usable', async () => {
    const request = await requestCode(createUniqueAddress());
    const response = await fetch(`${LANDING_PAGE_URL}#${normaliseCode(request.code)}`);

    expect(await response.text()).toContain('peerlight://enter-code');
    expect(await verifyCode(request)).toMatchObject({ kind: 'verified' });
  });

  it('reflects nothing of the request', async () => {
    const response = await fetch(`${LANDING_PAGE_URL}?name=<b>Acme</b>`);

    expect(await response.text()).not.toContain('Acme');
  });
});
