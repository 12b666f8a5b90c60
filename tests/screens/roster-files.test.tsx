import { screen, userEvent } from '@testing-library/react-native';

import { listDocuments } from '@/tests/support/admin';
import { pressButton, selectOption } from '@/tests/support/compose-feedback';
import { createMemberFixture, type MemberFixture } from '@/tests/support/member-fixture';
import { findMemberByAddress, readReportingLines } from '@/tests/support/member-records';
import { createOrganisationFixture } from '@/tests/support/organisation-fixture';
import { createWorkbook, readRosterFixture } from '@/tests/support/roster-fixtures';
import { formatPerson, ROSTER_SAMPLES } from '@/tests/support/roster-samples';
import {
  confirmColumns,
  confirmImport,
  openRosterFile,
  openRosterText,
  setSwitch,
} from '@/tests/support/roster-screen';

let admin: MemberFixture;

beforeEach(async () => {
  admin = await createMemberFixture({ orgId: (await createOrganisationFixture()).id, role: 'admin' });
});

async function importWithoutInvitations() {
  await confirmColumns();
  await setSwitch('Send invitations now', false);
  await confirmImport();
}

async function listImportedPeople() {
  const members = await listDocuments('members', { orgId: admin.orgId, status: 'invited' });
  const managerEmails = await readReportingLines(admin.orgId);
  return members
    .map((member) => formatPerson({ ...member, managerEmail: managerEmails[member.email] }))
    .sort();
}

// read-roster-source.test.ts proves that each sample gives the same rows as a workbook.
const CSV_SAMPLES = ROSTER_SAMPLES.filter(({ fileName }) => fileName.endsWith('.csv'));

it.each(CSV_SAMPLES)('imports $fileName', async ({ fileName, bytes, people }) => {
  await openRosterFile(admin, { name: fileName, bytes });
  if (fileName.startsWith('leavers')) await pressButton('Skip: Employment Status is Status 7');

  await importWithoutInvitations();

  expect(await listImportedPeople()).toEqual([...people].sort());
});

it('completes the reporting lines once a shared address is corrected', async () => {
  const text = readRosterFixture('shared-address.csv').toString();
  await openRosterText(admin, text);
  await importWithoutInvitations();
  screen.unmount();

  await openRosterText(admin, text.replace('jsmith', 'john'));
  await importWithoutInvitations();

  expect(await listImportedPeople()).toEqual([
    'Jane Smith|jsmith|||',
    'John Smith|john|||',
    'Rita Lane|rita|||jsmith',
    'Tom Hale|tom|||john',
  ]);
});

it('offers no preview while a status is undecided', async () => {
  await openRosterText(admin, 'Email,Status', 'pia@example.com,Status 7');

  await screen.findByText('Answer 1 question first.');

  expect(screen.getByRole('button', { name: 'Preview import' })).toBeDisabled();
});

it('imports a row whose status the admin accepts', async () => {
  await openRosterText(admin, 'Email,Status', 'pia@example.com,Status 7');
  await pressButton('Import: Status is Status 7');

  await importWithoutInvitations();

  expect(await listImportedPeople()).toEqual(['Pia|pia|||']);
});

it('imports a start date in the order that the admin chooses', async () => {
  await openRosterText(admin, 'Email,Start date', 'pia@example.com,03/04/2025');
  await userEvent.press(await screen.findByRole('radio', { name: /3 April 2025/ }));

  await importWithoutInvitations();

  expect(await findMemberByAddress(admin.orgId, 'pia@example.com')).toMatchObject({
    startDate: '2025-04-03',
  });
});

it('keeps the admin’s answers after going back from the preview', async () => {
  await openRosterText(admin, 'Email,Status', 'pia@example.com,Status 7');
  await pressButton('Import: Status is Status 7');
  await confirmColumns();

  await pressButton('Back');
  await confirmColumns();

  expect(screen.getByRole('button', { name: 'Import 1 person' })).toBeOnTheScreen();
});

it('uses a column that it pointed out', async () => {
  await openRosterText(admin, 'Email,Matrix manager', `ada@example.com,${admin.email}`);

  await pressButton('Use Matrix manager');
  await importWithoutInvitations();

  expect(await findMemberByAddress(admin.orgId, 'ada@example.com')).toMatchObject({ managerId: admin.id });
});

it('remembers a corrected mapping on another phone', async () => {
  await openRosterText(admin, 'Email,Squad', 'ada@example.com,Payments');
  await pressButton(/^Department/);
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Squad' }));
  await pressButton('Done');
  await importWithoutInvitations();
  screen.unmount();

  await openRosterText(admin, 'Email,Squad', 'ben@example.com,Search');
  await screen.findByText(/The same columns as your last import/);
  await importWithoutInvitations();

  expect(await findMemberByAddress(admin.orgId, 'ben@example.com')).toMatchObject({ department: 'Search' });
});

it('imports the chosen sheet of a workbook', async () => {
  await openRosterFile(admin, {
    name: 'staff.xlsx',
    bytes: createWorkbook('Email\nada@example.com', 'Email\nben@example.com'),
  });

  await selectOption('Sheet', 'Sheet 2');
  await importWithoutInvitations();

  expect(await listImportedPeople()).toEqual(['Ben|ben|||']);
});

it('keeps the titles and values of unused columns on the phone', async () => {
  const bytes = createWorkbook('Email,Salary\nada@example.com,ninety-thousand');
  const device = await openRosterFile(admin, { name: 'staff.xlsx', bytes });

  await importWithoutInvitations();

  expect(JSON.stringify(device.requests)).toContain('ada@example.com');
  expect(JSON.stringify(device.requests)).not.toMatch(/ninety-thousand|salary/i);
});
