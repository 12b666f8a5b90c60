import { getErasureStatusContract } from '@/domain/privacy/erasure-status';
import { deleteOrganisationContract } from '@/domain/privacy/organisation-deletion';
import { hashAddress, isDeletedAddress } from '@/functions/src/members/address-hash';
import { DELETION_PAGE_SIZE } from '@/functions/src/platform/bulk-writes';
import { firestore } from '@/functions/src/platform/firebase';
import { startOrganisationDeletion } from '@/functions/src/privacy/delete-organisation';
import { eraseMember } from '@/functions/src/privacy/erase-member';
import { eraseOrganisationJob } from '@/functions/src/privacy/erase-organisation';
import { SECOND_PASS_DELAY_MS } from '@/functions/src/privacy/erasure-jobs';
import { adminAuth, listDocuments, readDocument } from '@/tests/support/admin';
import { callFunction, expectRefusal } from '@/tests/support/call-function';
import { findDocumentsContaining } from '@/tests/support/find-documents';
import { killJob, sweepJobs } from '@/tests/support/jobs';
import { createMemberFixture } from '@/tests/support/member-fixture';
import { createMemberHistory } from '@/tests/support/member-history';
import { createOrganisationFixture } from '@/tests/support/organisation-fixture';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

// The job's event waits behind one event for each document that the fixtures and erasures wrote.
const TRIGGER_BACKLOG_TIMEOUT_MS = 60_000;

async function createSoleAdmin() {
  return createMemberFixture({ orgId: (await createOrganisationFixture()).id, role: 'admin' });
}

async function waitForFirstPass(orgId: string) {
  await waitUntil(async () => {
    const job = await readDocument(`jobs/eraseOrganisation_${orgId}`);
    expect(job?.checkpoint).toMatchObject({ isSecondPass: true });
  }, TRIGGER_BACKLOG_TIMEOUT_MS);
}

it.each(['invited', 'active', 'deactivated'] as const)(
  'refuses while another member is %s',
  async (status) => {
    const admin = await createSoleAdmin();
    await createMemberFixture({ orgId: admin.orgId, status });

    await expectRefusal(callFunction(admin, deleteOrganisationContract, null), 'organisation_has_members');
  },
);

it('refuses a caller who is not an admin', async () => {
  const { manager } = await createTeamFixture();

  await expectRefusal(callFunction(manager, deleteOrganisationContract, null), 'not_permitted');
});

it('ends the admin’s access at once', async () => {
  const admin = await createSoleAdmin();

  await callFunction(admin, deleteOrganisationContract, null);

  expect(await readDocument(`members/${admin.id}`)).toMatchObject({ status: 'deleted', email: null });
});

describe('a deleted organisation', () => {
  let team: TeamFixture;
  let otherOrganisationAdmin: Awaited<ReturnType<typeof createSoleAdmin>>;
  beforeAll(async () => {
    team = await createTeamFixture();
    const { admin, manager, report, colleague } = team;
    await createMemberHistory(admin, manager, colleague);
    otherOrganisationAdmin = await createSoleAdmin();
    const memberWithSameAddress = await createMemberFixture({
      orgId: otherOrganisationAdmin.orgId,
      email: report.email,
    });
    await eraseMember({
      member: memberWithSameAddress,
      actorId: otherOrganisationAdmin.id,
      keepsAddressHash: true,
    });
    for (const member of [manager, report, colleague]) {
      await eraseMember({ member, actorId: admin.id, keepsAddressHash: true });
    }

    await callFunction(admin, deleteOrganisationContract, null);
    await waitForFirstPass(admin.orgId);
    // The emulator handles events in order, so the first pass's triggers have run once a later job has.
    const laterAdmin = await createSoleAdmin();
    await startOrganisationDeletion(laterAdmin);
    await waitForFirstPass(laterAdmin.orgId);
    await sweepJobs(Date.now() + SECOND_PASS_DELAY_MS);
  });

  it('leaves no document that names it or its members', async () => {
    const { organisation, admin, manager, report, colleague } = team;
    const ids = [organisation, admin, manager, report, colleague].map(({ id }) => id);

    expect(await findDocumentsContaining(ids)).toEqual([]);
  });

  it('leaves no Auth user', async () => {
    await expect(adminAuth.getUser(team.admin.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('lets its admin and its former members create another organisation', async () => {
    const results = await Promise.all([team.admin, team.manager].map(({ email }) => isDeletedAddress(email)));

    expect(results).toEqual([false, false]);
  });

  it('keeps the address hash that another organisation also holds', async () => {
    expect(await readDocument(`deletedAddresses/${hashAddress(team.report.email)}`)).toMatchObject({
      orgIds: [otherOrganisationAdmin.orgId],
    });
  });

  it('leaves other organisations unchanged', async () => {
    expect(await readDocument(`members/${otherOrganisationAdmin.id}`)).toMatchObject({ status: 'active' });
  });

  it('tells a former member’s phone to erase their drafts', async () => {
    const status = await callFunction(null, getErasureStatusContract, { memberId: team.colleague.id });

    expect(status).toEqual({ isErased: true });
  });
});

it('resumes after a kill, across several pages', async () => {
  const admin = await createSoleAdmin();
  const data = { orgId: admin.orgId };
  const batch = firestore.batch();
  for (let index = 0; index <= DELETION_PAGE_SIZE; index++)
    batch.create(firestore.collection('auditEvents').doc(), data);
  await batch.commit();
  const resumeAt = await killJob(eraseOrganisationJob, () => startOrganisationDeletion(admin));

  await sweepJobs(resumeAt);

  expect(await listDocuments('auditEvents', data)).toEqual([]);
});
