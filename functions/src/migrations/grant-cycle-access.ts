import { getMemberCyclesReference, readCycleAccess } from '../cycles/cycle-access';
import type { Migration } from './migration';

export const grantCycleAccessMigration: Migration = {
  version: 3,
  description: 'List the cycles that each member may read',
  collection: 'members',
  async migrateDocument(member, transaction) {
    if (member.get('status') === 'deleted') return false;

    const orgId: string = member.get('orgId');
    const reference = getMemberCyclesReference(member.id);
    const storedIds: string[] = (await transaction.get(reference)).get('cycleIds') ?? [];
    const access = await readCycleAccess(transaction, orgId, member.id);
    if (access.cycleIds.every((id) => storedIds.includes(id))) return false;

    transaction.set(reference, { orgId, ...access });
    return true;
  },
};
