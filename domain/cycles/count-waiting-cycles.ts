import { isCycleOverdue, type Cycle } from './cycle';

interface WaitingCycleCounts {
  /** Open past the due date. Only an admin closes a cycle. */
  overdueCount: number;
  calibratingCount: number;
}

/** Counts the cycles whose next step is an admin's. */
export function countWaitingCycles(
  cycles: readonly Pick<Cycle, 'status' | 'dueDate' | 'resultsStage'>[],
  today: string,
): WaitingCycleCounts {
  return {
    overdueCount: cycles.filter((cycle) => isCycleOverdue(cycle, today)).length,
    calibratingCount: cycles.filter(
      ({ status, resultsStage }) => status === 'closed' && resultsStage === 'calibrating',
    ).length,
  };
}
