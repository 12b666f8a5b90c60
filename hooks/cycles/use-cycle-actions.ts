import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import type { Cycle } from '@/domain/cycles/cycle';
import {
  amendCycleContract,
  launchCycleContract,
  saveCycleContract,
  scheduleLaunchContract,
  type Amendment,
} from '@/domain/cycles/cycle-contracts';
import { toCycleInput } from '@/domain/cycles/cycle-input';
import { formatCount } from '@/domain/text/format-count';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';

import { useRefreshProgress } from './use-cycle-statistics';

export interface ParticipantSelection {
  /** The saved participants when the selection began. The server applies only the difference. */
  baseIds: string[];
  chosenIds: string[];
}

export function useSaveParticipants(cycle: Cycle, onSaved: () => void): Action<ParticipantSelection> {
  const session = useSession();

  return useAction(async ({ baseIds, chosenIds }: ParticipantSelection) => {
    await callFunction(session, saveCycleContract, {
      cycleId: cycle.id,
      values: toCycleInput(cycle, { participantIds: chosenIds }),
      baseValues: toCycleInput(cycle, { participantIds: baseIds }),
    });
    onSaved();
  });
}

export function useScheduleLaunch(cycleId: string): Action<boolean> {
  const session = useSession();
  const { showToast } = useToast();

  return useAction(async (isScheduled: boolean) => {
    await callFunction(session, scheduleLaunchContract, { cycleId, isScheduled });
    showToast({ message: isScheduled ? 'Launch scheduled' : 'Schedule cancelled' });
  });
}

export function useLaunchCycle(cycleId: string): Action<void> {
  const session = useSession();
  const { showToast } = useToast();

  return useAction(async () => {
    const { isFinished } = await callFunction(session, launchCycleContract, { cycleId });
    showToast({ message: isFinished ? 'Cycle launched' : 'Launch started' });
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
  const refreshProgress = useRefreshProgress(cycleId);

  return useAction(async (amendment: Amendment) => {
    const { addedCount } = await callFunction(session, amendCycleContract, { cycleId, amendment });
    showToast({ message: describeAmendment(amendment, addedCount) });
    void refreshProgress();
    onAmended?.(amendment);
  });
}
