import { screen } from '@testing-library/react-native';

import { completeDeletionContract } from '@/domain/privacy/deletion-request';
import { readDocument } from '@/tests/support/admin';
import { callFunction } from '@/tests/support/call-function';
import { chooseRecipient, pressButton } from '@/tests/support/compose-feedback';
import { updateMemberFixture, type MemberFixture } from '@/tests/support/member-fixture';
import { confirmColumns, confirmImport, openRosterText, setSwitch } from '@/tests/support/roster-screen';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';

let team: TeamFixture;

beforeEach(async () => {
  team = await createTeamFixture();
});

async function previewLines(...lines: string[]) {
  await openRosterText(team.admin, ...lines);
  await confirmColumns();
}

function readMember({ id }: MemberFixture) {
  return readDocument(`members/${id}`);
}

async function confirmDeactivation() {
  await pressButton('Deactivate 1 leaver');
  await pressButton('Deactivate and continue');
  await screen.findByText('Import complete');
}

it('keeps a leaver’s access unless the admin chooses otherwise', async () => {
  await previewLines('Email,Status', `${team.manager.email},Terminated`, 'new@example.com,Active');

  await confirmImport();

  expect(await readMember(team.manager)).toMatchObject({ status: 'active' });
});

it('deactivates a leaver and moves their reports to the chosen manager', async () => {
  await previewLines('Email,Status', `${team.manager.email},Terminated`);
  await setSwitch('Deactivate leavers', true);
  await pressButton(/^Choose a manager/);
  await chooseRecipient(team.colleague.name);
  await pressButton('Done');

  await confirmDeactivation();

  expect(await readMember(team.manager)).toMatchObject({ status: 'deactivated' });
  expect(await readMember(team.report)).toMatchObject({ managerId: team.colleague.id });
});

it('revokes the invitation of a leaver who never joined, and moves their reports up', async () => {
  await updateMemberFixture(team.manager, { status: 'invited', managerId: team.colleague.id });
  await previewLines('Email,Status', `${team.manager.email},Terminated`);
  await setSwitch('Deactivate leavers', true);

  await confirmDeactivation();

  expect(await readMember(team.manager)).toMatchObject({ status: 'deleted' });
  expect(await readMember(team.report)).toMatchObject({ managerId: team.colleague.id });
});

it('lists the address of a deleted member as skipped', async () => {
  await updateMemberFixture(team.colleague, { status: 'deactivated' });
  await callFunction(team.admin, completeDeletionContract, { memberId: team.colleague.id });

  await previewLines('Email', team.colleague.email);

  expect(screen.getByText(/Their data was deleted/)).toBeOnTheScreen();
});

it('updates a member whose name differs once the admin accepts it', async () => {
  await previewLines('Name,Email,Title', `Someone Else,${team.report.email},Lead`);
  await screen.findByText(/belongs to/);

  await setSwitch('Accept different names', true);
  await confirmImport();

  expect(await readMember(team.report)).toMatchObject({ name: team.report.name, jobTitle: 'Lead' });
});

it('says that a move to the admin’s own team waits for confirmation', async () => {
  await previewLines('Email,Manager', `${team.report.email},${team.admin.email}`);

  await confirmImport();

  expect(screen.getByText('1 move to your team waits for confirmation')).toBeOnTheScreen();
});

it('reaches the last of 31 problems after the import', async () => {
  await previewLines(
    'Email,Title',
    'new@example.com,Lead',
    ...Array.from({ length: 31 }, (_, index) => `p${index}@,Lead`),
  );
  await confirmImport();

  await pressButton(/^Show \d+ more/);

  expect(screen.getByText(/^Row 33/)).toBeOnTheScreen();
});
