import { screen } from '@testing-library/react-native';

import { readDocument } from '@/tests/support/admin';
import { chooseRecipient, pressButton } from '@/tests/support/compose-feedback';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

it('shows an admin who chose themselves that the change waits', async () => {
  await renderAppAsMember(team.admin, `/members/${team.report.id}`);

  await pressButton(/Manager/);
  await chooseRecipient(team.admin.name);
  await pressButton('Ask to confirm');

  expect(await screen.findByText('Waiting for confirmation')).toBeOnTheScreen();
});

it('lets the member confirm from the task on Home', async () => {
  await updateMemberFixture(team.report, { pendingManagerId: team.admin.id });
  await renderAppAsMember(team.report, '/');

  await pressButton(/asked to be your manager/);
  await pressButton(/Confirm the change/);

  expect(await screen.findByText('Nothing to confirm')).toBeOnTheScreen();
  expect(await readDocument(`members/${team.report.id}`)).toMatchObject({ managerId: team.admin.id });
});

it('lets another admin confirm several changes at once', async () => {
  await updateMemberFixture(team.report, { pendingManagerId: team.admin.id });
  await updateMemberFixture(team.colleague, { pendingManagerId: team.admin.id });
  await renderAppAsMember(await createMemberFixture({ orgId: team.organisation.id, role: 'admin' }), '/');

  await pressButton(/2 manager changes to confirm/);
  await pressButton('Confirm for 2 colleagues');
  await pressButton('Confirm all');

  expect(await screen.findByText('Changes confirmed')).toBeOnTheScreen();
  expect(await readDocument(`members/${team.colleague.id}`)).toMatchObject({ managerId: team.admin.id });
});
