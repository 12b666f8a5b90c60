import { createReceivedFeedbackQuery, NO_FEEDBACK_FILTER } from '@/lib/feedback/feedback-queries';
import { DEFAULT_PAGE_SIZE } from '@/lib/live-queries/live-query';
import { createCurrentMemberQuery } from '@/lib/session/identity-queries';
import { createFeedbackFixture } from '@/tests/support/feedback-fixtures';
import { launchHeadlessApp, observeLiveQuery } from '@/tests/support/headless-app';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { signInAsMember } from '@/tests/support/sign-in-as-member';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { createTestDevice } from '@/tests/support/test-device';
import { waitUntil } from '@/tests/support/wait-until';

let team, device, reportError;
beforeEach(async () => {
  team = await createTeamFixture();
  device = await createTestDevice();
  await signInAsMember(device, team.report);
  reportError = jest.spyOn(device.services.crashReporter, 'reportError').mockImplementation();
});

async function observeInbox() {
  const { session } = await launchHeadlessApp(device);
  const observer = observeLiveQuery(session, createReceivedFeedbackQuery(session, NO_FEEDBACK_FILTER));
  await waitUntil(() => observer.getState().isSynced);
  return observer;
}

describe('a list with an unknown enum value', () => {
  beforeEach(() => createFeedbackFixture(team.colleague, team.report, { tone: 'celebratory' }));

  it('skips that document', async () => {
    const { id } = await createFeedbackFixture(team.colleague, team.report);

    expect((await observeInbox()).getState().items).toMatchObject([{ id }]);
  });

  it('reports that document', async () => {
    await observeInbox();

    expect(reportError).toHaveBeenCalledTimes(1);
  });

  it('still loads the next page', async () => {
    const olderFeedback = Array.from({ length: DEFAULT_PAGE_SIZE }, (_, index) => ({
      createdAt: 1000 + index,
    }));
    await Promise.all(
      olderFeedback.map((fields) => createFeedbackFixture(team.colleague, team.report, fields)),
    );
    const observer = await observeInbox();

    observer.loadMore();

    await waitUntil(() => expect(observer.getState().items).toHaveLength(DEFAULT_PAGE_SIZE));
  });
});

describe('a member with an unknown role', () => {
  it('is left out of the directory, which lists everyone else', async () => {
    await storeFixture('members', { ...team.colleague, role: 'auditor' });

    const { session } = await launchHeadlessApp(device);

    await waitUntil(() =>
      expect(new Set(session.directory.store.getState().membersById.keys())).toEqual(
        new Set([team.admin.id, team.manager.id, team.report.id]),
      ),
    );
  });

  it('stays ahead of the stored cursor, so that a later version reads them', async () => {
    await storeFixture('members', { ...team.colleague, role: 'auditor', updatedAt: 1000 });

    await launchHeadlessApp(device);

    await waitUntil(() =>
      expect(
        device.storageEntries.get(`peerlight/v1/members/${team.report.id}/identity/directory-cursor`),
      ).toBe('999'),
    );
  });

  it('keeps their own last readable document', async () => {
    const { session } = await launchHeadlessApp(device);
    const observer = observeLiveQuery(session, createCurrentMemberQuery(session));
    await waitUntil(() => observer.getState().isSynced);

    await updateMemberFixture(team.report, { role: 'auditor' });

    await waitUntil(() =>
      expect(observer.getState()).toMatchObject({ isSynced: false, items: [{ role: 'employee' }] }),
    );
  });
});
