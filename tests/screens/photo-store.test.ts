import { File } from 'expo-file-system';

import { photoFileCache } from '@/lib/profile/photo-files';
import { readDocument } from '@/tests/support/admin';
import { launchHeadlessApp } from '@/tests/support/headless-app';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createPhotoDevice } from '@/tests/support/photo-device';
import { createPhotoFixture, JPEG_BASE64 } from '@/tests/support/privacy-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import type { TestDevice } from '@/tests/support/test-device';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;
let device: TestDevice;
let photoPath: string;
beforeEach(async () => {
  team = await createTeamFixture();
  photoPath = await createPhotoFixture(team.colleague);
  device = await createPhotoDevice(team.report);
});

const getPhotoUri = () => device.services.photoStore.getPhotoUri(photoPath);

it('stores an uploaded photo in the photos collection', async () => {
  const owner = { orgId: team.organisation.id, memberId: team.report.id };

  const uploadedPath = await device.services.photoStore.uploadPhoto(owner, JPEG_BASE64);

  expect(await readDocument(uploadedPath)).toMatchObject({ ...owner, jpegBase64: JPEG_BASE64 });
});

it('downloads a colleague’s photo to a file', async () => {
  expect(await new File(await getPhotoUri()).base64()).toBe(JPEG_BASE64);
});

it('serves a downloaded photo offline after a restart', async () => {
  const uri = await getPhotoUri();
  device.goOffline();
  await device.restart();

  expect(await getPhotoUri()).toBe(uri);
});

it('downloads a photo again after the system has deleted its file', async () => {
  new File(await getPhotoUri()).delete();

  expect(await new File(await getPhotoUri()).base64()).toBe(JPEG_BASE64);
});

it('does not write a photo whose download outlasts the clearing of the cache', async () => {
  const download = getPhotoUri();

  await device.services.photoStore.clearCache();

  await expect(download).rejects.toThrow('evicted');
  expect(photoFileCache.findPhotoUri(photoPath)).toBeNull();
});

it('removes cached photos on sign-out', async () => {
  const { controller } = await launchHeadlessApp(device);
  await getPhotoUri();

  await controller.signOut();

  expect(photoFileCache.findPhotoUri(photoPath)).toBeNull();
});

it('removes the cached photo of a deleted colleague', async () => {
  const { session } = await launchHeadlessApp(device);
  await waitUntil(() => session.directory.store.getState().membersById.has(team.colleague.id));
  await getPhotoUri();

  await updateMemberFixture(team.colleague, { status: 'deleted', photoPath: null });

  await waitUntil(() => expect(photoFileCache.findPhotoUri(photoPath)).toBeNull());
});
