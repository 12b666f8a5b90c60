import * as z from 'zod/mini';

import { defineCollection } from '@/domain/collections/collection-definition';
import { timestampSchema } from '@/domain/validation/field-schemas';

import { notificationSchema } from './notification';
import { notificationPreferencesSchema } from './notification-preferences';
import { pushBatchSchema } from './push-batch';
import { cycleReminderSchema } from './review-reminders';

export const NOTIFICATION_COLLECTIONS = [
  defineCollection({
    name: 'notifications',
    schema: notificationSchema,
    memberIdFields: { recipientId: 'single', actorId: 'single' },
    onMemberDeletion: { deleteBy: ['recipientId'] },
    memberExport: { sections: { notifications: ['recipientId'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'notificationPreferences',
    schema: z.extend(notificationPreferencesSchema, { orgId: z.string(), updatedAt: timestampSchema }),
    memberIdFields: { id: 'single' },
    onMemberDeletion: { deleteBy: ['id'] },
    memberExport: { sections: { notificationPreferences: ['id'] } },
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'devices',
    schema: z.object({
      orgId: z.string(),
      memberId: z.string(),
      deviceId: z.string(),
      platform: z.enum(['ios', 'android']),
      pushToken: z.nullable(z.string()),
      lastSeen: timestampSchema,
    }),
    memberIdFields: { memberId: 'single' },
    onMemberDeletion: { deleteBy: ['memberId'] },
    memberExport: { sections: { devices: ['memberId'] } },
    onOrganisationDeletion: 'delete',
  }),
  // Delivery skips a notification or device that no longer exists, and deletes the batch.
  defineCollection({
    name: 'pushBatches',
    schema: pushBatchSchema,
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'keep',
  }),
  defineCollection({
    name: 'pushTickets',
    schema: z.object({
      orgId: z.string(),
      memberId: z.string(),
      pushToken: z.string(),
      createdAt: timestampSchema,
    }),
    memberIdFields: { memberId: 'single' },
    onMemberDeletion: { deleteBy: ['memberId'] },
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
  defineCollection({
    name: 'cycleReminders',
    schema: cycleReminderSchema,
    memberIdFields: {},
    onMemberDeletion: 'keep',
    memberExport: 'omit',
    onOrganisationDeletion: 'delete',
  }),
];
