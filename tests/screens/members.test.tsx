import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';

import { getReasonMessage } from '@/domain/errors/reason-messages';
import { readDocument } from '@/tests/support/admin';
import { chooseRecipient, pressButton, pressTab } from '@/tests/support/compose-feedback';
import { readMail } from '@/tests/support/mail';
import { createMemberFixture, updateMemberFixture } from '@/tests/support/member-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueAddress } from '@/tests/support/unique-values';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

function createInvitedMember() {
  return createMemberFixture({ orgId: team.organisation.id, name: 'Ines Moreau', status: 'invited' });
}

function listMemberRows() {
  return screen.queryAllByRole('button', { name: /Reports to|No manager/ });
}

function waitForSingleRow(expectedText: RegExp) {
  return waitUntil(() => {
    const rows = listMemberRows();
    expect(rows).toHaveLength(1);
    expect(rows[0]).toHaveTextContent(expectedText);
  });
}

it('is closed to a manager', async () => {
  await renderAppAsMember(team.manager, '/members');

  expect(await screen.findByText('This is for admins')).toBeOnTheScreen();
});

it('finds a member by name', async () => {
  await renderAppAsMember(team.admin, '/members');

  fireEvent.changeText(await screen.findByLabelText('Search members'), 'ravi');

  await waitForSingleRow(/Ravi Patel/);
});

it('shows a member’s role, manager and status in their row', async () => {
  await renderAppAsMember(team.admin, '/members');

  expect(await screen.findByRole('button', { name: /^Ravi Patel/ })).toHaveTextContent(
    /Ravi Patel.*Employee.*Reports to Maya Lindqvist.*Active/,
  );
});

it('corrects the name of an invited member', async () => {
  const member = await createInvitedMember();
  await renderAppAsMember(team.admin, `/members/${member.id}`);

  await pressButton(/Name/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Inès Moreau');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Inès Moreau' })).toBeOnTheScreen();
});

it('sets a start date', async () => {
  await renderAppAsMember(team.admin, `/members/${team.report.id}`);

  await pressButton(/Start date/);
  await userEvent.press(await screen.findByText('Choose a date'));
  fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, new Date(2021, 2, 15));
  await pressButton('Done');
  await pressButton('Save');

  expect(await screen.findByText('15 March 2021')).toBeOnTheScreen();
});

it('filters by status', async () => {
  await updateMemberFixture(team.colleague, { status: 'deactivated' });
  await renderAppAsMember(team.admin, '/members');

  await pressTab(/Deactivated/);

  await waitForSingleRow(/Chloe Dubois/);
});

it('lists the report of a deactivated manager under No manager', async () => {
  await updateMemberFixture(team.manager, { status: 'deactivated' });
  await renderAppAsMember(team.admin, '/members');

  await pressTab(/No manager/);

  expect(await screen.findByText('Reports to Maya Lindqvist (deactivated)')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Lindqvist')).not.toBeOnTheScreen();
});

it('keeps an address that is already in use and says why', async () => {
  await renderAppAsMember(team.admin, '/members');
  await pressButton('Invite someone');

  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), team.report.email);
  await pressButton('Send invitation');

  expect(await screen.findByText(getReasonMessage('address_in_use'))).toBeOnTheScreen();
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(team.report.email);
});

it('keeps a half-typed invitation after leaving the screen', async () => {
  await renderAppAsMember(team.admin, '/admin');
  await pressButton(/^Members/);
  await pressButton('Invite someone');
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), 'ines@exam');
  await pressButton('Close');
  await pressButton('Back');

  await pressButton(/^Members/);
  await pressButton('Invite someone');

  expect(await screen.findByLabelText('Work e-mail')).toHaveDisplayValue('ines@exam');
});

it('empties the invitation form once it is sent', async () => {
  await renderAppAsMember(team.admin, '/members');
  await pressButton('Invite someone');
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), createUniqueAddress());
  await pressButton('Send invitation');
  await screen.findByText('Invitation on its way');

  await pressButton('Invite someone');

  expect(await screen.findByLabelText('Work e-mail')).toHaveDisplayValue('');
});

it('keeps a half-typed department after leaving the screen', async () => {
  await renderAppAsMember(team.admin, '/members');
  await pressButton(/^Ravi Patel/);
  await pressButton(/Department/);
  fireEvent.changeText(await screen.findByLabelText('Department'), 'Resea');
  await pressButton('Close');
  await pressButton('Back');

  await pressButton(/^Ravi Patel/);
  await pressButton(/Department/);

  expect(await screen.findByLabelText('Department')).toHaveDisplayValue('Resea');
});

it('restores the saved department when the changes are discarded', async () => {
  await updateMemberFixture(team.report, { department: 'Research' });
  await renderAppAsMember(team.admin, `/members/${team.report.id}`);
  await pressButton(/Department/);
  fireEvent.changeText(await screen.findByLabelText('Department'), 'Sal');

  await pressButton('Discard changes');

  expect(await screen.findByDisplayValue('Research')).toBeOnTheScreen();
});

