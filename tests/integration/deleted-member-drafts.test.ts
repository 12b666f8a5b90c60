import { signOut } from 'firebase/auth';
import * as z from 'zod/mini';

import { SessionController } from '@/stores/session-controller';
import { adminAuth } from '@/tests/support/admin';
import { launchHeadlessAppAsMember, type HeadlessApp } from '@/tests/support/headless-app';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

const DRAFT_KEY = { area: 'draft', name: 'note', schema: z.string() } as const;
const DRAFT_TEXT = 'Half a thought';

let team: TeamFixture;
let app: HeadlessApp;
beforeEach(async () => {
  team = await createTeamFixture();
  app = await launchHeadlessAppAsMember(team.colleague);
  await app.session.storage.write(DRAFT_KEY, DRAFT_TEXT);
});

const getStoredText = () => [...app.device.storageEntries.values()].join();
const waitUntilErased = () => waitUntil(() => expect(getStoredText()).not.toContain(DRAFT_TEXT));

async function deactivateMember(member = team.colleague) {
  await updateMemberFixture(member, { status: 'deactivated' });
  await waitUntil(() => !app.device.storageEntries.has('peerlight/v1/session'));
}

async function signIn({ id, orgId }: TeamFixture['manager']) {
  await app.controller.signIn({ customToken: await adminAuth.createCustomToken(id), orgId });
}

async function relaunchApp({ isOnline = true } = {}) {
  await app.device.restart();
  if (!isOnline) app.device.goOffline();
  const controller = new SessionController(app.device.services);
  app.device.onShutdown(() => controller.stop());
  await controller.start();
}

it('erases at the next launch the drafts of a member who was deactivated and then deleted', async () => {
  await deactivateMember();
  await updateMemberFixture(team.colleague, { status: 'deleted' });

  await relaunchApp();

  await waitUntilErased();
});

it('erases them on reconnecting after an offline launch', async () => {
  await deactivateMember();
  app.controller.stop();
  app.device.goOffline();
  await updateMemberFixture(team.colleague, { status: 'deleted' });
  await relaunchApp({ isOnline: false });
  expect(getStoredText()).toContain(DRAFT_TEXT);

  app.device.goOnline();

  await waitUntilErased();
});

it('erases them at the next launch when the first check failed', async () => {
  app.session.liveQueries.stopListeners();
  await updateMemberFixture(team.colleague, { status: 'deleted' });
  const droppedResponse = app.device.dropNextResponse('getErasureStatus');
  await signOut(app.session.auth);
  await droppedResponse;
  expect(getStoredText()).toContain(DRAFT_TEXT);

  await relaunchApp();

  await waitUntilErased();
});

it('erases only the deleted member’s drafts on a shared phone', async () => {
  await deactivateMember();
  await signIn(team.manager);
  await app.controller.store.getState().session!.storage.write(DRAFT_KEY, 'Kept for later');
  await deactivateMember(team.manager);
  await signIn(team.report);
  await updateMemberFixture(team.colleague, { status: 'deleted' });

  await relaunchApp();
  await waitUntilErased();

  expect(getStoredText()).toContain('Kept for later');
});
