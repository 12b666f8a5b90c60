import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FILE_MESSAGES } from '@/domain/roster/roster-file';
import { IMPORT_BATCH_SIZE } from '@/domain/roster/roster';
import { pickRosterFile } from '@/lib/roster/pick-roster-file';
import { listDocuments } from '@/tests/support/admin';
import { pressButton, pressTab } from '@/tests/support/compose-feedback';
import { listMail, waitUntilMailQueueIsEmpty } from '@/tests/support/mail';
import { createMemberFixture, type MemberFixture } from '@/tests/support/member-fixture';
import { createOrganisationFixture } from '@/tests/support/organisation-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { readRosterFixture } from '@/tests/support/roster-fixtures';
import { confirmColumns, confirmImport, setSwitch } from '@/tests/support/roster-screen';
import type { TestDevice } from '@/tests/support/test-device';
import { createUniqueAddress } from '@/tests/support/unique-values';

const mockFile = { size: 0, bytes: jest.fn(), delete: jest.fn() };

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    canceled: false,
    assets: [{ name: 'staff.csv', uri: 'file:///staff.csv' }],
  }),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));

let admin: MemberFixture;
let device: TestDevice;

beforeEach(async () => {
  admin = await createMemberFixture({ orgId: (await createOrganisationFixture()).id, role: 'admin' });
  device = await renderAppAsMember(admin, '/members', { pickRosterFile });
  await pressButton(/Import your whole team/);
});

async function chooseFile(contents: Buffer) {
  mockFile.size = contents.length;
  mockFile.bytes.mockResolvedValue(new Uint8Array(contents));
  await pressButton('Choose a file');
}

async function pasteList(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Or paste a list'), text);
  await pressButton('Continue');
}

it('lists the skipped accounts of an Entra export', async () => {
  await chooseFile(readRosterFixture('entra.csv'));
  await confirmColumns();

  await pressTab(/Skipped/);

  expect(screen.getAllByText(/^Row \d/).map(({ props }) => props.children)).toEqual([
    'Row 4\u00a0· Outside Guest',
    'Row 5\u00a0· Leo Park',
  ]);
});

it('counts the added members after an import', async () => {
  await chooseFile(readRosterFixture('entra.csv'));
  await confirmColumns();

  await confirmImport();

  expect(screen.getByText('2 members added')).toBeOnTheScreen();
});

it('names each problem by row before anything is written', async () => {
  await chooseFile(readRosterFixture('invalid-rows.csv'));
  await confirmColumns();

  expect(await screen.findAllByText(/^Row [2-6] · /)).toHaveLength(5);
  expect(await listDocuments('members', { orgId: admin.orgId })).toHaveLength(1);
});

it('says how to save a file that is not UTF-8', async () => {
  await chooseFile(Buffer.from('Email,Name\nj@example.com,Jürgen', 'latin1'));

  expect(await screen.findByText(FILE_MESSAGES.notUtf8Csv)).toBeOnTheScreen();
});

it('keeps the pasted text after going back from the preview', async () => {
  await pasteList('ada@example.com');
  await screen.findByText('Check the preview');

  await pressButton('Back');

  expect(await screen.findByLabelText('Or paste a list')).toHaveDisplayValue('ada@example.com');
});

it('keeps the pasted text when the admin declines to discard it', async () => {
  fireEvent.changeText(await screen.findByLabelText('Or paste a list'), 'ada@example.com');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Or paste a list')).toHaveDisplayValue('ada@example.com');
});

it('leaves the import when the admin discards the pasted text', async () => {
  fireEvent.changeText(await screen.findByLabelText('Or paste a list'), 'ada@example.com');
  await pressButton('Back');

  await pressButton('Discard list');

  await waitFor(() => expect(screen).toHavePathname('/members'));
});

it('sends the invitations by default', async () => {
  const address = createUniqueAddress();
  await pasteList(address);

  await confirmImport();
  await waitUntilMailQueueIsEmpty();

  expect(await listMail(address)).toHaveLength(1);
});

it('sends no invitation when the admin turns them off', async () => {
  const address = createUniqueAddress();
  await pasteList(address);
  await setSwitch('Send invitations now', false);

  await confirmImport();
  await waitUntilMailQueueIsEmpty();

  expect(await listMail(address)).toEqual([]);
});

it('completes an import of two batches after a lost response', async () => {
  const rowCount = IMPORT_BATCH_SIZE + 1;
  await pasteList(Array.from({ length: rowCount }, createUniqueAddress).join('\n'));
  await setSwitch('Send invitations now', false);
  void device.dropNextResponse('importMembers');
  await pressButton(/^Import [\d,]+ p/);
  await screen.findByText(/The import didn’t finish/);

  await confirmImport();

  expect(await listDocuments('members', { orgId: admin.orgId, status: 'invited' })).toHaveLength(rowCount);
});
