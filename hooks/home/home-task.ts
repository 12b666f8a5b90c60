import type { Href } from 'expo-router';

import type { LiveQueryStatus } from '@/lib/live-queries/live-query';

/** One row of the tasks card on Home. */
export interface HomeTask {
  id: string;
  kind: 'unsent' | 'review' | 'meeting' | 'action_item' | 'feedback_request' | 'manager_change';
  title: string;
  subtitle: string;
  href: Href;
  /** Shows this member's avatar instead of the icon of `kind`. */
  memberId?: string;
  isOverdue?: boolean;
}

export interface HomeTaskList {
  /** Unless it is `ready`, `tasks` may be incomplete. */
  status: LiveQueryStatus;
  tasks: HomeTask[];
  refresh(): Promise<void>;
}
