import * as z from 'zod/mini';

import { idSchema } from '@/domain/validation/field-schemas';

import type { Notification, NotificationKind } from './notification';

export const ANDROID_CHANNEL_ID = 'default';

export const pushDataSchema = z.object({ notificationId: idSchema, recipientId: idSchema });

interface PushText {
  title: string;
  body: string;
}

export interface PushContent extends PushText {
  data: z.infer<typeof pushDataSchema>;
}

// A push passes through Expo, Apple or Google and shows on a lock screen, so its text is fixed per kind.
const PUSH_TEXT_BY_KIND: Record<NotificationKind, PushText> = {
  feedback_received: { title: 'New feedback', body: 'A colleague has shared feedback with you.' },
  feedback_replied: { title: 'New reply', body: 'There’s a reply to feedback you gave.' },
  feedback_requested: { title: 'Feedback request', body: 'A colleague would value your feedback.' },
  recognition_received: { title: 'You’ve been recognised 🎉', body: 'See what your colleague said.' },
  meeting_scheduled: { title: '1:1 scheduled', body: 'Add what you’d like to talk about.' },
  meeting_moved: { title: '1:1 moved', body: 'One of your 1:1s has a new date or time.' },
  meeting_cancelled: { title: '1:1 cancelled', body: 'See which of your 1:1s it was.' },
  meeting_repeat_set: { title: 'Repeating 1:1', body: 'See the dates of your next 1:1s.' },
  meeting_repeat_ended: { title: 'Repeat ended', body: 'One of your 1:1s no longer repeats.' },
  meeting_reminder: { title: '1:1 coming up', body: 'Have a look at the agenda.' },
  review_assigned: { title: 'New review', body: 'You have a review to write.' },
  review_reminder: { title: 'Review reminder', body: 'You still have a review to submit.' },
  nominations_waiting: { title: 'Peers to approve', body: 'Someone in your team has nominated their peers.' },
  nomination_reminder: { title: 'Nomination reminder', body: 'Peer nominations are waiting for you.' },
  nominations_need_admin: {
    title: 'Peers to approve',
    body: 'Some nominations have no manager to approve them.',
  },
  peer_declined: { title: 'Peer review declined', body: 'You can ask someone else.' },
  pool_too_small: { title: 'More peers needed', body: 'Someone in your team has too few peer reviewers.' },
  launch_failed: { title: 'A cycle didn’t launch', body: 'A scheduled review cycle needs your attention.' },
  results_released: { title: 'Your results are ready', body: 'You can now read your reviews.' },
  results_to_share: { title: 'Results to share', body: 'Your team’s results are ready for you to share.' },
  results_need_admin: { title: 'Results to share', body: 'Some results have no manager to share them.' },
  results_acknowledged: {
    title: 'Results acknowledged',
    body: 'Someone in your team has read their results.',
  },
  rating_moved: { title: 'Calibration update', body: 'There’s a change in your team’s results.' },
  goal_reminder: { title: 'How are your goals going?', body: 'A check-in takes two taps.' },
  survey_opened: { title: 'New survey', body: 'It’s anonymous, and takes about a minute.' },
  survey_reminder: { title: 'A survey closes soon', body: 'There’s still time to have your say.' },
  survey_closed: { title: 'A survey has closed', body: 'See how it went.' },
  survey_team_results: { title: 'Survey results', body: 'Your team’s results are ready.' },
  survey_published: { title: 'Survey results', body: 'See the scores, and what happens next.' },
  survey_repeat_failed: { title: 'A survey didn’t repeat', body: 'Its next round needs your attention.' },
  manager_changed: { title: 'Your manager has changed', body: 'See who you report to now.' },
  report_moved: { title: 'Your team has changed', body: 'Someone no longer reports to you.' },
  manager_change_requested: { title: 'Confirm your manager', body: 'An admin has asked to be your manager.' },
  manager_approval_requested: { title: 'Manager change', body: 'An admin has asked to manage a colleague.' },
  manager_change_confirmed: { title: 'Request confirmed', body: 'Someone new reports to you.' },
  manager_change_declined: { title: 'Request declined', body: 'A change of manager was not confirmed.' },
  deletion_requested: { title: 'Deletion request', body: 'A member has asked for their data to be deleted.' },
};

export function createPushContent({
  id,
  kind,
  recipientId,
}: Pick<Notification, 'id' | 'kind' | 'recipientId'>): PushContent {
  return { ...PUSH_TEXT_BY_KIND[kind], data: { notificationId: id, recipientId } };
}
