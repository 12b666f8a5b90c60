import type { ComponentProps } from 'react';

import type { Notice } from '@/components/ui/notice';
import { useSignInFlow } from '@/context/sign-in-context';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { useIsOnline, useSessionState } from '@/hooks/session/use-session-state';
import type { SessionEndReason } from '@/stores/session-controller';

type NoticeProps = ComponentProps<typeof Notice>;

const END_REASON_NOTICES: Partial<Record<SessionEndReason, NoticeProps>> = {
  expired: {
    icon: 'schedule',
    tone: 'info',
    message: 'Your session has expired. Sign in again: your drafts are still on this phone.',
  },
  deactivated: { icon: 'person-off', tone: 'warning', message: getReasonMessage('account_deactivated') },
  deleted: {
    icon: 'person-off',
    message: 'Your account has been deleted, and its data has been removed from this phone.',
  },
  organisation_deleted: {
    icon: 'domain-disabled',
    message:
      'Your organisation is closed, and its data is being deleted. Nothing of it is left on this phone.',
  },
  declined: {
    icon: 'logout',
    tone: 'info',
    message: 'You’ve left that organisation. If you belong to another, sign in again to open it.',
  },
};

/** Returns the first that applies: offline, a failed attempt, or the last session's end reason. */
export function useSignInNotice(): NoticeProps | undefined {
  const isOnline = useIsOnline();
  const { endReason } = useSessionState();
  const { failureMessage, pendingRequest } = useSignInFlow();

  if (!isOnline)
    return { icon: 'cloud-off', tone: 'warning', message: 'You’re offline. Connect to sign in.' };
  if (failureMessage) return { icon: 'error-outline', tone: 'error', message: failureMessage };
  return endReason && !pendingRequest ? END_REASON_NOTICES[endReason] : undefined;
}
