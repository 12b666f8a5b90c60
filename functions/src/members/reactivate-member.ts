import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember } from '@/domain/members/member';
import { reactivateMemberContract } from '@/domain/members/member-contracts';

import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { readActivity, restoreActivity } from './member-activity';
import { findMembers, requireMember } from './member-reads';
import { writeMemberChanges } from './member-writes';

export const reactivateMember = defineMemberCallable(
  reactivateMemberContract,
  { roles: ['admin'] },
  async ({ memberId }, caller) => {
    await runAdminTransaction(caller, async (transaction) => {
      const member = await requireMember(transaction, caller.orgId, memberId);
      if (isAvailableMember(member)) return;
      if (member.status === 'deleted') throw new RefusalError('not_found', `Member ${memberId} is deleted`);

      const [manager] = await findMembers(
        caller.orgId,
        member.managerId ? [member.managerId] : [],
        transaction,
      );
      restoreActivity(transaction, await readActivity(transaction, memberId));
      writeMemberChanges(transaction, caller, member, { status: 'active' });
      // The manager may have become an employee while they had no active report.
      if (manager?.role === 'employee') writeMemberChanges(transaction, caller, manager, { role: 'manager' });
    });
    return null;
  },
);
