import type { NotificationKind } from './notification';

interface NotificationSubjects {
  actorName: string | undefined;
  cycleName: string | undefined;
  meetingDateText?: string;
}

/** Returns the inbox's sentence. Names are resolved when it is shown, so a deletion changes it at once. */
export function describeNotification(
  kind: NotificationKind,
  { actorName, cycleName, meetingDateText }: NotificationSubjects,
): string {
  const actor = actorName ?? 'A colleague';
  const cycleSuffix = cycleName ? ` for ${cycleName}` : '';
  const getDateSuffix = (preposition: string): string =>
    meetingDateText ? ` ${preposition} ${meetingDateText}` : '';

  switch (kind) {
    case 'feedback_received':
      return `${actor} gave you feedback`;
    case 'feedback_replied':
      return `${actor} replied to your feedback`;
    case 'feedback_requested':
      return `${actor} asked for your feedback`;
    case 'recognition_received':
      return `${actor} recognised you`;
    case 'meeting_scheduled':
      return `${actor} scheduled a 1:1 with you${getDateSuffix('for')}`;
    case 'meeting_moved':
      return `${actor} moved your 1:1${getDateSuffix('to')}`;
    case 'meeting_cancelled':
      return `${actor} cancelled your 1:1${getDateSuffix('on')}`;
    case 'meeting_repeat_set':
      return `${actor} set your 1:1s to repeat${getDateSuffix('from')}`;
    case 'meeting_repeat_ended':
      return `${actor} ended your repeating 1:1`;
    case 'meeting_reminder':
      return `Reminder: your 1:1 with ${actor}${getDateSuffix('on')}`;
    case 'review_assigned':
      return `You have a review to write${cycleSuffix}`;
    case 'review_reminder':
      return `Remember to submit your reviews${cycleSuffix}`;
    case 'nominations_waiting':
      return `${actor} nominated their peers${cycleSuffix}`;
    case 'nomination_reminder':
      return `Peer nominations${cycleSuffix} are waiting for you`;
    case 'nominations_need_admin':
      return `Some peer nominations${cycleSuffix} need an admin to approve them`;
    case 'peer_declined':
      return `${actor} declined a peer review${cycleSuffix}`;
    case 'pool_too_small':
      return `${actor} needs more peers${cycleSuffix}, because one declined`;
    case 'launch_failed':
      return `${cycleName ?? 'A review cycle'} couldn’t launch as scheduled`;
    case 'results_released':
      return `Your results${cycleSuffix} are ready`;
    case 'results_to_share':
      return `Your team’s results${cycleSuffix} are ready to share`;
    case 'results_need_admin':
      return `Some results${cycleSuffix} need an admin to share them`;
    case 'results_acknowledged':
      return `${actor} acknowledged their results${cycleSuffix}`;
    case 'rating_moved':
      return `${actor}’s overall rating${cycleSuffix} was changed in calibration`;
    case 'goal_reminder':
      return 'It’s time to check in on your goals';
    case 'survey_opened':
      return 'There’s an anonymous survey for you to answer';
    case 'survey_reminder':
      return 'An anonymous survey closes soon';
    case 'survey_closed':
      return 'A survey has closed';
    case 'survey_team_results':
      return 'Your team’s survey results are ready';
    case 'survey_published':
      return 'Survey results are out, with what happens next';
    case 'survey_repeat_failed':
      return 'A survey’s next round couldn’t open: too few people, or too many open surveys';
    case 'manager_changed':
      return actorName ? `${actorName} is now your manager` : 'You no longer have a manager assigned';
    case 'report_moved':
      return `${actor} no longer reports to you`;
    case 'manager_change_requested':
      return `${actor} asked to be your manager`;
    case 'manager_approval_requested':
      return `${actor} asked you to confirm a change of manager`;
    case 'manager_change_confirmed':
      return `${actor} now reports to you`;
    case 'manager_change_declined':
      return `Your request to manage ${actorName ?? 'a colleague'} was declined`;
    case 'deletion_requested':
      return `${actor} asked for their data to be deleted`;
  }
}
