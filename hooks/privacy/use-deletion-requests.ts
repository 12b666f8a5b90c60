import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { setDeletionRequestContract, type DeletionRequest } from '@/domain/privacy/deletion-request';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { useMembersById } from '@/hooks/directory/use-directory';
import {
  useLiveDocument,
  useLiveQuery,
  type LiveDocumentResult,
  type LiveQueryResult,
} from '@/hooks/live-queries/use-live-query';
import { callFunction } from '@/lib/callables/call-function';
import {
  createOwnDeletionRequestQuery,
  createPendingDeletionRequestsQuery,
} from '@/lib/privacy/deletion-request-queries';

export function useOwnDeletionRequest(): LiveDocumentResult<DeletionRequest> {
  return useLiveDocument(createOwnDeletionRequestQuery(useSession()));
}

export function usePendingDeletionRequests(): LiveQueryResult<DeletionRequest> {
  return useLiveQuery(createPendingDeletionRequestsQuery(useSession()));
}

/** The action's input is true to request deletion and false to withdraw the request. */
export function useSetDeletionRequest(onSaved: () => void): Action<boolean> {
  const session = useSession();
  const { showToast } = useToast();

  return useAction(async (isRequested: boolean) => {
    await callFunction(session, setDeletionRequestContract, { isRequested });
    onSaved();
    showToast({ message: isRequested ? 'Request sent to your admins' : 'Request withdrawn' });
  });
}

/** Only explains the refusal in advance; the server decides in a transaction. */
export function useIsSoleAdmin(): boolean {
  const member = useCurrentMember();
  const membersById = useMembersById();
  if (member.role !== 'admin') return false;

  return ![...membersById.values()].some(
    ({ id, role, status }) => id !== member.id && role === 'admin' && status === 'active',
  );
}
