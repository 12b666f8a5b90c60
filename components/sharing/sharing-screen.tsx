import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberRow } from '@/components/directory/member-row';
import { LiveList } from '@/components/live-queries/live-list';
import { MemberCycleLoader } from '@/components/reviews/member-cycle-loader';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { EmptyState } from '@/components/ui/empty-state';
import { createGroupRenderer } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { hasManagerToShare, type PendingRelease, type Release } from '@/domain/sharing/release';
import { useMember, useOptionalMember } from '@/hooks/directory/use-directory';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useSharingCounts } from '@/hooks/sharing/use-sharing-counts';
import { createCyclePendingReleasesQuery, createCycleReleasesQuery } from '@/lib/results/result-queries';

import { ShareRemainingButton } from './share-remaining-button';
import { SharingProgress } from './sharing-progress';

type Tab = 'pending' | Release['acknowledgement'];

const TABS: Record<Tab, { label: string; emptyTitle: string }> = {
  pending: { label: 'Not shared', emptyTitle: 'Nothing left to share' },
  not_requested: { label: 'Shared', emptyTitle: 'Nothing shared yet' },
  requested: { label: 'Not acknowledged', emptyTitle: 'Nobody has results to acknowledge' },
  given: { label: 'Acknowledged', emptyTitle: 'Nobody has acknowledged yet' },
};

function SubjectRow({ item }: { item: PendingRelease | Release }): ReactElement {
  const subject = useMember(item.subjectId);
  const manager = useOptionalMember(subject.managerId);
  const pendingSubtitle = `Waiting for ${manager && hasManagerToShare(subject, manager) ? manager.name : 'an admin'}`;

  return (
    <MemberRow
      member={subject}
      {...(!('comment' in item) && { subtitle: pendingSubtitle })}
      {...('comment' in item && item.comment !== '' && { trailing: <Badge label="Comment" tone="info" /> })}
      onPress={() => router.navigate(`/reviews/results/${item.cycleId}/${item.subjectId}`)}
    />
  );
}

function Sharing({ cycle }: { cycle: Cycle }): ReactElement {
  const session = useSession();
  const releaseTabs: Tab[] = cycle.settings.hasAcknowledgement ? ['requested', 'given'] : ['not_requested'];
  const tabs: Tab[] = cycle.resultsStage === 'released' ? releaseTabs : ['pending', ...releaseTabs];
  const [selectedTab, setSelectedTab] = useState<Tab>('pending');
  const tab = tabs.includes(selectedTab) ? selectedTab : (tabs[0] ?? selectedTab);
  const result = useLiveQuery<PendingRelease | Release>(
    tab === 'pending'
      ? createCyclePendingReleasesQuery(session, cycle.id)
      : createCycleReleasesQuery(session, cycle.id, tab),
  );
  const { data: counts } = useSharingCounts(cycle, result.items.map(({ id }) => id).join());

  return (
    <Screen title="Sharing" subtitle={cycle.name} scrollable={false}>
      <LiveList
        result={result}
        layout="rows"
        header={
          <View style={styles.header}>
            {counts && (
              <Card>
                <SharingProgress cycle={cycle} counts={counts} />
                {cycle.resultsStage === 'sharing' && (
                  <ShareRemainingButton cycle={cycle} pendingCount={counts.pendingCount} />
                )}
              </Card>
            )}
            <ChipTabs
              options={tabs.map((value) => ({ value, label: TABS[value].label }))}
              value={tab}
              onChange={setSelectedTab}
            />
          </View>
        }
        renderItem={createGroupRenderer(result.items, (item) => (
          <SubjectRow item={item} />
        ))}
        empty={<EmptyState icon="task-alt" tone="neutral" title={TABS[tab].emptyTitle} />}
      />
    </Screen>
  );
}

export function SharingScreen(): ReactElement {
  const { cycleId } = useLocalSearchParams<{ cycleId: string }>();
  return (
    <MemberCycleLoader cycleId={cycleId} title="Sharing">
      {(cycle) => <Sharing cycle={cycle} />}
    </MemberCycleLoader>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
