import type { AuditEvent } from './audit-event';
import { getDeletionReference } from './deletion-reference';

type AuditAction = AuditEvent['action'];

export type AuditCategory = 'people' | 'reviews' | 'data';

export const AUDIT_ACTIONS_BY_CATEGORY: Record<AuditCategory, readonly AuditAction[]> = {
  people: [
    'role_changed',
    'manager_changed',
    'manager_change_requested',
    'manager_change_declined',
    'status_changed',
    'recognition_removed',
    'company_goal_created',
    'company_goal_edited',
    'survey_launched',
    'survey_closed',
    'survey_repeat_stopped',
    'survey_published',
  ],
  reviews: ['cycle_launched', 'cycle_closed', 'calibration_finished', 'results_shared', 'cycle_exported'],
  data: ['cycle_exported', 'survey_exported', 'member_data_exported', 'member_deleted'],
};

const ROLE_PHRASES = new Map([
  ['employee', 'an employee'],
  ['manager', 'a manager'],
  ['admin', 'an admin'],
]);

export function isCycleEvent({ action }: Pick<AuditEvent, 'action'>): boolean {
  return AUDIT_ACTIONS_BY_CATEGORY.reviews.includes(action);
}

export function isSurveyEvent({ action }: Pick<AuditEvent, 'action'>): boolean {
  return action.startsWith('survey_');
}

interface AuditNames {
  /** The name of the member, the cycle or the survey that `targetId` refers to. */
  targetName: string;
  /** The name of the member in `value`. Only the changes of manager use it. */
  managerName: string;
}

/** Returns a sentence without its actor, such as "Made Ada an admin". */
export function describeAuditEvent(
  { action, actorId, targetId, value }: Pick<AuditEvent, 'action' | 'actorId' | 'targetId' | 'value'>,
  { targetName, managerName }: AuditNames,
): string {
  switch (action) {
    case 'role_changed':
      return `Made ${targetName} ${ROLE_PHRASES.get(value ?? '') ?? value}`;
    case 'manager_changed':
      return value === null
        ? `Removed ${targetName}’s manager`
        : `Made ${managerName} the manager of ${targetName}`;
    case 'manager_change_requested':
      return `Asked to manage ${targetName}`;
    case 'manager_change_declined':
      return actorId === value
        ? `Withdrew their request to manage ${targetName}`
        : `Declined ${managerName}’s request to manage ${targetName}`;
    case 'status_changed':
      if (value === 'deactivated') return `Deactivated ${targetName}`;
      // A member activates their own account only by their first sign-in.
      return actorId === targetId ? 'Joined the organisation' : `Reactivated ${targetName}`;
    case 'cycle_launched':
      return value === 'scheduled'
        ? `Launched ${targetName} automatically, as scheduled`
        : `Launched ${targetName}`;
    case 'cycle_closed':
      return `Closed ${targetName}`;
    case 'calibration_finished':
      return `Finished calibrating ${targetName}`;
    case 'results_shared':
      return `Shared the remaining results of ${targetName}`;
    case 'cycle_exported':
      return `Exported data from ${targetName}`;
    case 'company_goal_created':
      return 'Set a company goal';
    case 'company_goal_edited':
      return 'Changed a company goal';
    case 'survey_launched':
      return `Launched ${targetName}`;
    case 'survey_closed':
      return `Closed ${targetName} early`;
    case 'survey_repeat_stopped':
      return `Stopped repeating ${targetName}`;
    case 'survey_published':
      return `Published the results of ${targetName}`;
    case 'survey_exported':
      return `Exported the results of ${targetName}`;
    case 'member_data_exported':
      return 'Downloaded their own data';
    case 'member_deleted':
      return `${value === 'invited' ? 'Revoked an invitation' : 'Deleted a member’s data'} (ref. ${getDeletionReference(targetId)})`;
    case 'recognition_removed':
      return `Removed a recognition by ${targetName}`;
  }
}
