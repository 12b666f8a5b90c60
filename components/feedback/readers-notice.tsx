import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useSession } from '@/context/session-context';
import { describeFeedbackReaders } from '@/domain/feedback/describe-feedback-readers';
import type { Visibility } from '@/domain/feedback/feedback';
import { useOptionalMember } from '@/hooks/directory/use-directory';

interface ReadersNoticeProps {
  /** Defaults to the signed-in member. */
  senderId?: string;
  /** Blank until a recipient is chosen. */
  recipientId: string;
  visibility: Visibility;
}

export function ReadersNotice({ senderId, recipientId, visibility }: ReadersNoticeProps): ReactElement {
  const { memberId } = useSession();
  const sender = useOptionalMember(senderId ?? memberId);
  const recipient = useOptionalMember(recipientId);
  const manager = useOptionalMember(recipient?.managerId);

  return (
    <Notice
      inline
      icon="lock"
      message={describeFeedbackReaders({ viewerId: memberId, sender, recipient, manager, visibility })}
    />
  );
}
