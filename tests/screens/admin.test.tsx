import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_VALUE_TAGS } from '@/domain/organisations/value-tags';
import { pressButton } from '@/tests/support/compose-feedback';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { createOrganisationFixture } from '@/tests/support/organisation-fixture';
import { createDeletionRequestFixture } from '@/tests/support/privacy-fixtures';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';

const NO_TASKS_TITLE = 'You’re all caught up';

async function createFirstAdminFixture() {
  const organisation = await createOrganisationFixture({ valueTags: DEFAULT_VALUE_TAGS });
  return createMemberFixture({ orgId: organisation.id, role: 'admin' });
}

describe('the Admin screen', () => {
  it('counts the pending deletion requests', async () => {
    const { admin, report, colleague } = await createTeamFixture();
    await Promise.all([report, colleague].map(createDeletionRequestFixture));

    await renderAppAsMember(admin, '/admin');

    expect(await screen.findByRole('button', { name: 'Deletion requests. 2 pending' })).toBeVisible();
  });

  it('counts the unsent invitations', async () => {
    const admin = await createFirstAdminFixture();
    await createMemberFixture({ orgId: admin.orgId, status: 'invited', invitationSentAt: null });

    await renderAppAsMember(admin, '/admin');

    expect(await screen.findByRole('button', { name: 'Members. 1 invitation not sent' })).toBeVisible();
  });

  it('is closed to a manager', async () => {
    const { manager } = await createTeamFixture();

    await renderAppAsMember(manager, '/admin');

    expect(await screen.findByText('This is for admins')).toBeVisible();
  });
});

describe('the set-up checklist', () => {
  it('replaces "all caught up" in a new organisation', async () => {
    await renderAppAsMember(await createFirstAdminFixture());

    expect(await screen.findByText('0 of 4 done')).toBeVisible();
    expect(screen.queryByText(NO_TASKS_TITLE)).toBeNull();
  });

  it('ticks the settings step once the admin has opened it', async () => {
    await renderAppAsMember(await createFirstAdminFixture());

    await pressButton('Check your values and time zone');
    await waitFor(() => expect(screen).toHavePathname('/organisation-settings'));
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'Check your values and time zone, done' }),
    ).toBeVisible();
  });

  it('stays under Admin after it is hidden on Home', async () => {
    await renderAppAsMember(await createFirstAdminFixture());

    await pressButton('Hide the checklist');
    await screen.findByText(NO_TASKS_TITLE);
    await pressButton('Admin');

    expect(await screen.findByText('0 of 4 done')).toBeVisible();
  });

  it('becomes one task while other tasks are waiting', async () => {
    const { admin, report } = await createTeamFixture();
    await createDeletionRequestFixture(report);

    await renderAppAsMember(admin);

    await screen.findByText('1 deletion request');
    expect(await screen.findByText('3 of 4 steps done')).toBeVisible();
  });
});
