import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { GUTTER, spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { useReports } from '@/hooks/directory/use-directory';
import { useCanWriteGoals, useOwnerName } from '@/hooks/goals/use-goals';
import { getNewGoalHref, parseOwnerSegment } from '@/lib/goals/goal-routes';

import { OwnerGoalList } from './owner-goal-list';
import { TeamGoalList } from './team-goal-list';

const TAB_OPTIONS = [
  { value: 'own', label: 'Mine' },
  { value: 'team', label: 'Team' },
  { value: 'company', label: 'Company' },
] as const;

function NewGoalButton({ ownerId }: { ownerId: string | null }): ReactElement | null {
  if (!useCanWriteGoals(ownerId)) return null;
  const label = ownerId === null ? 'New company goal' : 'New goal';
  return (
    <IconButton icon="add" label={label} filled onPress={() => router.navigate(getNewGoalHref(ownerId))} />
  );
}

export function GoalsScreen(): ReactElement {
  const params = useLocalSearchParams<{ tab?: string }>();
  const { memberId } = useSession();
  const reports = useReports(memberId);
  const options = TAB_OPTIONS.filter(({ value }) => value !== 'team' || reports.length > 0);
  const tab = options.find(({ value }) => value === params.tab)?.value ?? 'own';
  const ownerId = tab === 'company' ? null : memberId;

  return (
    <Screen title="Goals" scrollable={false} actions={tab !== 'team' && <NewGoalButton ownerId={ownerId} />}>
      <View style={styles.tabs}>
        <SegmentedControl
          options={options}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      </View>
      {tab === 'team' ? <TeamGoalList reports={reports} /> : <OwnerGoalList key={tab} ownerId={ownerId} />}
    </Screen>
  );
}

export function OwnerGoalsScreen(): ReactElement {
  const ownerId = parseOwnerSegment(useLocalSearchParams<{ owner: string }>().owner);

  return (
    <Screen
      title="Goals"
      subtitle={useOwnerName(ownerId)}
      scrollable={false}
      actions={<NewGoalButton ownerId={ownerId} />}
    >
      <OwnerGoalList ownerId={ownerId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
});
