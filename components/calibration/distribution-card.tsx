import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DistributionChart, type DistributionSeries } from '@/components/results/distribution-chart';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, type Tone } from '@/constants/theme';
import { filterRowsByGroup, getGroupLabel, type CalibrationGroup } from '@/domain/calibration/calibration';
import type { CalibrationRow } from '@/domain/calibration/calibration-contracts';
import { calculateAverageRating, createDistribution, sumNumbers } from '@/domain/cycles/cycle-results';
import { formatAverageRating } from '@/domain/reviews/answers';
import { formatInteger } from '@/domain/text/format-count';
import { useMembersById } from '@/hooks/directory/use-directory';
import { useTheme } from '@/hooks/use-theme';

import { GroupPickerSheet } from './group-picker-sheet';

/** A null group is the organisation. */
export interface GroupSelection {
  baseline: CalibrationGroup | null;
  /** Absent until the admin chooses what to compare. */
  compared?: CalibrationGroup | null;
}

interface DistributionCardProps {
  rows: readonly CalibrationRow[];
  selection: GroupSelection;
  onChange: (selection: GroupSelection) => void;
}

function GroupButton({
  series,
  onPress,
}: {
  series: DistributionSeries | undefined;
  onPress: () => void;
}): ReactElement {
  const { tones } = useTheme();
  const tone = series?.tone ?? 'neutral';
  const caption = series
    ? `Mean ${formatAverageRating(calculateAverageRating(series.distribution))} · ${formatInteger(sumNumbers(series.distribution))}\u00a0rated`
    : 'Choose a group';

  return (
    <Touchable onPress={onPress} style={[styles.group, { backgroundColor: tones[tone].background }]}>
      <View style={styles.groupTitle}>
        <Text
          variant="label"
          tone={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.groupLabel}
        >
          {series?.label ?? 'Compare'}
        </Text>
        <Icon name={series ? 'expand-more' : 'add'} size={18} tone={tone} />
      </View>
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Touchable>
  );
}

/** The ratings of two groups side by side. The left button's group is each rating's left column. */
export function DistributionCard({ rows, selection, onChange }: DistributionCardProps): ReactElement {
  const membersById = useMembersById();
  const [editedSide, setEditedSide] = useState<keyof GroupSelection | null>(null);

  function createSeries(group: CalibrationGroup | null, tone: Tone): DistributionSeries {
    const ratings = filterRowsByGroup(rows, group, membersById).map(({ rating }) => rating);
    return { label: getGroupLabel(group), distribution: createDistribution(ratings), tone };
  }
  const baseline = createSeries(selection.baseline, 'info');
  const comparedSeries =
    selection.compared === undefined ? undefined : createSeries(selection.compared, 'brand');

  return (
    <Card>
      <View style={styles.groups}>
        <GroupButton series={baseline} onPress={() => setEditedSide('baseline')} />
        <GroupButton series={comparedSeries} onPress={() => setEditedSide('compared')} />
      </View>
      <DistributionChart
        unit="percentage"
        series={comparedSeries ? [baseline, comparedSeries] : [baseline]}
      />
      <GroupPickerSheet
        visible={editedSide !== null}
        members={rows.flatMap(({ subjectId }) => membersById.get(subjectId) ?? [])}
        onSelect={(group) => {
          if (editedSide) onChange({ ...selection, [editedSide]: group });
          setEditedSide(null);
        }}
        onClose={() => setEditedSide(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', gap: spacing.sm },
  group: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.field },
  groupTitle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  groupLabel: { flexShrink: 1 },
});
