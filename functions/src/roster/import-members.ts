import type { Transaction } from 'firebase-admin/firestore';

import type { StatisticsEntry } from '@/domain/analytics/member-statistics';
import { MAX_MEMBER_COUNT, type Member } from '@/domain/members/member';
import { planImport, type PlannedRow } from '@/domain/roster/plan-import';
import { importMembersContract, type ImportRow, type RowResult } from '@/domain/roster/roster';

import { findMembers, loadManagerChains, requireMemberCapacity } from '../members/member-reads';
import { createInvitedMember, createMemberId, writeMemberChanges } from '../members/member-writes';
import { mergeMemberStatistics } from '../members/merge-member-statistics';
import { runAdminTransaction } from '../platform/admin-transactions';
import { defineMemberCallable } from '../platform/callables';
import { addressHashKey } from '../platform/parameters';
import { AddressIndex } from './address-index';
import { filterDeletedAddresses } from './deleted-addresses';

const DELETED_MEMBER_RESULT: RowResult = {
  memberId: null,
  refusal: 'deleted_member',
  isManagerPending: false,
};

/** The index of this instance's last finished request, which the next request of that import reuses. */
let idleAddressIndex: AddressIndex | undefined;

/** Removes the index that it returns from `idleAddressIndex`, so concurrent requests never share one. */
function acquireAddressIndex(orgId: string): AddressIndex {
  const addressIndex = idleAddressIndex?.orgId === orgId ? idleAddressIndex : new AddressIndex(orgId);
  idleAddressIndex = undefined;
  return addressIndex;
}

/** Returns no planned row for the address of a deleted member. */
async function importRows(
  transaction: Transaction,
  caller: Member,
  rows: readonly ImportRow[],
  addressIndex: AddressIndex,
): Promise<PlannedRow<ImportRow>[]> {
  const { orgId } = caller;
  const addresses = rows.flatMap(({ email, managerEmail }) => (managerEmail ? [email, managerEmail] : email));
  const memberIds = await addressIndex.findMemberIds(transaction, addresses);
  const addressedMembers = await findMembers(orgId, memberIds, transaction);
  const membersById = await loadManagerChains(transaction, orgId, addressedMembers);

  const memberAddresses = new Set(addressedMembers.map(({ email }) => email));
  const newAddresses = rows.map(({ email }) => email).filter((email) => !memberAddresses.has(email));
  const deletedAddresses = new Set(await filterDeletedAddresses(orgId, newAddresses, transaction));
  const allowedRows = rows.filter(({ email }) => !deletedAddresses.has(email));

  const { plannedRows, changesById } = planImport(
    allowedRows,
    [...membersById.values()],
    createMemberId,
    caller.id,
  );
  const newRows = plannedRows.filter(({ isNew }) => isNew);
  if (addressIndex.documentCount + newRows.length > MAX_MEMBER_COUNT) {
    await requireMemberCapacity(transaction, orgId, newRows.length);
  }

  for (const { memberId, row } of newRows) {
    const identity = { id: memberId, email: row.email, name: row.name };
    createInvitedMember(transaction, caller, { ...identity, ...changesById.get(memberId) });
  }
  // Creating a member runs no trigger, and reviews about an invited member count in their department.
  const statistics = newRows.flatMap(({ memberId }): StatisticsEntry[] => {
    const department = changesById.get(memberId)?.department;
    return department ? [[memberId, { department }]] : [];
  });
  mergeMemberStatistics(transaction, orgId, statistics);
  for (const [memberId, changes] of changesById) {
    const member = membersById.get(memberId);
    if (member) writeMemberChanges(transaction, caller, member, changes);
  }
  return plannedRows;
}

/** One request is one transaction. A manager's row must be in the same request as their report's, or an earlier one. */
export const importMembers = defineMemberCallable(
  importMembersContract,
  { roles: ['admin'], secrets: [addressHashKey] },
  async ({ rows }, caller) => {
    const addressIndex = acquireAddressIndex(caller.orgId);
    const plannedRows = await runAdminTransaction(caller, (transaction) =>
      importRows(transaction, caller, rows, addressIndex),
    );
    for (const { row, memberId, isNew } of plannedRows) {
      if (isNew) addressIndex.addMember(row.email, memberId);
    }
    idleAddressIndex = addressIndex;

    const resultsByEmail = new Map(
      plannedRows.map(({ row, memberId, refusal, isManagerPending }) => [
        row.email,
        { memberId, refusal, isManagerPending },
      ]),
    );
    return rows.map(({ email }) => resultsByEmail.get(email) ?? DELETED_MEMBER_RESULT);
  },
);
