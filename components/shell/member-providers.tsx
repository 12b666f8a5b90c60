import type { ReactElement, ReactNode } from 'react';

import { FeedPrefetch } from '@/components/home/feed-prefetch';
import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { PushEffects } from '@/components/notifications/push-effects';
import { CardSkeleton } from '@/components/ui/skeleton';
import { TabScreen } from '@/components/ui/tab-screen';
import { CurrentMemberContext, OrganisationContext } from '@/context/identity-context';
import { MemberSessionContext } from '@/context/session-context';
import { useActivityRecording } from '@/hooks/analytics/use-activity-recording';
import { useIdentity } from '@/hooks/session/use-identity';
import { useSessionState } from '@/hooks/session/use-session-state';

/** Waits only on the first start on a device; afterwards the identity comes from local storage. */
function IdentityProvider({ children }: { children: ReactNode }): ReactElement {
  const { identity, status, refresh } = useIdentity();
  useActivityRecording();
  if (!identity) {
    return (
      <TabScreen title="Peerlight">
        <LiveStatusView status={status} onRetry={refresh} skeleton={<CardSkeleton />} />
      </TabScreen>
    );
  }
  return (
    <OrganisationContext value={identity.organisation}>
      <CurrentMemberContext value={identity.member}>
        {children}
        <PushEffects />
      </CurrentMemberContext>
    </OrganisationContext>
  );
}

export function MemberProviders({ children }: { children: ReactNode }): ReactElement | null {
  const { session } = useSessionState();
  if (!session) return null;

  return (
    <MemberSessionContext key={session.memberId} value={session}>
      <FeedPrefetch />
      <IdentityProvider>{children}</IdentityProvider>
    </MemberSessionContext>
  );
}
