import { getMemberCyclesReference, refreshCycleAccess } from '../cycles/cycle-access';
import type { UpdateEvent } from '../platform/triggers';

/** Moves the sight of a member's cycles to their new manager. */
export async function followManagerChange({ data }: UpdateEvent): Promise<void> {
  if (!data) return;
  const { before, after } = data;
  const isReactivated = before.get('status') === 'deactivated' && after.get('status') === 'active';
  // A manager who was deactivated at a launch got no assignment, and so no access.
  if (isReactivated) await refreshCycleAccess(after.get('orgId'), [after.id]);

  if (before.get('managerId') === after.get('managerId')) return;
  const isInNoCycle =
    after.get('status') !== 'deleted' && !(await getMemberCyclesReference(after.id).get()).exists;
  if (isInNoCycle) return;
  const managerIds = [before, after].flatMap((member): string[] => member.get('managerId') ?? []);
  await refreshCycleAccess(after.get('orgId'), managerIds);
}
