import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Screen } from '@/components/ui/screen';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { openNotification } from '@/hooks/notifications/open-notification';
import { createNotificationQuery } from '@/lib/notifications/notification-queries';

/** A push holds only the notification's id. This screen reads the notification and redirects to its target. */
export function OpenNotificationScreen(): ReactElement {
  const session = useSession();
  const { notificationId } = useLocalSearchParams<{ notificationId: string }>();
  const { document, status, refresh } = useLiveDocument(createNotificationQuery(session, notificationId));

  useFocusEffect(
    useCallback(() => {
      if (document) openNotification(session, document, 'replace');
    }, [session, document]),
  );

  return (
    <Screen title="Notification">
      {!document && (
        <LiveStatusView status={status} onRetry={refresh} skeleton={<CardSkeleton count={1} />} />
      )}
    </Screen>
  );
}
