import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import {
  describeRepeatedDelivery,
  resendInvitationContract,
  revokeInvitationContract,
} from '@/domain/members/invitations';
import {
  deactivateMemberContract,
  reactivateMemberContract,
  updateMemberContract,
  type MemberEdit,
} from '@/domain/members/member-contracts';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';
import { sendInvitations } from '@/lib/members/send-invitations';

import { useDeliveryToast } from './use-delivery-toast';

function useMemberAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  successMessage: string,
  onDone: () => void,
): Action<Input> {
  const { showToast } = useToast();
  return useAction(async (input: Input) => {
    await perform(input);
    onDone();
    showToast({ message: successMessage });
  });
}

export function useUpdateMember(memberId: string, onDone: () => void): Action<MemberEdit> {
  const session = useSession();
  return useMemberAction(
    (edit: MemberEdit) => callFunction(session, updateMemberContract, { memberId, edit }),
    'Saved',
    onDone,
  );
}

/** The action's input is the id of the reports' new manager, or null. */
export function useDeactivateMember(member: DirectoryMember, onDone: () => void): Action<string | null> {
  const session = useSession();
  return useMemberAction(
    (successorId: string | null) =>
      callFunction(session, deactivateMemberContract, { memberId: member.id, successorId }),
    `${getFirstName(member)} is deactivated`,
    onDone,
  );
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
