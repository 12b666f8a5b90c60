import { getReasonMessage } from '@/domain/errors/reason-messages';
import { RefusalError } from '@/domain/errors/refusal-error';
import { revokeInvitationContract } from '@/domain/members/invitations';
import { deactivateMemberContract, updateMemberContract } from '@/domain/members/member-contracts';
import type { Leaver } from '@/domain/roster/list-leavers';
import { createProblem, type RosterProblem } from '@/domain/roster/roster-problem';
import { callFunction } from '@/lib/callables/call-function';
import type { FirebaseClients } from '@/lib/services/app-services';

interface DeactivationResult {
  deactivatedCount: number;
  revokedCount: number;
  /** Reports whose move to the acting admin waits for confirmation. */
  pendingManagerCount: number;
  problems: RosterProblem[];
}

/** An invited member cannot be deactivated. Returns the number of moves that wait for confirmation. */
async function revokeLeaver(
  clients: FirebaseClients,
  { member, reportIds, successorId }: Leaver,
): Promise<number> {
  let pendingCount = 0;
  for (const memberId of successorId === null ? [] : reportIds) {
    const edit = { managerId: memberId === successorId ? null : successorId };
    pendingCount += (await callFunction(clients, updateMemberContract, { memberId, edit })).pendingCount;
  }
  await callFunction(clients, revokeInvitationContract, { memberId: member.id });
  return pendingCount;
}

async function deactivateLeaver(clients: FirebaseClients, { member, successorId }: Leaver): Promise<number> {
  return (await callFunction(clients, deactivateMemberContract, { memberId: member.id, successorId }))
    .pendingCount;
}

/** Ends each leaver's access through the calls of the single-member screen. A refusal affects only that leaver. */
export async function deactivateLeavers(
  clients: FirebaseClients,
  leavers: readonly Leaver[],
  onProgress: (completedCount: number) => void,
): Promise<DeactivationResult> {
  const result: DeactivationResult = {
    deactivatedCount: 0,
    revokedCount: 0,
    pendingManagerCount: 0,
    problems: [],
  };
  for (const [index, leaver] of leavers.entries()) {
    onProgress(index);
    const isInvited = leaver.member.status === 'invited';
    try {
      result.pendingManagerCount += await (isInvited ? revokeLeaver : deactivateLeaver)(clients, leaver);
      result[isInvited ? 'revokedCount' : 'deactivatedCount'] += 1;
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      const row = { rowNumber: leaver.rowNumber, name: leaver.member.name };
      result.problems.push(
        createProblem(row, { code: 'deactivation_refused', message: getReasonMessage(error.reasonCode) }),
      );
    }
  }
  return result;
}
