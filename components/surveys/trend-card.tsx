import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatDateWithYear } from '@/domain/dates/format-date';
import { formatScore } from '@/domain/surveys/describe-survey';
import { selectTrendSeries, type TrendPoint } from '@/domain/surveys/survey-results';
import { useTheme } from '@/hooks/use-theme';

import { getScoreFraction } from './score-summary';

const MAX_BAR_HEIGHT = 110;
const MIN_BAR_HEIGHT = 3;

/** Plots the favourable share or, for a survey without one, the eNPS. A single round has no trend. */
export function TrendCard({ trend }: { trend: readonly TrendPoint[] }): ReactElement | null {
  const { colors } = useTheme();
  const series = selectTrendSeries(trend);
  const { kind, points } = series;
  if (points.length < 2) return null;

  const measure = kind === 'agreement' ? 'Favourable answers' : 'eNPS';
  const description = points.map(
    ({ closeDate, score }) => `${formatDateWithYear(closeDate)}, ${formatScore(series, score)}`,
  );
  return (
    <Card>
      <View accessible role="img" aria-label={`${measure}: ${description.join('; ')}`} style={styles.chart}>
        <Text variant="headline">{`${measure} by round`}</Text>
        <View style={styles.columns}>
          {points.map(({ surveyId, closeDate, score }, index) => (
            <View key={surveyId} style={styles.column}>
              <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
                {formatScore(series, score)}
              </Text>
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(MIN_BAR_HEIGHT, getScoreFraction(series, score) * MAX_BAR_HEIGHT),
                    backgroundColor: colors.brand,
                    opacity: index === points.length - 1 ? 1 : 0.45,
                  },
                ]}
              />
              <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1} numberOfLines={1}>
                {format(parseISO(closeDate), 'd MMM')}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '60%', maxWidth: 56, borderRadius: spacing.sm },
});
