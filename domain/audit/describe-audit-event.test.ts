import { auditEventSchema } from './audit-event';
import { AUDIT_ACTIONS_BY_CATEGORY, describeAuditEvent } from './describe-audit-event';

const NAMES = { targetName: 'Ravi', managerName: 'Maya' };

it.each([
  ['role_changed', 'admin', 'Made Ravi an admin'],
  ['manager_changed', 'maya-id', 'Made Maya the manager of Ravi'],
  ['manager_changed', null, 'Removed Ravi’s manager'],
  ['status_changed', 'deactivated', 'Deactivated Ravi'],
  ['status_changed', 'active', 'Reactivated Ravi'],
  ['manager_change_requested', 'ada-id', 'Asked to manage Ravi'],
  ['manager_change_declined', 'ada-id', 'Withdrew their request to manage Ravi'],
  ['manager_change_declined', 'maya-id', 'Declined Maya’s request to manage Ravi'],
  ['cycle_launched', 'scheduled', 'Launched Ravi automatically, as scheduled'],
  ['member_deleted', 'invited', 'Revoked an invitation (ref. RAVIID)'],
  ['member_deleted', 'active', 'Deleted a member’s data (ref. RAVIID)'],
] as const)('describes %s with the value %s', (action, value, expectedText) => {
  expect(describeAuditEvent({ action, value, actorId: 'ada-id', targetId: 'ravi-id' }, NAMES)).toBe(
    expectedText,
  );
});

it.each([
  ['survey_launched', 'Launched Pulse'],
  ['survey_closed', 'Closed Pulse early'],
  ['survey_repeat_stopped', 'Stopped repeating Pulse'],
  ['survey_published', 'Published the results of Pulse'],
  ['survey_exported', 'Exported the results of Pulse'],
] as const)('describes %s with the survey’s name', (action, expectedText) => {
  const event = { action, value: null, actorId: 'ada-id', targetId: 'survey-id' };

  expect(describeAuditEvent(event, { ...NAMES, targetName: 'Pulse' })).toBe(expectedText);
});

it('describes a first sign-in as joining', () => {
  const event = {
    action: 'status_changed',
    value: 'active',
    actorId: 'ravi-id',
    targetId: 'ravi-id',
  } as const;

  expect(describeAuditEvent(event, NAMES)).toBe('Joined the organisation');
});

it('puts every action in a category', () => {
  const categorisedActions = new Set(Object.values(AUDIT_ACTIONS_BY_CATEGORY).flat());

  expect(categorisedActions).toEqual(new Set(auditEventSchema.shape.action.options));
});
