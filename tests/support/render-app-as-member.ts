import type { Member } from '@/domain/members/member';
import type { AppServices } from '@/lib/services/app-services';

import { renderApp } from './render-app';
import { signInAsMember } from './sign-in-as-member';
import { createTestDevice, type TestDevice } from './test-device';

/** Opens the app at `initialUrl` on a new device on which `member` is signed in. */
export async function renderAppAsMember(
  member: Pick<Member, 'id' | 'orgId'>,
  initialUrl = '/',
  overrides: Partial<AppServices> = {},
): Promise<TestDevice> {
  const device = await createTestDevice(overrides);
  await signInAsMember(device, member);
  renderApp(device, { initialUrl });
  return device;
}
