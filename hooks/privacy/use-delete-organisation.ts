import { useCurrentMember } from '@/context/identity-context';
import { useSession, useSessionController } from '@/context/session-context';
import { getErasureStatusContract } from '@/domain/privacy/erasure-status';
import { deleteOrganisationContract } from '@/domain/privacy/organisation-deletion';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { useMembersById } from '@/hooks/directory/use-directory';
import { callFunction } from '@/lib/callables/call-function';

/** Only decides what to offer; the server decides in a transaction. */
export function useCanDeleteOrganisation(): boolean {
  const member = useCurrentMember();
  const membersById = useMembersById();

  return (
    member.role === 'admin' &&
    [...membersById.values()].every(({ id, status }) => id === member.id || status === 'deleted')
  );
}

export function useDeleteOrganisation(): Action<void> {
  const session = useSession();
  const controller = useSessionController();

  return useAction(async () => {
    await callFunction(session, deleteOrganisationContract, null).catch(async (error: unknown) => {
      // After a lost response the caller is no longer a member, so a second call could not report success.
      const { isErased } = await callFunction(session, getErasureStatusContract, {
        memberId: session.memberId,
      });
      if (!isErased) throw error;
    });
    await controller.endDeletedOrganisationSession();
  });
}
