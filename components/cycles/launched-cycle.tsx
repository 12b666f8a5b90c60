import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressTab } from '@/components/cycle-progress/progress-tab';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { GUTTER, spacing } from '@/constants/theme';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';

import type { LoadedCycle } from './cycle-loader';
import { CycleMenu } from './cycle-menu';
import { PeopleTab } from './people-tab';
import { ResultsTab } from './results-tab';

const TABS = [
  { value: 'progress', label: 'Progress' },
  { value: 'people', label: 'People' },
  { value: 'results', label: 'Results' },
] as const;

export function LaunchedCycle({ cycle, participants }: LoadedCycle): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('progress');

  return (
    <Screen
      title={cycle.name}
      subtitle={formatCycleDates(cycle)}
      scrollable={false}
      actions={<CycleMenu cycle={cycle} />}
    >
      <View style={styles.tabs}>
        <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'progress' && <ProgressTab cycle={cycle} />}
      {tab === 'people' && <PeopleTab cycle={cycle} participants={participants} />}
      {tab === 'results' && <ResultsTab cycle={cycle} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
