import { getFirstName } from '@/domain/directory/directory-member';
import { getExcerpt } from '@/domain/text/get-excerpt';
import { getAnswerHref, useIncomingRequests } from '@/hooks/feedback-requests/use-incoming-requests';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';

const ALL_REQUESTS_TASK: HomeTask = {
  id: 'all-feedback-requests',
  kind: 'feedback_request',
  title: 'See all requests for feedback',
  subtitle: 'Only the newest are listed here.',
  href: '/feedback?tab=requests',
};

export function useFeedbackTasks(): HomeTaskList {
  const { items: requests, status, hasMore, refresh } = useIncomingRequests();

  const tasks = requests.map((request): HomeTask => ({
    id: request.id,
    kind: 'feedback_request',
    title: `${getFirstName(request.requester)} asked for feedback`,
    subtitle: getExcerpt(request.topic),
    memberId: request.requesterId,
    href: getAnswerHref(request),
  }));
  return { status, tasks: hasMore ? [...tasks, ALL_REQUESTS_TASK] : tasks, refresh };
}
