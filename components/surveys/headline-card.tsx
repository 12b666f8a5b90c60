import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatPercentage } from '@/domain/analytics/calculate-percentage';
import { describeChange, formatEnps } from '@/domain/surveys/describe-survey';
import type { SurveyScores } from '@/domain/surveys/survey-scores';
import { useTheme } from '@/hooks/use-theme';

interface Figure {
  label: string;
  value: string;
  caption: string;
  change?: number;
}

function calculateChange(score: number, previousScore: number | null = null): number | undefined {
  return previousScore === null ? undefined : score - previousScore;
}

function ChangeBadge({ change, suffix = '' }: { change: number; suffix?: string }): ReactElement {
  const label = describeChange(change) + suffix;
  if (change === 0) return <Badge label={label} icon="trending-flat" />;
  return change > 0 ? (
    <Badge label={label} tone="success" icon="trending-up" />
  ) : (
    <Badge label={label} tone="error" icon="trending-down" />
  );
}

interface HeadlineCardProps {
  scores: SurveyScores;
  participation: Figure;
  previous?: Pick<SurveyScores, 'favourable' | 'enps'>;
  /** Shown under a team's scores. */
  organisationScores?: SurveyScores;
}

/** The primary figure is the first score that is not null. */
export function HeadlineCard({
  scores: { favourable, enps },
  participation,
  previous,
  organisationScores,
}: HeadlineCardProps): ReactElement {
  const { colors } = useTheme();
  const figures: Figure[] = [];
  if (favourable !== null) {
    figures.push({
      label: 'Favourable',
      value: formatPercentage(favourable),
      caption: organisationScores
        ? `Organisation: ${formatPercentage(organisationScores.favourable)}`
        : 'Answers that agree or strongly agree',
      change: calculateChange(favourable, previous?.favourable),
    });
  }
  if (enps !== null) {
    figures.push({
      label: 'eNPS',
      value: formatEnps(enps),
      caption: organisationScores
        ? `Organisation: ${formatEnps(organisationScores.enps)}`
        : 'Scale: −100 to +100',
      change: calculateChange(enps, previous?.enps),
    });
  }
  const [primaryFigure = participation, ...otherFigures] = [...figures, participation];

  return (
    <Card>
      <View accessible style={styles.figure}>
        <Text variant="label" tone="secondary">
          {primaryFigure.label}
        </Text>
        <View style={styles.leadRow}>
          <Text variant="largeTitle" maxFontSizeMultiplier={1.3} style={styles.leadValue}>
            {primaryFigure.value}
          </Text>
          {primaryFigure.change !== undefined && (
            <View style={styles.leadChange}>
              <ChangeBadge change={primaryFigure.change} suffix=" since last time" />
            </View>
          )}
        </View>
        <Text variant="caption" tone="secondary">
          {primaryFigure.caption}
        </Text>
      </View>
      {otherFigures.length > 0 && (
        <View style={[styles.others, { borderTopColor: colors.separator }]}>
          {otherFigures.map(({ label, value, caption, change }) => (
            <View key={label} accessible style={[styles.figure, styles.other]}>
              <Text variant="label" tone="secondary">
                {label}
              </Text>
              <Text variant="title">{value}</Text>
              {change !== undefined && <ChangeBadge change={change} />}
              <Text variant="caption" tone="secondary">
                {caption}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.xs },
  leadRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  leadValue: { fontSize: 48, lineHeight: 54 },
  leadChange: { maxWidth: '100%' },
  others: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  other: { flexGrow: 1, minWidth: '45%' },
});
