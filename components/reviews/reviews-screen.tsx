import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TabScreen } from '@/components/ui/tab-screen';
import { GUTTER, spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';

import { CurrentReviews } from './current-reviews';
import { PastCycles } from './past-cycles';

const TABS = [
  { value: 'current', label: 'Current' },
  { value: 'past', label: 'Past' },
] as const;

type ReviewsTab = (typeof TABS)[number]['value'];

export function ReviewsScreen(): ReactElement {
  const { role } = useCurrentMember();
  // The tab is a parameter so that a notification's link to `/reviews` shows the current reviews.
  const tab: ReviewsTab = useLocalSearchParams<{ tab?: string }>().tab === 'past' ? 'past' : 'current';

  function selectTab(selectedTab: ReviewsTab): void {
    router.setParams({ tab: selectedTab });
  }

  return (
    <TabScreen
      title="Reviews"
      scrollable={false}
      actions={
        role === 'admin' && (
          <IconButton
            icon="event-repeat"
            label="Manage review cycles"
            filled
            onPress={() => router.navigate('/cycles')}
          />
        )
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl options={TABS} value={tab} onChange={selectTab} />
      </View>
      {tab === 'current' ? <CurrentReviews onShowPast={() => selectTab('past')} /> : <PastCycles />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
