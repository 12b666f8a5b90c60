import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useUnreadCount } from '@/hooks/notifications/use-inbox';
import { MAX_UNREAD_COUNT } from '@/lib/notifications/notification-queries';

export function NotificationBell(): ReactElement {
  return (
    <IconButton
      icon="notifications-none"
      label="Notifications"
      filled
      count={useUnreadCount()}
      maxCount={MAX_UNREAD_COUNT}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
