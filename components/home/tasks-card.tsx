import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ListSkeleton } from '@/components/ui/skeleton';
import type { Tone } from '@/constants/theme';
import { isTaskOverdue, selectLeadingTasks } from '@/domain/home/task-urgency';
import { useToday } from '@/hooks/dates/use-now';
import { useOptionalMember } from '@/hooks/directory/use-directory';
import type { HomeTask } from '@/hooks/home/home-task';
import { useHomeTasks } from '@/hooks/home/use-home-tasks';
import { useIsOnline } from '@/hooks/session/use-session-state';

const COLLAPSED_TASK_COUNT = 3;

const TASK_ICONS: Record<HomeTask['kind'], { icon: IconName; tone: Tone }> = {
  unsent: { icon: 'error-outline', tone: 'error' },
  review: { icon: 'assignment', tone: 'brand' },
  meeting: { icon: 'event', tone: 'info' },
  action_item: { icon: 'check-circle-outline', tone: 'success' },
  goal: { icon: 'flag', tone: 'success' },
  survey: { icon: 'poll', tone: 'info' },
  deletion_request: { icon: 'person-remove', tone: 'warning' },
  manager_change: { icon: 'account-tree', tone: 'warning' },
  feedback_request: { icon: 'contact-support', tone: 'info' },
};

function TaskRow({ task }: { task: HomeTask }): ReactElement {
  const member = useOptionalMember(task.memberId);
  const today = useToday();
  const { icon, tone } = TASK_ICONS[task.kind];

  return (
    <ListRow
      title={task.title}
      subtitle={task.subtitle}
      icon={member ? undefined : icon}
      iconTone={tone}
      leading={member && <MemberAvatar member={member} size={40} />}
      onPress={() => router.navigate(task.href)}
    >
      {isTaskOverdue(task, today) && <Badge label="Overdue" tone="error" icon="schedule" />}
    </ListRow>
  );
}

function UnavailableTasksRow({
  isOnline,
  onRetry,
}: {
  isOnline: boolean;
  onRetry: () => unknown;
}): ReactElement {
  return isOnline ? (
    <ListRow
      icon="refresh"
      iconTone="error"
      title="We couldn’t check all your tasks"
      subtitle="Tap to try again."
      chevron={false}
      onPress={onRetry}
    />
  ) : (
    <ListRow
      icon="cloud-off"
      iconTone="warning"
      title="We can’t check all your tasks yet"
      subtitle="They’ll load as soon as you’re back online."
    />
  );
}

export function TasksCard(): ReactElement {
  const { status, tasks, refresh } = useHomeTasks();
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTasks = isExpanded ? tasks : selectLeadingTasks(tasks);
  const isLoading = status === 'loading' && isOnline;
  if (isLoading && tasks.length === 0) return <ListSkeleton count={1} />;

  return (
    <ListGroup>
      {status === 'ready' && tasks.length === 0 && (
        <ListRow
          icon="task-alt"
          iconTone="success"
          title="You’re all caught up"
          subtitle="Reviews, 1:1s and requests appear here."
        />
      )}
      {visibleTasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {status !== 'ready' && !isLoading && <UnavailableTasksRow isOnline={isOnline} onRetry={refresh} />}
      {tasks.length > COLLAPSED_TASK_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${tasks.length} tasks`}
          variant="ghost"
          compact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListGroup>
  );
}
