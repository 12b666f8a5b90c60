import { defineCollection } from '@/domain/collections/collection-definition';

import { auditEventSchema } from './audit-event';

export const AUDIT_COLLECTIONS = [
  defineCollection({
    name: 'auditEvents',
    schema: auditEventSchema,
    memberIdFields: { actorId: 'single', targetId: 'single' },
    onMemberDeletion: 'keep',
    memberExport: 'custom',
    onOrganisationDeletion: 'delete',
  }),
];
