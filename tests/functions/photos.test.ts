import type { Member } from '@/domain/members/member';
import { listDocuments } from '@/tests/support/admin';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createPhotoFixture, JPEG_BASE64 } from '@/tests/support/privacy-fixtures';
import { storeFixture } from '@/tests/support/store-fixture';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

async function uploadPhoto({ id: memberId, orgId }: Member, index: number): Promise<string> {
  const photo = { orgId, memberId, jpegBase64: JPEG_BASE64, createdAt: Date.now() + index * 1000 };
  await storeFixture('photos', { id: `${memberId}_${index}`, ...photo });
  return `photos/${memberId}_${index}`;
}

it('keeps only a member’s current photo and their two newest', async () => {
  const { report } = await createTeamFixture();
  const currentPath = await createPhotoFixture(report);

  await uploadPhoto(report, 1);
  const newestPaths = [await uploadPhoto(report, 2), await uploadPhoto(report, 3)];

  await waitUntil(async () => {
    const photos = await listDocuments('photos', { memberId: report.id });
    expect(new Set(photos.map(({ id }) => `photos/${id}`))).toEqual(new Set([currentPath, ...newestPaths]));
  });
});

it('deletes a photo that photoPath no longer names', async () => {
  const { report } = await createTeamFixture();
  await createPhotoFixture(report);

  await updateMemberFixture(report, { photoPath: null });

  await waitUntil(async () => expect(await listDocuments('photos', { memberId: report.id })).toEqual([]));
});
