import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync, openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';
import { FirebaseError } from 'firebase/app';
import type { User } from 'firebase/auth';

import { UNVERIFIED_ADDRESS_PREFIX } from '@/dev/backend/oidc-accounts';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { refreshCredentials } from '@/lib/session/credentials';
import { adminAuth, readDocument } from '@/tests/support/admin';
import { pressButton } from '@/tests/support/compose-feedback';
import { createSingleSignOnAddress, submitProviderLogin } from '@/tests/support/identity-provider';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { createMembershipFixture } from '@/tests/support/membership-fixture';
import { readSignInCode } from '@/tests/support/read-sign-in-code';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { requestEmailedCode, signInWithEmailedCode } from '@/tests/support/sign-in-with-emailed-code';
import { createTestDevice } from '@/tests/support/test-device';
import { createUniqueAddress } from '@/tests/support/unique-values';
import { waitUntil } from '@/tests/support/wait-until';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(),
}));

async function renderSignedOutApp(initialUrl = '/') {
  const device = await createTestDevice();
  renderApp(device, { initialUrl });
  return device;
}

async function submitAddress(address: string) {
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), address);
  await pressButton('Continue');
}

function findHomeScreen() {
  return screen.findByRole('tab', { name: /Home/ });
}

describe('e-mailed code', () => {
  it('names an invalid address and keeps it', async () => {
    await renderSignedOutApp();
    await submitAddress('ada@acme');

    expect(await screen.findByText('That doesn’t look like an e-mail address.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('ada@acme');
  });

  it('names a wrong code and keeps it', async () => {
    await renderSignedOutApp();
    await requestEmailedCode(createUniqueAddress());
    fireEvent.changeText(screen.getByLabelText('Sign-in code'), 'aaaa-bbbb');

    expect(await screen.findByText(getReasonMessage('code_incorrect'))).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('AAAABBBB');
  });

  it('offers a new code when the response to a correct one is lost', async () => {
    const { email } = await createMembershipFixture();
    const device = await renderSignedOutApp();
    const droppedResponse = device.dropNextResponse('verifySignInCode');
    await signInWithEmailedCode(email);
    await droppedResponse;

    await pressButton('Retry');
    await screen.findByText(getReasonMessage('code_used'));
    await pressButton('Send a new code');
    await screen.findByText('A new code is on its way.');
    fireEvent.changeText(screen.getByLabelText('Sign-in code'), await readSignInCode(email, 2));

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  it('accepts the code after a restart', async () => {
    const device = await renderSignedOutApp();
    const code = await requestEmailedCode((await createMembershipFixture()).email);
    await device.restart();
    renderApp(device);

    fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  it('signs in from a link that starts the app', async () => {
    const device = await renderSignedOutApp();
    const code = await requestEmailedCode((await createMembershipFixture()).email);
    await device.restart();

    renderApp(device, { initialUrl: `/enter-code?code=${code}` });

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  it('signs in from a link that opens while the code screen is showing', async () => {
    await renderSignedOutApp();
    const code = await requestEmailedCode((await createMembershipFixture()).email);

    act(() => router.navigate(`/enter-code?code=${code}`));

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  it('explains a link on a phone that did not request it', async () => {
    await renderSignedOutApp('/enter-code?code=AAAABBBB');

    expect(await screen.findByText('This link won’t work here')).toBeOnTheScreen();
  });

  it('returns a deactivated member to Sign-in with the reason', async () => {
    const { email } = await createMembershipFixture({ status: 'deactivated' });
    await renderSignedOutApp();
    await signInWithEmailedCode(email);

    expect(await screen.findByText(getReasonMessage('account_deactivated'))).toBeOnTheScreen();
  });

  it('opens the organisation that the user chooses', async () => {
    const { email } = await createMembershipFixture();
    const chosenMember = await createMembershipFixture({ email }, 'Birch Studio');
    const device = await renderSignedOutApp();
    await signInWithEmailedCode(email);

    await pressButton(/Birch Studio/);
    await findHomeScreen();

    expect(device.services.auth.currentUser?.uid).toBe(chosenMember.id);
  });
});

describe('single sign-on', () => {
  function mockProviderLogin(email: string) {
    jest.mocked(openAuthSessionAsync).mockImplementation(async (authorisationUrl) => ({
      type: 'success',
      url: await submitProviderLogin(authorisationUrl, { email }),
    }));
  }

  it('opens Home', async () => {
    const { email } = await createMembershipFixture({ email: createSingleSignOnAddress() });
    mockProviderLogin(email);
    await renderSignedOutApp();
    await submitAddress(email);

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  it('completes once when the router also receives the deep link, as on Android', async () => {
    const { email } = await createMembershipFixture({ email: createSingleSignOnAddress() });
    jest.mocked(openAuthSessionAsync).mockImplementation(async (authorisationUrl) => {
      const url = await submitProviderLogin(authorisationUrl, { email });
      router.navigate(url.replace('peerlight:/', '') as '/single-sign-on');
      await screen.findByText('Signing you in…');
      return { type: 'success', url };
    });
    const device = await renderSignedOutApp();
    await submitAddress(email);
    await findHomeScreen();

    expect(device.requests.filter(({ operation }) => operation === 'completeSingleSignOn')).toHaveLength(1);
  });

  it('says so when the user closes the browser', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });
    await renderSignedOutApp();
    await submitAddress(createSingleSignOnAddress());

    expect(await screen.findByText(getReasonMessage('single_sign_on_cancelled'))).toBeOnTheScreen();
  });

  it('returns to Sign-in with the reason for a refusal', async () => {
    const email = createSingleSignOnAddress(UNVERIFIED_ADDRESS_PREFIX);
    mockProviderLogin(email);
    await renderSignedOutApp();
    await submitAddress(email);

    expect(await screen.findByText(getReasonMessage('single_sign_on_unverified'))).toBeOnTheScreen();
  });
});

describe('welcome sheet', () => {
  async function renderAppAsNewMember() {
    const inviter = await createMembershipFixture({ name: 'Ada Okafor', role: 'admin' });
    const member = await createMemberFixture({
      orgId: inviter.orgId,
      invitedById: inviter.id,
      hasConfirmedMembership: false,
    });
    await renderAppAsMember(member);
    await screen.findByText('Ada Okafor invited you to join Acme Ops.');
    return member;
  }

  it('saves the confirmed name', async () => {
    const member = await renderAppAsNewMember();

    fireEvent.changeText(screen.getByLabelText('Your name'), 'Samira Taylor');
    await pressButton('Get started');

    await waitUntil(async () => {
      expect(await readDocument(`members/${member.id}`)).toMatchObject({ name: 'Samira Taylor' });
    });
  });

  it('tells a member who declines that they have left that organisation only', async () => {
    await renderAppAsNewMember();

    await pressButton('This isn’t my organisation');
    await pressButton('Leave organisation');

    expect(await screen.findByText(/^You’ve left that organisation\./)).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('survives a restart without a connection', async () => {
    const device = await renderSignedOutApp();
    await signInWithEmailedCode((await createMembershipFixture()).email);
    await findHomeScreen();

    device.goOffline();
    await device.restart();
    renderApp(device);

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  it('keeps a draft through an expiry', async () => {
    const member = await createMembershipFixture();
    const device = await renderAppAsMember(member, '/feedback/give');
    fireEvent.changeText(await screen.findByLabelText('Your feedback'), 'Half a thought');

    await adminAuth.deleteUser(member.id);
    await refreshCredentials(device.services.auth);
    await screen.findByText(/Your session has expired/);
    await signInWithEmailedCode(member.email);
    await findHomeScreen();
    act(() => router.push('/feedback/give'));

    expect(await screen.findByLabelText('Your feedback')).toHaveDisplayValue('Half a thought');
  });

  it('offers no retry of the action that met an expiry', async () => {
    const device = await renderAppAsMember(await createMembershipFixture(), '/privacy');
    const downloadButton = await screen.findByRole('button', { name: /Download my data/ });
    jest
      .spyOn(device.services.auth.currentUser as User, 'getIdToken')
      .mockRejectedValue(new FirebaseError('auth/user-token-expired', 'The refresh token was revoked'));

    fireEvent.press(downloadButton);

    await screen.findByText(/Your session has expired/);
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  it('explains a deactivation', async () => {
    const member = await createMembershipFixture();
    await renderAppAsMember(member);
    await findHomeScreen();

    await updateMemberFixture(member, { status: 'deactivated' });

    expect(await screen.findByText(getReasonMessage('account_deactivated'))).toBeOnTheScreen();
  });
});

describe('privacy policy', () => {
  beforeEach(() => {
    jest.mocked(openBrowserAsync).mockClear();
  });

  it('opens from Sign-in', async () => {
    const device = await renderSignedOutApp();

    fireEvent.press(await screen.findByRole('link', { name: 'Privacy policy' }));

    await waitUntil(() => expect(openBrowserAsync).toHaveBeenCalledWith(device.services.privacyPolicyUrl));
  });

  it('opens from Profile', async () => {
    const device = await renderAppAsMember(await createMembershipFixture(), '/profile');

    await pressButton(/Privacy policy/);

    await waitUntil(() => expect(openBrowserAsync).toHaveBeenCalledWith(device.services.privacyPolicyUrl));
  });
});
