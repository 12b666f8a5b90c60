import { getFirstName } from '@/domain/directory/directory-member';
import { getExcerpt } from '@/domain/text/get-excerpt';
import { getAnswerHref, useIncomingRequests } from '@/hooks/feedback-requests/use-incoming-requests';
import type { HomeTask, HomeTaskList } from '@/hooks/home/home-task';

const ALL_REQUESTS_TASK: HomeTask = {
  id: 'all-feedback-requests',
  kind: 'overflow',
  title: 'See all requests for feedback',
  subtitle: 'There may be more than are listed here.',
  href: '/feedback?tab=requests',
};

export function useFeedbackTasks(): HomeTaskList {
  const { items: requests, status, isPartial, refresh } = useIncomingRequests('preview');

  const tasks = requests.map((request): HomeTask => ({
    id: request.id,
    kind: 'feedback_request',
    title: `${getFirstName(request.requester)} asked for feedback`,
    subtitle: getExcerpt(request.topic),
    memberId: request.requesterId,
    href: getAnswerHref(request),
  }));
  return { status, tasks: isPartial ? [...tasks, ALL_REQUESTS_TASK] : tasks, refresh };
}
