import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RequestList } from '@/components/feedback-requests/request-list';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { IconButton } from '@/components/ui/icon-button';
import { TabScreen } from '@/components/ui/tab-screen';
import { GUTTER, spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { useReports } from '@/hooks/directory/use-directory';
import { useIncomingRequests } from '@/hooks/feedback-requests/use-incoming-requests';
import { NO_FEEDBACK_FILTER } from '@/lib/feedback/feedback-queries';

import { FeedbackFilterSheet } from './feedback-filter-sheet';
import { GivenFeedbackList, ReceivedFeedbackList } from './feedback-lists';
import { TeamFeedbackList } from './team-feedback-list';

type FeedbackTab = 'received' | 'given' | 'team' | 'requests';

export function MyFeedbackScreen(): ReactElement {
  const params = useLocalSearchParams<{ tab?: FeedbackTab; reportId?: string }>();
  const reports = useReports(useSession().memberId);
  const requestCount = useIncomingRequests().items.length;
  const [filter, setFilter] = useState(NO_FEEDBACK_FILTER);
  const [isFilterVisible, setIsFilterVisible] = useState(false);

  const report = reports.find(({ id }) => id === params.reportId) ?? reports[0];
  const tabs: { value: FeedbackTab; label: string; count?: number }[] = [
    { value: 'received', label: 'Received' },
    { value: 'given', label: 'Given' },
    ...(report ? [{ value: 'team' as const, label: 'My team' }] : []),
    { value: 'requests', label: 'Requests', count: requestCount || undefined },
  ];
  const tab = tabs.find(({ value }) => value === params.tab)?.value ?? 'received';
  const filterProps = { filter, onFilterChange: setFilter };

  return (
    <TabScreen
      title="My feedback"
      scrollable={false}
      actions={
        <>
          {tab !== 'requests' && (
            <IconButton icon="filter-list" label="Filter" filled onPress={() => setIsFilterVisible(true)} />
          )}
          <IconButton
            icon="edit"
            label="Write feedback"
            filled
            onPress={() => router.navigate('/feedback/give')}
          />
        </>
      }
    >
      <View style={styles.tabs}>
        <ChipTabs options={tabs} value={tab} onChange={(value) => router.setParams({ tab: value })} />
      </View>
      {tab === 'received' && <ReceivedFeedbackList {...filterProps} />}
      {tab === 'given' && <GivenFeedbackList {...filterProps} />}
      {tab === 'team' && report && <TeamFeedbackList reports={reports} report={report} {...filterProps} />}
      {tab === 'requests' && <RequestList />}
      <FeedbackFilterSheet
        visible={isFilterVisible}
        canFilterByPerson={tab !== 'team'}
        onClose={() => setIsFilterVisible(false)}
        {...filterProps}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
});
