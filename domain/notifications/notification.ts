import * as z from 'zod/mini';

import { timestampSchema } from '@/domain/validation/field-schemas';

export const notificationKindSchema = z.enum([
  'feedback_received',
  'feedback_replied',
  'feedback_requested',
  'recognition_received',
  'meeting_scheduled',
  'meeting_moved',
  'meeting_cancelled',
  'meeting_repeat_set',
  'meeting_repeat_ended',
  'meeting_reminder',
  'review_assigned',
  'review_reminder',
  'nominations_waiting',
  'nomination_reminder',
  'nominations_need_admin',
  'peer_declined',
  'pool_too_small',
  'launch_failed',
  'results_released',
  'results_to_share',
  'results_need_admin',
  'results_acknowledged',
  'rating_moved',
  'goal_reminder',
  'survey_opened',
  'survey_reminder',
  'survey_closed',
  'survey_team_results',
  'survey_published',
  'survey_repeat_failed',
  'manager_changed',
  'report_moved',
  'manager_change_requested',
  'manager_approval_requested',
  'manager_change_confirmed',
  'manager_change_declined',
  'deletion_requested',
]);

export const notificationSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  recipientId: z.string(),
  kind: notificationKindSchema,
  actorId: z.nullable(z.string()),
  /** The id of the feedback, request, recognition, note, cycle, survey or member that `kind` refers to. */
  targetId: z.nullable(z.string()),
  /** When the 1:1 that `kind` refers to was due, as of this notification. */
  meeting: z.optional(
    z.object({
      meetingDate: z.string(),
      time: z._default(z.nullable(z.object({ startsAt: timestampSchema })), null),
    }),
  ),
  createdAt: timestampSchema,
  readAt: z.nullable(timestampSchema),
});

export type NotificationKind = z.infer<typeof notificationKindSchema>;
export type Notification = z.infer<typeof notificationSchema>;
