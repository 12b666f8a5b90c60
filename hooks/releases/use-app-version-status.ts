import { useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { useServices } from '@/context/services-context';
import { checkAppVersionContract, type AppVersionStatus } from '@/domain/releases/app-version';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { callFunction } from '@/lib/callables/call-function';

/** Undefined until the server has answered: a launch does not wait for it. */
export function useAppVersionStatus(): AppVersionStatus | undefined {
  const services = useServices();
  const { data } = useQuery({
    queryKey: [checkAppVersionContract.name],
    queryFn: () => callFunction(services, checkAppVersionContract, { appVersion: services.appVersion }),
    enabled: useIsOnline(),
    staleTime: millisecondsInHour,
  });
  return data;
}
