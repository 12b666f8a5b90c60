import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/errors/refusal-error';
import {
  canResolveManagerChange,
  resolveManagerChangesContract,
  type ManagerChangeDecision,
} from '@/domain/members/manager-changes';
import { isAvailableMember, type Member } from '@/domain/members/member';

import { runNotifyingTransaction, type NewNotification } from '../notifications/send-notifications';
import { defineMemberCallable } from '../platform/callables';
import { findMembers, loadManagerChains, requireActiveMember } from './member-reads';
import { applyMemberEdits, writeMemberChanges } from './member-writes';

interface LoadedChange {
  member: Member;
  manager: Member;
}

function loadChange(
  membersById: ReadonlyMap<string, Member>,
  memberId: string,
  managerId: string,
): LoadedChange {
  const member = membersById.get(memberId);
  const manager = membersById.get(managerId);
  if (!member || !manager)
    throw new RefusalError('not_found', `Member ${memberId} or ${managerId} is missing`);
  return { member, manager };
}

/** Returns false for a repeat of `decision`, and refuses when the change has ended in the other way. */
function requirePendingOrRepeat({ member, manager }: LoadedChange, decision: ManagerChangeDecision): boolean {
  if (member.pendingManagerId === manager.id) return true;

  const outcome = member.managerId === manager.id ? 'confirm' : 'decline';
  if (outcome === decision) return false;
  throw new RefusalError(
    outcome === 'confirm' ? 'manager_change_confirmed' : 'manager_change_ended',
    `Member ${member.id} has no pending change to manager ${manager.id}`,
  );
}

function writeDecision(
  transaction: Transaction,
  actor: Member,
  membersById: ReadonlyMap<string, Member>,
  changes: readonly LoadedChange[],
  decision: ManagerChangeDecision,
): void {
  if (decision === 'confirm') {
    const editsById = new Map(changes.map(({ member, manager }) => [member.id, { managerId: manager.id }]));
    applyMemberEdits(transaction, actor, membersById, editsById);
  } else {
    for (const { member } of changes)
      writeMemberChanges(transaction, actor, member, { pendingManagerId: null });
  }
}

function toNotification({ member, manager }: LoadedChange, decision: ManagerChangeDecision): NewNotification {
  return {
    orgId: member.orgId,
    recipientId: manager.id,
    kind: decision === 'confirm' ? 'manager_change_confirmed' : 'manager_change_declined',
    actorId: member.id,
    targetId: member.id,
    eventKey: member.id,
  };
}

export const resolveManagerChanges = defineMemberCallable(
  resolveManagerChangesContract,
  {},
  ({ decision, changes }, caller) =>
    runNotifyingTransaction(async (transaction, writeNotifications) => {
      const actor = await requireActiveMember(transaction, caller);
      if (!changes.every((change) => canResolveManagerChange(actor, change, decision))) {
        throw new RefusalError('not_permitted', `Member ${actor.id} cannot ${decision} every change`);
      }

      const memberIds = changes.flatMap(({ memberId, managerId }) => [memberId, managerId]);
      const members = await findMembers(actor.orgId, memberIds, transaction);
      const membersById = await loadManagerChains(transaction, actor.orgId, members);
      const pendingChanges = changes
        .map(({ memberId, managerId }) => loadChange(membersById, memberId, managerId))
        .filter((change) => requirePendingOrRepeat(change, decision));

      writeDecision(transaction, actor, membersById, pendingChanges, decision);
      writeNotifications(
        pendingChanges
          .filter(({ manager }) => manager.id !== actor.id && isAvailableMember(manager))
          .map((change) => toNotification(change, decision)),
      );
      return null;
    }),
);
