import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import {
  describeRepeatedDelivery,
  resendInvitationContract,
  revokeInvitationContract,
} from '@/domain/members/invitations';
import { reactivateMemberContract } from '@/domain/members/member-contracts';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';
import { sendInvitations } from '@/lib/members/send-invitations';

import { useDeliveryToast } from './use-delivery-toast';

function useMemberAction(
  perform: () => Promise<unknown>,
  successMessage: string,
  onDone: () => void,
): Action<void> {
  const { showToast } = useToast();
  return useAction(async () => {
    await perform();
    onDone();
    showToast({ message: successMessage });
  });
}

export function useReactivateMember(member: DirectoryMember, onDone: () => void): Action<void> {
  const session = useSession();
  return useMemberAction(
    () => callFunction(session, reactivateMemberContract, { memberId: member.id }),
    `${getFirstName(member)} can sign in again`,
    onDone,
  );
}

export function useRevokeInvitation(memberId: string, onDone: () => void): Action<void> {
  const session = useSession();
  return useMemberAction(
    () => callFunction(session, revokeInvitationContract, { memberId }),
    'Invitation revoked',
    onDone,
  );
}

export function useResendInvitation(memberId: string): Action<void> {
  const session = useSession();
  const showDeliveryToast = useDeliveryToast(describeRepeatedDelivery);
  return useAction(async () => {
    showDeliveryToast(await callFunction(session, resendInvitationContract, { memberId }));
  });
}

export function useSendInvitations(): Action<readonly string[]> {
  const session = useSession();
  const showDeliveryToast = useDeliveryToast();
  return useAction(async (memberIds: readonly string[]) => {
    showDeliveryToast(await sendInvitations(session, memberIds));
  });
}
