import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { Cycle } from '@/domain/cycles/cycle';
import {
  amendCycleContract,
  launchCycleContract,
  saveCycleContract,
  type Amendment,
} from '@/domain/cycles/cycle-contracts';
import { formatCount } from '@/domain/text/format-count';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';

export function useSaveParticipants(
  { id: cycleId, name, startDate, dueDate, questions }: Cycle,
  onSaved: () => void,
): Action<string[]> {
  const session = useSession();

  return useAction(async (participantIds: string[]) => {
    await callFunction(session, saveCycleContract, {
      cycleId,
      name,
      startDate,
      dueDate,
      questions,
      participantIds,
    });
    onSaved();
  });
}

export function useLaunchCycle(cycleId: string): Action<void> {
  const session = useSession();
  const { showToast } = useToast();

  return useAction(async () => {
    await callFunction(session, launchCycleContract, { cycleId });
    showToast({ message: 'Cycle launched' });
  });
}

function describeAmendment({ type }: Amendment, addedCount: number): string {
  if (type === 'change_due_date') return 'Due date changed';
  if (type === 'remove_participant') return 'Removed from the cycle';
  if (type === 'remove_peer') return 'Peer review removed';
  return addedCount === 0
    ? 'Those reviews were already assigned'
    : `${formatCount(addedCount, 'review')} assigned`;
}

export function useAmendCycle(
  cycleId: string,
  onAmended?: (amendment: Amendment) => void,
): Action<Amendment> {
  const session = useSession();
  const { showToast } = useToast();

  return useAction(async (amendment: Amendment) => {
    const { addedCount } = await callFunction(session, amendCycleContract, { cycleId, amendment });
    showToast({ message: describeAmendment(amendment, addedCount) });
    onAmended?.(amendment);
  });
}
