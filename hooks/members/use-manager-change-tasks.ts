import { getFirstName } from '@/domain/directory/directory-member';
import { formatCount } from '@/domain/text/format-count';
import { formatNameList } from '@/domain/text/format-name-list';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';

import { useManagerChanges } from './use-manager-changes';

const TASK_FIELDS = { kind: 'manager_change', href: '/manager-changes' } as const;

/** The tasks come from the member directory, which is complete before Home opens. */
export function useManagerChangeTasks(): HomeTaskList {
  const { own, incoming } = useManagerChanges();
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
  if (incoming.length > 0) {
    tasks.push({
      ...TASK_FIELDS,
      id: 'incoming-manager-changes',
      title: `${formatCount(incoming.length, 'manager change')} to confirm`,
      subtitle: `For ${formatNameList(incoming.map(({ member }) => member.name))}`,
    });
  }
  return { status: 'ready', tasks, refresh: () => Promise.resolve() };
}
