import { millisecondsInMinute } from 'date-fns/constants';
import { onSchedule, type ScheduleFunction, type ScheduleOptions } from 'firebase-functions/scheduler';

import { runIndependently } from './run-independently';

/** Periodic work. It is idempotent, because sweeps can overlap and a failed sweep runs again. */
export interface SweepTask {
  /** The task runs on the multiples of this since the epoch: 60 is on the hour, in UTC. */
  intervalMinutes: number;
  secrets?: ScheduleOptions['secrets'];
  /** `timestamp` is the sweep's scheduled time, in epoch milliseconds. */
  run(timestamp: number): Promise<void>;
}

/** Runs the tasks that are due in the minute of `timestamp`. */
export function runSweepTasks(tasks: readonly SweepTask[], timestamp: number): Promise<void> {
  const epochMinute = Math.floor(timestamp / millisecondsInMinute);
  const dueTasks = tasks.filter(({ intervalMinutes }) => epochMinute % intervalMinutes === 0);
  return runIndependently(dueTasks.map((task) => () => task.run(timestamp)));
}

export function createSweep(tasks: readonly SweepTask[]): ScheduleFunction {
  const secrets = [...new Set(tasks.flatMap((task) => task.secrets ?? []))];
  return onSchedule(
    { schedule: '* * * * *', timeZone: 'UTC', retryCount: 3, timeoutSeconds: 1800, secrets },
    // A retry keeps its scheduleTime, so it selects the same tasks.
    ({ scheduleTime }) => runSweepTasks(tasks, Date.parse(scheduleTime)),
  );
}
