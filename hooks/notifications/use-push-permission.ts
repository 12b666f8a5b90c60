import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useAction } from '@/hooks/actions/use-action';
import type { PushPermission } from '@/lib/notifications/push-service';

const QUERY_KEY = ['push-permission'];

interface PushPermissionResult {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  /** Changes each time the permission is read, which includes each return to the foreground. */
  checkedAt: number;
  requestPermission: () => Promise<boolean>;
}

export function usePushPermission(): PushPermissionResult {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushService.getPermission(),
  });
  const request = useAction(async () => {
    queryClient.setQueryData(QUERY_KEY, await pushService.requestPermission());
  });

  return {
    permission: data,
    checkedAt: dataUpdatedAt,
    requestPermission: () => request.run(),
  };
}
