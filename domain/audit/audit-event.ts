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
    'member_data_exported',
    'member_deleted',
    'recognition_removed',
  ]),
  /** A member id or a cycle id. For `recognition_removed`, the id of the recognition's author. */
  targetId: z.string(),
  /** The new role or status, the new or proposed manager's id, or the kind of export. Never a name, an address or user text. */
  value: z.nullable(z.string()),
  createdAt: timestampSchema,
});

export type AuditEvent = z.infer<typeof auditEventSchema>;
