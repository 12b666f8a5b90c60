import { countCalendarDays } from '@/domain/dates/calendar-date';

const LEADING_TASK_COUNT = 3;

/** A task without a `dueDate` ranks as if it were due in this many days. */
const DEFAULT_DAYS_UNTIL_DUE = {
  unsent: Number.MIN_SAFE_INTEGER,
  manager_change: 1,
  meeting: 1,
  deletion_request: 2,
  review: 3,
  survey: 5,
  feedback_request: 5,
  goal: 7,
  action_item: 7,
  setup: 14,
  /** The link to the tasks of a source that has reached its read limit. */
  overflow: Number.MAX_SAFE_INTEGER,
} as const;

export type TaskKind = keyof typeof DEFAULT_DAYS_UNTIL_DUE;

export interface TaskUrgency {
  kind: TaskKind;
  /** A calendar date in the organisation's time zone. For a meeting, the date on which it is held. */
  dueDate?: string;
}

export function isTaskOverdue({ dueDate }: TaskUrgency, today: string): boolean {
  return dueDate !== undefined && dueDate < today;
}

function countDaysUntilDue({ kind, dueDate }: TaskUrgency, today: string): number {
  return dueDate === undefined ? DEFAULT_DAYS_UNTIL_DUE[kind] : countCalendarDays(today, dueDate);
}

/** The sort is stable, so tasks that are equally urgent keep the order of their sources. */
export function sortTasksByUrgency<Task extends TaskUrgency>(tasks: readonly Task[], today: string): Task[] {
  return [...tasks].sort(
    (first, second) => countDaysUntilDue(first, today) - countDaysUntilDue(second, today),
  );
}

/** Returns the most urgent of `sortedTasks`. The next 1:1 is always among them, however many reviews are due. */
export function selectLeadingTasks<Task extends TaskUrgency>(sortedTasks: readonly Task[]): Task[] {
  const leadingTasks = sortedTasks.slice(0, LEADING_TASK_COUNT);
  const meeting = sortedTasks.find(({ kind }) => kind === 'meeting');
  return !meeting || leadingTasks.includes(meeting) ? leadingTasks : [...leadingTasks.slice(0, -1), meeting];
}
