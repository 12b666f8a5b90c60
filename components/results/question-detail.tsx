import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Author, AuthoredText } from '@/components/reviews/authored-text';
import { KIND_TONES, RatingColumns } from '@/components/reviews/rating-columns';
import { Card } from '@/components/ui/card';
import { ExpandableText } from '@/components/ui/expandable-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { CycleSettings } from '@/domain/cycles/cycle-settings';
import type { NamedAnswer, QuestionReport } from '@/domain/results/subject-report';
import { getRatingLabel } from '@/domain/reviews/answers';
import { ASSIGNMENT_KIND_LABELS, REVIEWER_LABELS } from '@/domain/reviews/assignment';
import { useTheme } from '@/hooks/use-theme';

import { DistributionChart } from './distribution-chart';

interface DetailProps {
  settings: CycleSettings;
  hasLinks: boolean;
}

function NamedAnswerRow({
  reviewerId,
  kind,
  answer,
  settings,
  hasLinks,
}: NamedAnswer & DetailProps): ReactElement | null {
  const author = { isLink: hasLinks, authorId: reviewerId, caption: ASSIGNMENT_KIND_LABELS[kind] };
  if (typeof answer === 'string') return <AuthoredText {...author} text={answer} />;
  if (kind === 'self') return null;

  return (
    <View accessible style={styles.rating}>
      <Author {...author} />
      <Text
        variant="captionStrong"
        tone="secondary"
        align="right"
        maxFontSizeMultiplier={1.2}
        style={styles.ratingLabel}
      >
        {`${answer} · ${getRatingLabel(answer, settings.ratingLabels)}`}
      </Text>
    </View>
  );
}

function PooledAnswers({ kind, distribution, texts }: QuestionReport['pools'][number]): ReactElement {
  const { tones } = useTheme();
  const label = REVIEWER_LABELS[kind];
  const tone = KIND_TONES[kind];

  return (
    <View style={styles.pool}>
      <View accessible style={styles.poolTitle}>
        <IconTile icon="groups" tone={tone} size={32} />
        <View style={styles.poolLabels}>
          <Text variant="label">{label}</Text>
          <Text variant="caption" tone="secondary">
            {texts.length > 0 ? 'Anonymous, in no particular order' : 'Anonymous'}
          </Text>
        </View>
      </View>
      {texts.length === 0 && <DistributionChart unit="count" series={[{ label, tone, distribution }]} />}
      {texts.map((text, index) => (
        <View key={index} style={[styles.quote, { borderColor: tones[tone].background }]}>
          <ExpandableText text={text} />
        </View>
      ))}
    </View>
  );
}

/** Every answer to one question: the named ones, then each pool. */
export function QuestionDetail({
  detail,
  ...detailProps
}: DetailProps & { detail: QuestionReport }): ReactElement {
  const { question, distributions, namedAnswers, pools } = detail;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headline" userContent>
        {question.prompt}
      </Text>
      {distributions && <RatingColumns distributions={distributions} />}
      {namedAnswers.map((answer) => (
        <NamedAnswerRow key={answer.id} {...answer} {...detailProps} />
      ))}
      {pools.map((pool) => (
        <PooledAnswers key={pool.kind} {...pool} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  rating: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  ratingLabel: { flexShrink: 0, maxWidth: '45%' },
  pool: { gap: spacing.md },
  poolTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  poolLabels: { flex: 1 },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3 },
});
