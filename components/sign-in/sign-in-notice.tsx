import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useSignInFlow } from '@/context/sign-in-context';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { useIsOnline, useSessionState } from '@/hooks/session/use-session-state';
import type { SessionEndReason } from '@/stores/session-controller';

const END_REASON_NOTICES: Partial<Record<SessionEndReason, ComponentProps<typeof Notice>>> = {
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

/** Shows the first that applies: offline, a failed attempt, or the last session's end reason. */
export function SignInNotice(): ReactElement | null {
  const isOnline = useIsOnline();
  const { endReason } = useSessionState();
  const { failureMessage, pendingRequest } = useSignInFlow();

  if (!isOnline)
    return <Notice icon="cloud-off" tone="warning" message="You’re offline. Connect to sign in." />;
  if (failureMessage) return <Notice icon="error-outline" tone="error" message={failureMessage} />;

  const notice = endReason && !pendingRequest && END_REASON_NOTICES[endReason];
  return notice ? <Notice {...notice} /> : null;
}
