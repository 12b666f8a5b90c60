import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/compose-feedback';
import { createMemberFixture, updateMemberFixture, type MemberFixture } from '@/tests/support/member-fixture';
import { createOrganisationFixture } from '@/tests/support/organisation-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { waitUntil } from '@/tests/support/wait-until';

let admin: MemberFixture;
beforeEach(async () => {
  admin = await createMemberFixture({ orgId: (await createOrganisationFixture()).id, role: 'admin' });
});

async function openConfirmation() {
  const device = await renderAppAsMember(admin, '/delete-organisation');
  await pressButton('Delete organisation');
  return device;
}

it('is opened from Profile by the only member', async () => {
  await renderAppAsMember(admin, '/profile');

  await pressButton(/Delete organisation/);

  expect(await screen.findByText('What’s removed')).toBeOnTheScreen();
});

it('is not offered while someone is invited', async () => {
  await createMemberFixture({ orgId: admin.orgId, status: 'invited' });

  await renderAppAsMember(admin, '/profile');
  await screen.findByText('Request data deletion');

  expect(screen.queryByText('Delete organisation')).toBeNull();
});

it('signs the admin out with the reason', async () => {
  await openConfirmation();

  await pressButton('Delete permanently');

  expect(await screen.findByText(/Your organisation is closed/)).toBeOnTheScreen();
});

it('removes the admin’s data from the phone', async () => {
  const device = await openConfirmation();

  await pressButton('Delete permanently');

  await screen.findByText(/Your organisation is closed/);
  await waitUntil(() =>
    expect([...device.storageEntries.keys()].filter((key) => key.includes(admin.id))).toEqual([]),
  );
});

it('reports the deletion when its response is lost', async () => {
  const device = await openConfirmation();
  const droppedResponse = device.dropNextResponse('deleteOrganisation');

  await pressButton('Delete permanently');
  await droppedResponse;

  expect(await screen.findByText(/Your organisation is closed/)).toBeOnTheScreen();
});

it('does not reopen the confirmation that an invitation closed', async () => {
  await openConfirmation();
  const invitee = await createMemberFixture({ orgId: admin.orgId, status: 'invited' });
  await screen.findByText('You’re not the only member');

  await updateMemberFixture(invitee, { status: 'deleted' });

  await waitFor(() => expect(screen.getByRole('button', { name: 'Delete organisation' })).toBeEnabled());
  expect(screen.queryByText('Delete permanently')).toBeNull();
});
