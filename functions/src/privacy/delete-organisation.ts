import { RefusalError } from '@/domain/errors/refusal-error';
import type { Member } from '@/domain/members/member';
import { deleteOrganisationContract } from '@/domain/privacy/organisation-deletion';

import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { queryOrganisation } from '../platform/documents';
import { clearMemberFields } from './erase-member';
import { eraseOrganisationJob } from './erase-organisation';

/** Ends the admin's access and enqueues the erasure. No address hash is kept, so they can start again. */
export function startOrganisationDeletion(admin: Pick<Member, 'id' | 'orgId'>): Promise<void> {
  const { orgId } = admin;

  return runAdminTransaction(admin, async (transaction) => {
    const members = await transaction.get(
      queryOrganisation('members', orgId)
        .where('status', 'in', ['invited', 'active', 'deactivated'])
        .limit(2),
    );
    if (members.size > 1) {
      throw new RefusalError('organisation_has_members', `${orgId} has members other than ${admin.id}`);
    }

    clearMemberFields(transaction, admin.id);
    // The job deletes the jobs that have this orgId, so it cannot have one itself.
    eraseOrganisationJob.enqueue(transaction, { key: orgId, orgId: null, input: { orgId } });
  });
}

export const deleteOrganisation = defineMemberCallable(
  deleteOrganisationContract,
  { roles: ['admin'] },
  async (_input, caller) => {
    await startOrganisationDeletion(caller);
    return null;
  },
);
