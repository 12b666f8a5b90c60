import * as z from 'zod/mini';

import { timestampSchema } from '@/domain/validation/field-schemas';

export const auditEventSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  actorId: z.string(),
  action: z.enum([
    'role_changed',
    'manager_changed',
    'manager_change_requested',
    'manager_change_declined',
    'status_changed',
    'cycle_launched',
    'cycle_closed',
    'calibration_finished',
    'results_shared',
    'cycle_exported',
    'company_goal_created',
    'company_goal_edited',
    'survey_launched',
    'survey_closed',
    'survey_repeat_stopped',
    'survey_published',
    'survey_exported',
    'member_data_exported',
    'member_deleted',
    'recognition_removed',
  ]),
  /** The id of a member, a cycle, a survey or a company goal. For `recognition_removed`, the id of the recognition's author. */
  targetId: z.string(),
  /** The new role or status, the new or proposed manager's id, the kind of export, or `scheduled` for a launch. Never a name, an address or user text. */
  value: z.nullable(z.string()),
  createdAt: timestampSchema,
});

export type AuditEvent = z.infer<typeof auditEventSchema>;
