import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { formatCount } from '@/domain/text/format-count';
import { formatNameList } from '@/domain/text/format-name-list';
import { useAreMembersLoaded, useMembers } from '@/hooks/directory/use-directory';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import {
  createOldestDeletionRequestsQuery,
  OLDEST_REQUEST_COUNT,
} from '@/lib/privacy/deletion-request-queries';

/** Returns one task for all of the organisation's pending requests, to an admin only. */
export function useDeletionRequestTasks(): HomeTaskList {
  const session = useSession();
  const isAdmin = useCurrentMember().role === 'admin';
  const { status, items, refresh } = useLiveQuery(
    isAdmin ? createOldestDeletionRequestsQuery(session) : null,
  );
  const memberIds = items.map(({ memberId }) => memberId);
  const names = useMembers(memberIds).map(({ name }) => name);
  if (!useAreMembersLoaded(memberIds)) return { status: 'loading', tasks: [], refresh };
  if (items.length === 0) return { status, tasks: [], refresh };

  const isComplete = items.length < OLDEST_REQUEST_COUNT;
  const task: HomeTask = {
    id: 'deletion-requests',
    kind: 'deletion_request',
    title: isComplete ? formatCount(items.length, 'deletion request') : `${items.length}+ deletion requests`,
    subtitle: `From ${formatNameList(isComplete ? names : [...names.slice(0, 2), 'others'])}`,
    href: '/deletion-requests',
  };
  return { status, tasks: [task], refresh };
}
