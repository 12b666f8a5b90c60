import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { MAX_JOB_TITLE_LENGTH, MAX_MEMBER_NAME_LENGTH, type Member } from '@/domain/members/member';
import { MAX_PHOTO_BASE64_LENGTH } from '@/domain/profile/photo';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { UNAUTHORISED_CALLERS } from '@/tests/support/unauthorised-callers';
import { createPhotoFixture, JPEG_BASE64 } from '@/tests/support/privacy-fixtures';
import { getFirestoreAs } from '@/tests/support/rules-client';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { createUniqueId } from '@/tests/support/unique-values';

let team: TeamFixture;
let photoPath: string;
beforeAll(async () => {
  team = await createTeamFixture();
  photoPath = await createPhotoFixture(team.report);
});

function updateProfile(caller: Member, member: Member, changes: object) {
  const reference = doc(getFirestoreAs(caller), 'members', member.id);
  return updateDoc(reference, { updatedAt: serverTimestamp(), ...changes });
}

function createPhoto(caller: Member | null, overrides = {}, ownerId = caller?.id ?? team.report.id) {
  return setDoc(doc(getFirestoreAs(caller), 'photos', `${ownerId}_${createUniqueId()}`), {
    orgId: team.organisation.id,
    memberId: caller?.id ?? ownerId,
    jpegBase64: JPEG_BASE64,
    createdAt: serverTimestamp(),
    ...overrides,
  });
}

describe('editing a profile', () => {
  it.each([
    ['a name at the maximum length', { name: 'x'.repeat(MAX_MEMBER_NAME_LENGTH) }],
    ['a job title at the maximum length', { jobTitle: 'x'.repeat(MAX_JOB_TITLE_LENGTH) }],
    ['no job title', { jobTitle: null }],
    ['no photo', { photoPath: null }],
  ])('allows %s', async (_description, changes) => {
    await assertSucceeds(updateProfile(team.colleague, team.colleague, changes));
  });

  it.each([
    ['a name past the maximum length', { name: 'x'.repeat(MAX_MEMBER_NAME_LENGTH + 1) }],
    ['a blank name', { name: '  ' }],
    ['a job title past the maximum length', { jobTitle: 'x'.repeat(MAX_JOB_TITLE_LENGTH + 1) }],
    ['a role', { role: 'admin' }],
    ['an address', { email: 'other@example.com' }],
    ['a client timestamp', { updatedAt: new Date(0) }],
  ])('denies %s', async (_description, changes) => {
    await assertFails(updateProfile(team.colleague, team.colleague, changes));
  });

  it('allows the member’s own photo', async () => {
    await assertSucceeds(updateProfile(team.report, team.report, { photoPath }));
  });

  it('denies a colleague’s photo', async () => {
    await assertFails(updateProfile(team.colleague, team.colleague, { photoPath }));
  });

  it('denies an admin editing another member', async () => {
    await assertFails(updateProfile(team.admin, team.report, { name: 'Renamed' }));
  });

  it.each(['deactivated', 'deleted'] as const)('denies a %s member', async (status) => {
    const member = await createMemberFixture({ orgId: team.organisation.id, status });

    await assertFails(updateProfile(member, member, { name: 'Renamed' }));
  });
});

describe('photos', () => {
  it('allows a photo at the maximum length', async () => {
    await assertSucceeds(createPhoto(team.report, { jpegBase64: 'x'.repeat(MAX_PHOTO_BASE64_LENGTH) }));
  });

  it.each([
    ['a photo past the maximum length', { jpegBase64: 'x'.repeat(MAX_PHOTO_BASE64_LENGTH + 1) }],
    ['an extra field', { location: 'Leeds' }],
  ])('denies %s', async (_description, overrides) => {
    await assertFails(createPhoto(team.report, overrides));
  });

  it('denies a photo under a colleague’s id', async () => {
    await assertFails(createPhoto(team.colleague, {}, team.report.id));
  });

  it('denies changing a stored photo', async () => {
    await assertFails(updateDoc(doc(getFirestoreAs(team.report), photoPath), { jpegBase64: 'AAAA' }));
  });

  it('lets a colleague read a photo', async () => {
    await assertSucceeds(getDoc(doc(getFirestoreAs(team.colleague), photoPath)));
  });

  it('denies listing photos', async () => {
    const photos = collection(getFirestoreAs(team.admin), 'photos');

    await assertFails(getDocs(query(photos, where('orgId', '==', team.organisation.id))));
  });

  it('lets the owner delete a photo', async () => {
    await assertSucceeds(
      deleteDoc(doc(getFirestoreAs(team.manager), await createPhotoFixture(team.manager))),
    );
  });

  it('denies an admin deleting a member’s photo', async () => {
    await assertFails(deleteDoc(doc(getFirestoreAs(team.admin), photoPath)));
  });

  it.each(UNAUTHORISED_CALLERS)('denies reading to %s', async (_description, createCaller) => {
    await assertFails(getDoc(doc(getFirestoreAs(await createCaller(team.organisation.id)), photoPath)));
  });

  it.each(UNAUTHORISED_CALLERS)('denies uploading to %s', async (_description, createCaller) => {
    await assertFails(createPhoto(await createCaller(team.organisation.id)));
  });
});
