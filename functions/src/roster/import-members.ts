import { planImport } from '@/domain/roster/plan-import';
import { importMembersContract } from '@/domain/roster/roster';

import { findMembersByAddress, loadManagerChains, requireMemberCapacity } from '../members/member-reads';
import { createInvitedMember, createMemberId, writeMemberChanges } from '../members/member-writes';
import { defineMemberCallable } from '../platform/callables';
import { firestore } from '../platform/firebase';

/** Imports one batch atomically. It reads only the batch's members and their managers. */
export const importMembers = defineMemberCallable(
  importMembersContract,
  { roles: ['admin'] },
  ({ rows }, caller) =>
    firestore.runTransaction(async (transaction) => {
      const { orgId } = caller;
      const addresses = rows.flatMap(({ email, managerEmail }) =>
        managerEmail ? [email, managerEmail] : email,
      );
      const addressedMembers = await findMembersByAddress(transaction, orgId, addresses);
      const membersById = await loadManagerChains(transaction, orgId, addressedMembers);

      const { plannedRows, changesById } = planImport(rows, [...membersById.values()], createMemberId);
      const newRows = plannedRows.filter(({ isNew }) => isNew);
      await requireMemberCapacity(transaction, orgId, newRows.length);

      for (const { memberId, row } of newRows) {
        const identity = { id: memberId, email: row.email, name: row.name };
        createInvitedMember(transaction, caller, { ...identity, ...changesById.get(memberId) });
      }
      for (const [memberId, changes] of changesById) {
        if (membersById.has(memberId)) writeMemberChanges(transaction, caller, memberId, changes);
      }
      return plannedRows.map(({ memberId, refusal }) => ({ memberId, refusal }));
    }),
);
