import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { AuditEventRow } from '@/components/audit/audit-event-row';
import { ListGroupItem } from '@/components/ui/list-group';
import { DEFAULT_PAGE_SIZE } from '@/lib/live-queries/live-query';
import { listDocuments, readDocument } from '@/tests/support/admin';
import { pressButton, pressTab } from '@/tests/support/compose-feedback';
import { mockImagePicker, PICKED_JPEG_BASE64 } from '@/tests/support/image-picker';
import { createPhotoDevice } from '@/tests/support/photo-device';
import {
  createAuditEventFixture,
  createDeletionRequestFixture,
  createPhotoFixture,
} from '@/tests/support/privacy-fixtures';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import type { TestDevice } from '@/tests/support/test-device';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;
beforeEach(async () => {
  team = await createTeamFixture();
});

const readMember = () => readDocument(`members/${team.report.id}`);
const listPhotos = () => listDocuments('photos', { memberId: team.report.id });

describe('the photo', () => {
  let device: TestDevice;
  let photoPath: string;
  beforeEach(async () => {
    photoPath = await createPhotoFixture(team.report);
    device = await createPhotoDevice(team.report);
    renderApp(device, { initialUrl: '/profile' });
    await pressButton('Change photo');
  });

  it('is replaced by the picked photo', async () => {
    mockImagePicker('picked');

    await pressButton('Choose from gallery');
    await screen.findByText('Photo updated');

    const photoId = (await readMember())?.photoPath.replace('photos/', '');
    expect(await listPhotos()).toMatchObject([{ id: photoId, jpegBase64: PICKED_JPEG_BASE64 }]);
  });

  async function pickPhotoOffline() {
    mockImagePicker('picked');
    act(() => device.goOffline());
    await pressButton('Choose from gallery');
    await screen.findByText('You’re offline. This needs a connection.');
  }

  it('is kept when the upload fails', async () => {
    await pickPhotoOffline();

    expect(await readMember()).toMatchObject({ photoPath });
  });

  it('is uploaded by Retry without being picked again', async () => {
    await pickPhotoOffline();
    act(() => device.goOnline());

    await pressButton('Retry');

    await screen.findByText('Photo updated');
    expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  });

  it('can be removed', async () => {
    await pressButton('Remove photo');
    await screen.findByText('Photo removed');

    expect(await listPhotos()).toEqual([]);
  });
});

describe('Edit profile', () => {
  beforeEach(async () => {
    await renderAppAsMember(team.report, '/profile');
    await pressButton('Edit profile');
  });

  async function saveProfile(name: string, jobTitle: string) {
    fireEvent.changeText(await screen.findByLabelText('Name'), name);
    fireEvent.changeText(screen.getByLabelText('Job title'), jobTitle);
    await pressButton('Save');
  }

  it('refuses a blank name without losing the job title', async () => {
    await saveProfile(' ', 'Staff Engineer');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Staff Engineer');
  });

  it('saves a trimmed name and job title', async () => {
    await saveProfile(' Ravi K. Patel', 'Staff Engineer ');

    await screen.findByText('Profile saved');
    expect(await readMember()).toMatchObject({ name: 'Ravi K. Patel', jobTitle: 'Staff Engineer' });
  });
});

describe('a sign-out with a draft', () => {
  let device: TestDevice;
  let draftKey: string;
  beforeEach(async () => {
    draftKey = `peerlight/v1/members/${team.report.id}/draft/feedback`;
    device = await createPhotoDevice(team.report);
    device.storageEntries.set(draftKey, '{}');
    renderApp(device, { initialUrl: '/profile' });
    await pressButton('Sign out');
  });

  it('warns that the draft would be lost', async () => {
    expect(await screen.findByText(/You have 1 draft saved only on this phone/)).toBeOnTheScreen();
  });

  it('removes the draft once confirmed', async () => {
    await pressButton('Sign out anyway');

    await screen.findByLabelText('Work e-mail');
    await waitUntil(() => !device.storageEntries.has(draftKey));
  });
});

it('shares the member’s data as a JSON file', async () => {
  const shareFile = jest.fn();
  await renderAppAsMember(team.report, '/privacy', { shareFile });

  await pressButton(/Download my data/);

  const [sharedFile] = await waitUntil(() => shareFile.mock.lastCall ?? null);
  expect(JSON.parse(sharedFile.contents).records.profile).toMatchObject([{ email: team.report.email }]);
});

it('withdraws a pending deletion request', async () => {
  await createDeletionRequestFixture(team.report);
  await renderAppAsMember(team.report, '/profile');

  await pressButton(/Deletion request pending/);
  await pressButton('Withdraw request');

  expect(await screen.findByRole('button', { name: 'Request deletion' })).toBeOnTheScreen();
});

it('tells the sole admin why they cannot request deletion', async () => {
  await renderAppAsMember(team.admin, '/request-deletion');

  await screen.findByText('You’re the only admin');

  expect(screen.getByRole('button', { name: 'Request deletion' })).toBeDisabled();
});

it('keeps the audit log on one card when an entry arrives on a full page', async () => {
  await Promise.all(Array.from({ length: DEFAULT_PAGE_SIZE }, () => createAuditEventFixture(team.report)));
  await renderAppAsMember(team.admin, '/audit-log');
  await screen.findAllByText('Downloaded their own data');

  await createAuditEventFixture(team.admin, {
    action: 'role_changed',
    targetId: team.report.id,
    value: 'manager',
  });

  await screen.findByText('Made Ravi Patel a manager');
  const auditRows = screen
    .UNSAFE_getAllByType(ListGroupItem)
    .filter((row) => row.props.children.type === AuditEventRow);
  expect(auditRows.filter((row) => row.props.isFirst)).toHaveLength(1);
});

it('filters the audit log by category', async () => {
  await createAuditEventFixture(team.admin, {
    action: 'role_changed',
    targetId: team.manager.id,
    value: 'manager',
  });
  await createAuditEventFixture(team.report);
  await renderAppAsMember(team.admin, '/audit-log');
  await screen.findByText('Downloaded their own data');

  await pressTab('People');

  await screen.findByText(`Made ${team.manager.name} a manager`);
  expect(screen.queryByText('Downloaded their own data')).toBeNull();
});
