import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import {
  listManagerChanges,
  MANAGER_CHANGE_BATCH_SIZE,
  resolveManagerChangesContract,
  type ManagerChange,
  type ManagerChangeDecision,
} from '@/domain/members/manager-changes';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { useMembersById } from '@/hooks/directory/use-directory';
import { callFunction } from '@/lib/callables/call-function';

interface ManagerChanges {
  /** The request to manage the current member. */
  own: ManagerChange | undefined;
  /** Other admins' requests to manage someone else. Empty unless the current member is an admin. */
  incoming: ManagerChange[];
  /** The current member's own requests. */
  outgoing: ManagerChange[];
}

export function useManagerChanges(): ManagerChanges {
  const { id, role } = useCurrentMember();
  const changes = listManagerChanges(useMembersById(), { id, role });
  return {
    own: changes.find(({ member }) => member.id === id),
    incoming: changes.filter(({ member, manager }) => member.id !== id && manager.id !== id),
    outgoing: changes.filter(({ manager }) => manager.id === id),
  };
}

export function useResolveManagerChanges(
  decision: ManagerChangeDecision,
  successMessage: string,
): Action<readonly ManagerChange[]> {
  const session = useSession();
  const { showToast } = useToast();
  return useAction(async (managerChanges: readonly ManagerChange[]) => {
    const ids = managerChanges.map(({ member, manager }) => ({ memberId: member.id, managerId: manager.id }));
    for (const changes of splitIntoBatches(ids, MANAGER_CHANGE_BATCH_SIZE)) {
      await callFunction(session, resolveManagerChangesContract, { decision, changes });
    }
    showToast({ message: successMessage });
  });
}
