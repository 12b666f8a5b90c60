import { useToast } from '@/context/toast-context';
import { describeDelivery, isDeliveryComplete, type InvitationDelivery } from '@/domain/members/invitations';

export function useDeliveryToast(): (delivery: InvitationDelivery) => void {
  const { showToast } = useToast();
  return (delivery) =>
    showToast({
      message: describeDelivery(delivery),
      tone: isDeliveryComplete(delivery) ? 'success' : 'warning',
    });
}
