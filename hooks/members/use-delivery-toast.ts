import { useToast } from '@/context/toast-context';
import { describeDelivery, isDeliveryComplete, type InvitationDelivery } from '@/domain/members/invitations';

export function useDeliveryToast(describe = describeDelivery): (delivery: InvitationDelivery) => void {
  const { showToast } = useToast();
  return (delivery) =>
    showToast({
      message: describe(delivery),
      tone: isDeliveryComplete(delivery) ? 'success' : 'warning',
    });
}
