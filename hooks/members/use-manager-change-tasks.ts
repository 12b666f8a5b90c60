import { useCurrentMember } from '@/context/identity-context';
import { getFirstName } from '@/domain/directory/directory-member';
import { formatCount } from '@/domain/text/format-count';
import { formatNameList } from '@/domain/text/format-name-list';
import { useAreMembersLoaded, useIsDirectoryComplete } from '@/hooks/directory/use-directory';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';

import { useManagerChanges } from './use-manager-changes';

const TASK_FIELDS = { kind: 'manager_change', href: '/manager-changes' } as const;

/** The tasks come from the member directory. */
export function useManagerChangeTasks(): HomeTaskList {
  const { own, incoming } = useManagerChanges();
  const { id, role, pendingManagerId } = useCurrentMember();
  const isOwnChangeLoaded = useAreMembersLoaded(pendingManagerId ? [id, pendingManagerId] : []);
  const areIncomingChangesLoaded = useIsDirectoryComplete() || role !== 'admin';
  const tasks: HomeTask[] = [];

  if (own) {
    tasks.push({
      ...TASK_FIELDS,
      id: 'own-manager-change',
      title: `${getFirstName(own.manager)} asked to be your manager`,
      subtitle: 'Confirm or decline',
      memberId: own.manager.id,
    });
  }
  if (areIncomingChangesLoaded && incoming.length > 0) {
    tasks.push({
      ...TASK_FIELDS,
      id: 'incoming-manager-changes',
      title: `${formatCount(incoming.length, 'manager change')} to confirm`,
      subtitle: `For ${formatNameList(incoming.map(({ member }) => member.name))}`,
    });
  }
  const status = isOwnChangeLoaded && areIncomingChangesLoaded ? 'ready' : 'loading';
  return { status, tasks, refresh: () => Promise.resolve() };
}
