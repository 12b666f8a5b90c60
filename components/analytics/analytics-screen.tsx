import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useCurrentMember } from '@/context/identity-context';
import type { Analytics, AnalyticsScope } from '@/domain/analytics/analytics';
import { formatDateRange, formatFetchTime } from '@/domain/analytics/format-analytics';
import { useAnalytics } from '@/hooks/analytics/use-analytics';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { useTheme } from '@/hooks/use-theme';

import { AnalyticsSkeleton } from './analytics-skeleton';
import { OrganisationSections } from './organisation-sections';
import { TeamSections } from './team-sections';

const SCOPE_OPTIONS = [
  { value: 'team', label: 'My team' },
  { value: 'organisation', label: 'Organisation' },
] as const;

function ScopeSections({ analytics }: { analytics: Analytics }): ReactElement | null {
  const { team, organisation } = analytics;
  if (team) return <TeamSections analytics={analytics} team={team} />;
  return organisation && <OrganisationSections analytics={analytics} organisation={organisation} />;
}

export function AnalyticsScreen(): ReactElement {
  const isAdmin = useCurrentMember().role === 'admin';
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [adminScope, setAdminScope] = useState<AnalyticsScope>('organisation');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scope = isAdmin ? adminScope : 'team';
  const { stored, isLive, hasFailed, refresh } = useAnalytics(scope);
  const isUpdating = isOnline && !hasFailed && !isLive;
  const fetchTimeLabel = stored && `Figures from ${formatFetchTime(stored.fetchedAt)}`;

  async function refreshFigures(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <Screen
      title={isAdmin ? 'Analytics' : 'Team analytics'}
      subtitle={isUpdating ? fetchTimeLabel : stored && formatDateRange(stored.analytics.window)}
      actions={
        stored &&
        (isLive ? (
          <Badge label="Live" tone="success" icon="sensors" />
        ) : (
          isUpdating && <ActivityIndicator aria-label="Updating" color={colors.brand} />
        ))
      }
      onRefresh={refreshFigures}
      refreshing={isRefreshing}
    >
      {isAdmin && (
        <SegmentedControl
          accessibilityLabel="Scope"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setAdminScope}
        />
      )}
      {stored && !isLive && !isUpdating && (
        <Notice
          icon="history"
          tone={isOnline ? 'warning' : 'neutral'}
          title={fetchTimeLabel}
          message={isOnline ? 'We couldn’t update them just now.' : 'They’ll update when you’re back online.'}
          action={isOnline ? { label: 'Try again', onPress: refresh } : undefined}
        />
      )}
      {stored ? (
        <ScopeSections analytics={stored.analytics} />
      ) : (
        <LiveStatusView
          status={hasFailed ? 'unavailable' : 'loading'}
          onRetry={refresh}
          skeleton={<AnalyticsSkeleton />}
        />
      )}
    </Screen>
  );
}
