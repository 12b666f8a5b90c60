import type { Href } from 'expo-router';

/** One row of the tasks card on Home. */
export interface HomeTask {
  id: string;
  kind: 'unsent' | 'review' | 'meeting' | 'action_item' | 'feedback_request';
  title: string;
  subtitle: string;
  href: Href;
  /** Shows this member's avatar instead of the icon of `kind`. */
  memberId?: string;
  isOverdue?: boolean;
}
