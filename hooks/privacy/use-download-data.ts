import { useSession } from '@/context/session-context';
import { exportMemberDataContract } from '@/domain/privacy/member-export';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { callFunction } from '@/lib/callables/call-function';

export function useDownloadData(): Action<void> {
  const session = useSession();
  const today = useToday();

  return useAction(
    async () => {
      const memberExport = await callFunction(session, exportMemberDataContract, null);
      await session.shareFile({
        fileName: `peerlight-my-data-${today}.json`,
        mimeType: 'application/json',
        contents: JSON.stringify(memberExport, null, 2),
      });
    },
    { failureMessage: 'We couldn’t prepare your file. Check your connection, then try again.' },
  );
}
