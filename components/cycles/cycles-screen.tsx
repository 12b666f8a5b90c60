import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompletionBar } from '@/components/cycle-progress/completion-card';
import { LiveList } from '@/components/live-queries/live-list';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chevron } from '@/components/ui/chevron';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { CYCLE_TEMPLATES } from '@/domain/cycles/cycle-templates';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';
import { formatCount } from '@/domain/text/format-count';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createAllCyclesQuery } from '@/lib/cycles/cycle-queries';

import { CycleBadge } from './cycle-badge';

const TEMPLATE_ICONS: Record<string, IconName> = {
  'year-end': 'track-changes',
  quarterly: 'event-repeat',
  annual: 'workspace-premium',
  leadership: 'diversity-3',
  'new-starter': 'waving-hand',
};

const NEW_CYCLE_ACTIONS: SheetAction[] = [
  ...CYCLE_TEMPLATES.map(({ id, name, description, questions }): SheetAction => ({
    label: name,
    subtitle: `${formatCount(questions.length, 'question')} · ${description}`,
    icon: TEMPLATE_ICONS[id] ?? 'description',
    onPress: () => router.navigate(`/cycles/edit?templateId=${id}`),
  })),
  {
    label: 'Start from scratch',
    subtitle: 'Write your own questions',
    icon: 'add',
    onPress: () => router.navigate('/cycles/edit'),
  },
];

function CycleCard({ cycle }: { cycle: Cycle }): ReactElement {
  return (
    <Card onPress={() => router.navigate(`/cycles/${cycle.id}`)}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="headline">{cycle.name}</Text>
          <View style={styles.details}>
            <CycleBadge cycle={cycle} />
            <Text variant="caption" tone="secondary">
              {formatCycleDates(cycle)}
            </Text>
          </View>
        </View>
        <Chevron />
      </View>
      {cycle.status === 'open' && <CompletionBar key={cycle.id} cycle={cycle} />}
    </Card>
  );
}

export function CyclesScreen(): ReactElement {
  const result = useLiveQuery(createAllCyclesQuery(useSession()));
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Screen
      title="Review cycles"
      scrollable={false}
      footer={<Button label="New cycle" icon="add" onPress={() => setIsCreating(true)} />}
    >
      <LiveList
        result={result}
        renderItem={({ item }) => <CycleCard cycle={item} />}
        empty={
          <EmptyState
            icon="event-repeat"
            title="Run your first review cycle"
            message="Start from a template, choose who takes part, and Peerlight assigns the reviews."
          />
        }
      />
      <ActionSheet
        visible={isCreating}
        title="New cycle"
        actions={NEW_CYCLE_ACTIONS}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, gap: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
