import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Cycle } from '@/domain/cycles/cycle';
import { sumNumbers, type CycleResults, type DepartmentResults } from '@/domain/cycles/cycle-results';
import {
  calculateDifference,
  compareDepartments,
  describeDifference,
  measureGroup,
  type Measure,
  type MeasuredMeans,
} from '@/domain/results/compare-departments';
import { formatAverageRating, RATINGS } from '@/domain/reviews/answers';
import { formatCount } from '@/domain/text/format-count';
import { getExcerpt } from '@/domain/text/get-excerpt';
import { useTheme } from '@/hooks/use-theme';

const MAX_CHIP_LENGTH = 28;
const INITIAL_ROW_COUNT = 8;

interface DepartmentRowProps {
  department: DepartmentResults & MeasuredMeans;
  organisationMean: number | null;
}

function DifferenceBadge({ difference }: { difference: number }): ReactElement {
  const isAbove = difference > 0;
  return (
    <Badge
      label={Math.abs(difference).toFixed(1)}
      icon={isAbove ? 'arrow-upward' : 'arrow-downward'}
      tone={isAbove ? 'success' : 'warning'}
      style={styles.badge}
    />
  );
}

function DepartmentRow({ department, organisationMean }: DepartmentRowProps): ReactElement {
  const { colors } = useTheme();
  const { participantCount, othersMean, selfMean } = department;
  const name = department.name ?? 'No department';
  const difference =
    othersMean === null || organisationMean === null
      ? null
      : calculateDifference(othersMean, organisationMean);
  const details = [
    formatCount(participantCount, 'person', 'people'),
    selfMean !== null && `Self-rating ${formatAverageRating(selfMean)}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const description =
    difference === null
      ? 'no ratings'
      : `${formatAverageRating(othersMean)} of 5, ${describeDifference(difference)}`;

  return (
    <View accessible aria-label={`${name}: ${description}. ${details}`} style={styles.row}>
      <View style={styles.titles}>
        <Text variant="bodyStrong" userContent style={styles.name}>
          {name}
        </Text>
        <View style={styles.figures}>
          {!!difference && <DifferenceBadge difference={difference} />}
          <Text variant="headline">{formatAverageRating(othersMean)}</Text>
        </View>
      </View>
      <View>
        <ProgressBar label={name} progress={(othersMean ?? 0) / RATINGS.length} />
        {organisationMean !== null && (
          <View
            style={[
              styles.marker,
              { left: `${(organisationMean / RATINGS.length) * 100}%`, backgroundColor: colors.text },
            ]}
          />
        )}
      </View>
      <Text variant="caption" tone="secondary">
        {details}
      </Text>
    </View>
  );
}

/** Ranks the departments by one measure at a time. */
export function DepartmentComparison({
  cycle,
  results,
}: {
  cycle: Cycle;
  results: CycleResults;
}): ReactElement | null {
  const options: { value: string; label: string; description: string; measure: Measure }[] = cycle.questions
    .filter(({ kind }) => kind === 'rating')
    .map(({ id, prompt }) => ({
      value: id,
      label: getExcerpt(prompt, MAX_CHIP_LENGTH),
      description: `Others’ ratings for “${prompt}”`,
      measure: { type: 'questions', questionId: id },
    }));
  if (options.length > 1) {
    options.unshift({
      value: 'all',
      label: 'All questions',
      description: 'Others’ ratings across all questions',
      measure: { type: 'questions' },
    });
  }
  if (sumNumbers(results.overallRatings) > 0) {
    options.unshift({
      value: 'overall',
      label: 'Overall rating',
      description: 'Overall ratings',
      measure: { type: 'overall' },
    });
  }
  const [selectedValue, setSelectedValue] = useState<string>();
  const option = options.find(({ value }) => value === selectedValue) ?? options[0];
  if (!option || results.departments.length < 2) return null;

  const organisationMean = measureGroup(results, option.measure).othersMean;
  return (
    <>
      <SectionHeader
        title="By department"
        subtitle={`${option.description}. The line marks the average, ${formatAverageRating(organisationMean)}.`}
      />
      <ChipTabs
        options={options.map(({ value, label }) => ({ value, label }))}
        value={option.value}
        onChange={setSelectedValue}
      />
      <ExpandableList
        items={compareDepartments(results, option.measure)}
        initialRowCount={INITIAL_ROW_COUNT}
        renderItem={(department) => (
          <DepartmentRow
            key={department.name ?? ''}
            department={department}
            organisationMean={organisationMean}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingBottom: 2,
  },
  name: { flexShrink: 1 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
  badge: { alignSelf: 'center' },
  marker: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, borderRadius: 1 },
});
