import { millisecondsInMinute } from 'date-fns/constants';
import { onSchedule, type ScheduleFunction, type ScheduleOptions } from 'firebase-functions/scheduler';

import { runIndependently } from './run-independently';

/** Periodic work. It is idempotent, because a failed sweep runs again. */
export interface SweepTask {
  /**
   * The task runs on the multiples of this since the epoch: 60 is on the hour, in UTC. A task with the interval 1
   * can miss a minute, so it must also do the work of earlier ones.
   */
  intervalMinutes: 1 | 15 | 60;
  secrets?: ScheduleOptions['secrets'];
  /** `timestamp` is the sweep's scheduled time, in epoch milliseconds. */
  run(timestamp: number): Promise<void>;
}

/** Runs the tasks that are due in the minute of `timestamp`. */
function runSweepTasks(tasks: readonly SweepTask[], timestamp: number): Promise<void> {
  const epochMinute = Math.floor(timestamp / millisecondsInMinute);
  const dueTasks = tasks.filter(({ intervalMinutes }) => epochMinute % intervalMinutes === 0);
  return runIndependently(dueTasks.map((task) => () => task.run(timestamp)));
}

function createSweep(schedule: string, tasks: readonly SweepTask[]): ScheduleFunction {
  const secrets = [...new Set(tasks.flatMap((task) => task.secrets ?? []))];
  return onSchedule(
    { schedule, timeZone: 'UTC', retryCount: 3, timeoutSeconds: 1800, secrets },
    // A retry keeps its scheduleTime, so it selects the same tasks.
    ({ scheduleTime }) => runSweepTasks(tasks, Date.parse(scheduleTime)),
  );
}

/**
 * Cloud Scheduler starts no run of a schedule while an earlier one is unfinished. On a single schedule, a job
 * that ran from 08:58 to 09:02 would displace the run of 09:00, and with it that day's reminders.
 */
export function createSweeps(
  tasks: readonly SweepTask[],
): Record<'sweep' | 'quarterHourSweep', ScheduleFunction> {
  const minuteTasks = tasks.filter(({ intervalMinutes }) => intervalMinutes === 1);
  const otherTasks = tasks.filter(({ intervalMinutes }) => intervalMinutes > 1);
  return {
    sweep: createSweep('* * * * *', minuteTasks),
    quarterHourSweep: createSweep('*/15 * * * *', otherTasks),
  };
}
