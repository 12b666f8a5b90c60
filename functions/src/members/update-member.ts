import { updateMemberContract } from '@/domain/members/member-contracts';
import type { MemberChanges } from '@/domain/members/plan-member-edits';

import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { listReports, loadManagerChains, requireMember } from './member-reads';
import { applyMemberEdits } from './member-writes';
import { requireAnotherAdmin } from './require-another-admin';

export const updateMember = defineMemberCallable(
  updateMemberContract,
  { roles: ['admin'] },
  ({ memberId, edit }, caller) => {
    const { orgId } = caller;
    const { role, managerId }: MemberChanges = edit;

    return runAdminTransaction(caller, async (transaction) => {
      const member = await requireMember(transaction, orgId, memberId);
      if (role && role !== 'admin') await requireAnotherAdmin(transaction, member);

      const reports = role === 'employee' ? await listReports(transaction, member) : [];
      const newManagers = managerId ? [await requireMember(transaction, orgId, managerId)] : [];
      const membersById = await loadManagerChains(transaction, orgId, [member, ...reports, ...newManagers]);
      return applyMemberEdits(transaction, caller, membersById, new Map([[memberId, edit]]));
    });
  },
);
