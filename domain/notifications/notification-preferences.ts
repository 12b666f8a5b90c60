import * as z from 'zod/mini';

import type { NotificationKind } from './notification';

export const NOTIFICATION_CATEGORIES = [
  'feedback',
  'recognition',
  'one_on_ones',
  'reviews',
  'goals',
  'surveys',
  'organisation',
] as const;

export const mutedCategoriesSchema = z.array(z.enum(NOTIFICATION_CATEGORIES));

/** The document id is the member id. A member without a document has muted nothing. */
export const notificationPreferencesSchema = z.object({
  id: z.string(),
  mutedCategories: z._default(mutedCategoriesSchema, []),
  /** Whether the member gets the morning e-mail. */
  isDigestEnabled: z._default(z.boolean(), true),
});

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const CATEGORY_BY_KIND: Record<NotificationKind, NotificationCategory> = {
  feedback_received: 'feedback',
  feedback_replied: 'feedback',
  feedback_requested: 'feedback',
  recognition_received: 'recognition',
  meeting_scheduled: 'one_on_ones',
  meeting_moved: 'one_on_ones',
  meeting_cancelled: 'one_on_ones',
  meeting_repeat_set: 'one_on_ones',
  meeting_repeat_ended: 'one_on_ones',
  meeting_reminder: 'one_on_ones',
  review_assigned: 'reviews',
  review_reminder: 'reviews',
  nominations_waiting: 'reviews',
  nomination_reminder: 'reviews',
  nominations_need_admin: 'reviews',
  peer_declined: 'reviews',
  pool_too_small: 'reviews',
  launch_failed: 'reviews',
  results_released: 'reviews',
  results_to_share: 'reviews',
  results_need_admin: 'reviews',
  results_acknowledged: 'reviews',
  rating_moved: 'reviews',
  goal_reminder: 'goals',
  survey_opened: 'surveys',
  survey_reminder: 'surveys',
  survey_closed: 'surveys',
  survey_team_results: 'surveys',
  survey_published: 'surveys',
  survey_repeat_failed: 'surveys',
  manager_changed: 'organisation',
  report_moved: 'organisation',
  manager_change_requested: 'organisation',
  manager_approval_requested: 'organisation',
  manager_change_confirmed: 'organisation',
  manager_change_declined: 'organisation',
  deletion_requested: 'organisation',
};
