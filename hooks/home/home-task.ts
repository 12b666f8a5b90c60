import type { Href } from 'expo-router';

import type { TaskUrgency } from '@/domain/home/task-urgency';
import type { LiveQueryStatus } from '@/lib/live-queries/live-query';

/** One row of the tasks card on Home. */
export interface HomeTask extends TaskUrgency {
  id: string;
  title: string;
  subtitle: string;
  href: Href;
  /** Shows this member's avatar instead of the icon of `kind`. */
  memberId?: string;
}

export interface HomeTaskList {
  /** Unless it is `ready`, `tasks` may be incomplete. */
  status: LiveQueryStatus;
  tasks: HomeTask[];
  refresh(): Promise<void>;
}
