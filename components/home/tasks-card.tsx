import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ListSkeleton } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { selectLeadingTasks } from '@/domain/home/task-urgency';
import { useHomeTasks } from '@/hooks/home/use-home-tasks';
import { useIsOnline } from '@/hooks/session/use-session-state';

import { CardHeader } from './card-header';
import { SetupChecklist } from './setup-checklist';
import { TaskRow } from './task-row';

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
  const isLoading = status === 'loading' && isOnline;
  const hasWork = tasks.some(({ kind }) => kind !== 'setup');

  if (!hasWork && isLoading) return <ListSkeleton count={1} />;
  if (!hasWork && status === 'ready') {
    if (tasks.length > 0) return <SetupChecklist canHide />;
    return (
      <ListGroup>
        <ListRow
          icon="task-alt"
          iconTone="success"
          title="You’re all caught up"
          subtitle="Reviews, 1:1s and requests appear here."
        />
      </ListGroup>
    );
  }

  const leadingTasks = selectLeadingTasks(tasks);
  const toggle = {
    label: isExpanded ? 'Show fewer' : `Show all ${tasks.length}`,
    accessibilityLabel: isExpanded ? 'Show fewer tasks' : `Show all ${tasks.length} tasks`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Card style={styles.card}>
      <CardHeader title="Your tasks" action={tasks.length > leadingTasks.length ? toggle : undefined} />
      {(isExpanded ? tasks : leadingTasks).map((task) => (
        <TaskRow key={task.id} task={task} isCompact={!isExpanded} />
      ))}
      {status !== 'ready' && !isLoading && <UnavailableTasksRow isOnline={isOnline} onRetry={refresh} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingBottom: spacing.sm },
});
