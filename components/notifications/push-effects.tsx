import { useDeviceRegistration } from '@/hooks/notifications/use-device-registration';
import { usePushTaps } from '@/hooks/notifications/use-push-taps';

/** Renders nothing, so that its state changes do not render the screens again. */
export function PushEffects(): null {
  useDeviceRegistration();
  usePushTaps();
  return null;
}
