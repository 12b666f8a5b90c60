import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { formatBadgeCount } from '@/components/ui/count-badge';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { createGroupRenderer } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useInbox, useUnreadCount } from '@/hooks/notifications/use-inbox';
import { MAX_UNREAD_COUNT } from '@/lib/notifications/notification-queries';

import { InboxPushPrompt } from './inbox-push-prompt';
import { NotificationRow } from './notification-row';

function describeUnreadCount(unreadCount: number): string {
  if (unreadCount === 0) return 'You’re all caught up';
  return `${formatBadgeCount(unreadCount, MAX_UNREAD_COUNT)} unread`;
}

export function InboxScreen(): ReactElement {
  const { result, isUnread, markAllRead } = useInbox();
  const unreadCount = useUnreadCount();

  return (
    <Screen
      title="Notifications"
      scrollable={false}
      actions={
        <IconButton
          icon="tune"
          label="Notification settings"
          filled
          onPress={() => router.navigate('/notification-settings')}
        />
      }
    >
      <LiveList
        result={result}
        layout="rows"
        header={
          result.items.length === 0 ? undefined : (
            <>
              <InboxPushPrompt />
              <SectionHeader
                compact
                title={describeUnreadCount(unreadCount)}
                action={unreadCount > 0 ? { label: 'Mark all read', onPress: markAllRead } : undefined}
                style={styles.summary}
              />
            </>
          )
        }
        renderItem={createGroupRenderer(result.items, (item) => (
          <NotificationRow notification={item} isUnread={isUnread(item)} />
        ))}
        empty={
          <EmptyState
            icon="notifications-none"
            title="Nothing here yet"
            message="Feedback, recognition, 1:1s and review reminders will appear here."
            action={{ label: 'Choose your alerts', onPress: () => router.navigate('/notification-settings') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TOUCH_SIZE, paddingTop: 0, marginBottom: spacing.xs },
});
