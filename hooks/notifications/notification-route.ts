import type { Href } from 'expo-router';

import type { Notification } from '@/domain/notifications/notification';
import { parsePair } from '@/domain/one-on-ones/pair';
import { getGoalListHref } from '@/lib/goals/goal-routes';

export interface NotificationRoute {
  href: Href;
  /** A tab is already at the root of the stack, so it is returned to and not pushed. */
  isTab?: boolean;
}

export function getNotificationRoute({
  kind,
  actorId,
  targetId,
  recipientId,
}: Pick<Notification, 'kind' | 'actorId' | 'targetId' | 'recipientId'>): NotificationRoute {
  switch (kind) {
    case 'feedback_received':
    case 'feedback_replied':
      return { href: `/feedback/${targetId}` };
    case 'feedback_requested':
      return { href: '/feedback?tab=requests', isTab: true };
    case 'recognition_received':
      return { href: `/recognition/${targetId}` };
    case 'meeting_scheduled':
    case 'meeting_moved':
    case 'meeting_reminder':
      return { href: `/notes/${targetId}` };
    case 'meeting_cancelled':
    case 'meeting_repeat_set':
    case 'meeting_repeat_ended':
      return { href: `/one-on-ones/${parsePair(targetId ?? '').id}` };
    case 'review_assigned':
    case 'review_reminder':
    case 'nomination_reminder':
      return { href: '/reviews', isTab: true };
    case 'nominations_waiting':
      return { href: `/reviews/approve/${targetId}` };
    case 'peer_declined':
    case 'pool_too_small':
      return { href: `/reviews/team/${targetId}` };
    case 'launch_failed':
    case 'nominations_need_admin':
      return { href: `/cycles/${targetId}` };
    case 'results_need_admin':
      return { href: `/cycles/${targetId}/sharing` };
    case 'results_released':
    case 'results_to_share':
      return { href: `/reviews/results/${targetId}` };
    case 'results_acknowledged':
    case 'rating_moved':
      return { href: `/reviews/results/${targetId}/${actorId}` };
    case 'goal_reminder':
      return { href: getGoalListHref(recipientId) };
    case 'survey_opened':
    case 'survey_reminder':
      return { href: `/surveys/${targetId}/answer` };
    case 'survey_closed':
    case 'survey_team_results':
    case 'survey_published':
    case 'survey_repeat_failed':
      return { href: `/surveys/${targetId}` };
    case 'manager_changed':
    case 'report_moved':
    case 'manager_change_confirmed':
    case 'manager_change_declined':
      return { href: `/people/${targetId ?? recipientId}` };
    case 'manager_change_requested':
    case 'manager_approval_requested':
      return { href: '/manager-changes' };
    case 'deletion_requested':
      return { href: '/deletion-requests' };
  }
}
