import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import { isAvailableMember, type Member } from '@/domain/members/member';
import { deactivateMemberContract, type EditOutcome } from '@/domain/members/member-contracts';

import { runAdminTransaction } from '../platform/admin-transactions';
import { deleteMatchingDocuments } from '../platform/bulk-writes';
import { defineMemberCallable } from '../platform/callables';
import { queryOrganisation } from '../platform/documents';
import { auth } from '../platform/firebase';
import { readActivity, suspendActivity } from './member-activity';
import { listReports, loadManagerChains, requireMember } from './member-reads';
import { applyMemberEdits, writeMemberChanges } from './member-writes';
import { requireAnotherAdmin } from './require-another-admin';

const NO_PENDING_CHANGES: EditOutcome = { pendingCount: 0 };

async function moveReports(
  transaction: Transaction,
  actor: Member,
  member: Member,
  successorId: string | null,
): Promise<EditOutcome> {
  if (successorId === null) return NO_PENDING_CHANGES;

  const successor = await requireMember(transaction, actor.orgId, successorId);
  const reports = await listReports(transaction, member);
  const membersById = await loadManagerChains(transaction, actor.orgId, [member, successor, ...reports]);
  membersById.set(member.id, { ...member, status: 'deactivated' });

  // A successor from within the team inherits the member's own manager.
  const seniorManager = membersById.get(member.managerId ?? '');
  const seniorManagerId = seniorManager && isAvailableMember(seniorManager) ? seniorManager.id : null;
  const editsById = new Map(
    reports.map(({ id }) => [id, { managerId: id === successorId ? seniorManagerId : successorId }]),
  );
  return applyMemberEdits(transaction, actor, membersById, editsById);
}

async function revokeSessions(memberId: string): Promise<void> {
  // The Auth user does not exist until a custom token has been exchanged.
  const { users } = await auth.getUsers([{ uid: memberId }]);
  if (users.length > 0) await auth.revokeRefreshTokens(memberId);
}

export const deactivateMember = defineMemberCallable(
  deactivateMemberContract,
  { roles: ['admin'] },
  async ({ memberId, successorId }, caller) => {
    const outcome = await runAdminTransaction(caller, async (transaction) => {
      const member = await requireMember(transaction, caller.orgId, memberId);
      // Another admin may have deactivated the member without a successor.
      if (member.status === 'deactivated') return moveReports(transaction, caller, member, successorId);
      if (member.status !== 'active') {
        const reasonCode = member.status === 'invited' ? 'invitation_pending' : 'member_unavailable';
        throw new RefusalError(reasonCode, `Member ${memberId} is ${member.status}; expected active`);
      }
      await requireAnotherAdmin(transaction, member);
      const activity = await readActivity(transaction, memberId);

      const moveOutcome = await moveReports(transaction, caller, member, successorId);
      writeMemberChanges(transaction, caller, member, { status: 'deactivated' });
      suspendActivity(transaction, activity);
      return moveOutcome;
    });

    // These steps also run for a member who is already deactivated, so a retry completes them.
    await Promise.all([
      revokeSessions(memberId),
      deleteMatchingDocuments(queryOrganisation('devices', caller.orgId).where('memberId', '==', memberId)),
    ]);
    return outcome;
  },
);
