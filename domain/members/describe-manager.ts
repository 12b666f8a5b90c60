import { isAvailableMember, type Member } from './member';

export function describeManager(manager: Pick<Member, 'name' | 'status'>): string {
  return isAvailableMember(manager) ? manager.name : `${manager.name} (deactivated)`;
}
