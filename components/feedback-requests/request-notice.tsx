import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { navigateBack } from '@/components/ui/screen';
import { getFirstName } from '@/domain/directory/directory-member';
import { useDeclineRequest, useIncomingRequests } from '@/hooks/feedback-requests/use-incoming-requests';

/** Reminds the writer of the topic that they were asked about. */
export function RequestNotice({ requestId }: { requestId: string }): ReactElement | null {
  const request = useIncomingRequests().find(({ id }) => id === requestId);
  const declineRequest = useDeclineRequest();
  if (!request) return null;

  async function declineAndLeave(): Promise<void> {
    if (await declineRequest.run(requestId)) navigateBack();
  }

  return (
    <Notice
      tone="info"
      icon="contact-support"
      title={`${getFirstName(request.requester)} asked about`}
      message={request.topic}
      action={{ label: 'Decline', onPress: declineAndLeave }}
    />
  );
}
