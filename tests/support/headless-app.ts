import type { Member } from '@/domain/members/member';
import type { Identified, LiveQuery } from '@/lib/live-queries/live-query';
import type { MemberSession } from '@/stores/member-session';
import { SessionController } from '@/stores/session-controller';

import { signInAsMember } from './sign-in-as-member';
import { createTestDevice, type TestDevice } from './test-device';

export interface HeadlessApp {
  device: TestDevice;
  controller: SessionController;
  session: MemberSession;
}

/** Starts the app's stores without its screens, on a device that holds a session. */
export async function launchHeadlessApp(device: TestDevice): Promise<HeadlessApp> {
  const controller = new SessionController(device.services);
  device.onShutdown(() => controller.stop());
  await controller.start();

  const { session } = controller.store.getState();
  if (!session) throw new Error('The device has no stored session');
  return { device, controller, session };
}

export async function launchHeadlessAppAsMember(member: Pick<Member, 'id' | 'orgId'>): Promise<HeadlessApp> {
  const device = await createTestDevice();
  await signInAsMember(device, member);
  return launchHeadlessApp(device);
}

/** Subscribes to `liveQuery`, as a mounted screen does, until the session stops. */
export function observeLiveQuery<Item extends Identified>(
  session: MemberSession,
  liveQuery: LiveQuery<Item>,
) {
  const observer = session.liveQueries.getObserver(liveQuery);
  observer.subscribe(() => undefined);
  return observer;
}