it('corrects the spelling of a department that a colleague shares', async () => {
  await updateMemberFixture(team.colleague, { department: 'sales' });
  await updateMemberFixture(team.report, { department: 'sales' });
  await renderAppAsMember(team.admin, `/members/${team.report.id}`);

  await pressButton(/Department/);
  fireEvent.changeText(await screen.findByLabelText('Department'), 'Sales');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await readDocument(`members/${team.report.id}`)).toMatchObject({ department: 'Sales' });
});

it('saves a department in the spelling that colleagues already have', async () => {
  await updateMemberFixture(team.colleague, { department: 'Research' });
  await renderAppAsMember(team.admin, `/members/${team.report.id}`);

  await pressButton(/Department/);
  fireEvent.changeText(await screen.findByLabelText('Department'), 'research ');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await readDocument(`members/${team.report.id}`)).toMatchObject({ department: 'Research' });
});

it('finishes the invitation form when the response is lost', async () => {
  const device = await renderAppAsMember(team.admin, '/members');
  await pressButton('Invite someone');
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), createUniqueAddress());

  await Promise.all([device.dropNextResponse('inviteMember'), pressButton('Send invitation')]);

  await waitUntil(() => expect(screen.queryByLabelText('Work e-mail')).toBeNull());
});

it('says that it sent no second invitation within a minute', async () => {
  const member = await createMemberFixture({
    orgId: team.organisation.id,
    status: 'invited',
    invitationSentAt: Date.now() + 60_000,
  });
  await renderAppAsMember(team.admin, `/members/${member.id}`);

  await pressButton(/Resend invitation/);

  expect(await screen.findByText(/so we haven’t sent another/)).toBeOnTheScreen();
});

it('sends the invitations that were not sent', async () => {
  const member = await createInvitedMember();
  await renderAppAsMember(team.admin, '/members');

  await pressButton('Send now');
  await pressButton('Send');

  expect((await readMail(member.email)).subject).toContain('invited you');
});

it('returns to the list after revoking an invitation', async () => {
  await createInvitedMember();
  await renderAppAsMember(team.admin, '/members');
  await pressButton(/Ines Moreau/);

  await pressButton(/Revoke invitation/);
  await pressButton('Revoke');

  await screen.findByText('Invitation revoked');
  await waitUntil(() => expect(listMemberRows()).toHaveLength(4));
});

it('stays on the screen that the admin has opened while a revocation was pending', async () => {
  await createInvitedMember();
  const device = await renderAppAsMember(team.admin, '/members');
  await pressButton(/Ines Moreau/);
  await pressButton(/Revoke invitation/);
  const releaseResponses = device.holdResponses();
  await pressButton('Revoke');
  await pressButton('Cancel');
  act(() => router.navigate('/organisation-settings'));

  releaseResponses();

  await screen.findByText('Invitation revoked');
  expect(screen.getByRole('heading', { name: 'Organisation settings' })).toBeOnTheScreen();
});

it('tells the only admin why they cannot step down', async () => {
  await renderAppAsMember(team.admin, `/members/${team.admin.id}`);

  await pressButton(/Role/);
  await userEvent.press(await screen.findByRole('radio', { name: /Employee/ }));
  await pressButton('Save');

  expect(await screen.findByText(getReasonMessage('sole_admin'))).toBeOnTheScreen();
});

it('changes a manager', async () => {
  await renderAppAsMember(team.admin, `/members/${team.report.id}`);

  await pressButton('Maya Lindqvist');
  await chooseRecipient('Chloe Dubois');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await readDocument(`members/${team.report.id}`)).toMatchObject({ managerId: team.colleague.id });
});

it('offers to move the reports of a manager who is deactivated', async () => {
  await renderAppAsMember(team.admin, `/members/${team.manager.id}`);

  await pressButton(/Deactivate/);
  await chooseRecipient('Chloe Dubois');
  await pressButton('Move and deactivate');

  await screen.findByText('Maya is deactivated');
  expect(await readDocument(`members/${team.report.id}`)).toMatchObject({ managerId: team.colleague.id });
});

it('hides the deactivation buttons only while the keyboard is open', async () => {
  await renderAppAsMember(team.admin, `/members/${team.manager.id}`);
  await pressButton(/Deactivate/);
  const keyboardEvent = { endCoordinates: { screenX: 0, screenY: 508, width: 390, height: 336 } };

  act(() => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  expect(screen.queryByRole('button', { name: 'Deactivate without moving' })).not.toBeOnTheScreen();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));
  expect(screen.getByRole('button', { name: 'Deactivate without moving' })).toBeOnTheScreen();
});
