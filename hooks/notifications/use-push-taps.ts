import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/context/session-context';
import { pushDataSchema } from '@/domain/notifications/push-content';

export function usePushTaps(): void {
  const { pushService, memberId } = useSession();

  useEffect(
    () =>
      pushService.subscribeToTaps((data) => {
        const pushData = pushDataSchema.safeParse(data).data;
        // The push may predate a sign-out and belong to another member.
        if (pushData?.recipientId !== memberId) return;
        router.navigate({
          pathname: '/notifications/[notificationId]',
          params: { notificationId: pushData.notificationId },
        });
      }),
    [pushService, memberId],
  );
}
