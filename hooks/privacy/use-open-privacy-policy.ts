import { openBrowserAsync } from 'expo-web-browser';

import { useServices } from '@/context/services-context';
import { useAction, type Action } from '@/hooks/actions/use-action';

export function useOpenPrivacyPolicy(): Action<void> {
  const { privacyPolicyUrl } = useServices();
  return useAction(() => openBrowserAsync(privacyPolicyUrl), {
    failureMessage: 'We couldn’t open your browser.',
  });
}
