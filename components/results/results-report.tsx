import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Author } from '@/components/reviews/authored-text';
import { Card } from '@/components/ui/card';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Cycle } from '@/domain/cycles/cycle';
import { hasPools } from '@/domain/cycles/cycle-settings';
import { describeComparisons, type Comparison, type SubjectReport } from '@/domain/results/subject-report';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';
import type { Release } from '@/domain/sharing/release';

import { MeanBar } from './mean-bar';
import { QuestionDetail } from './question-detail';
import { RatingTile } from './rating-tile';

type SharedContent = Pick<Release, 'overallRating' | 'summary' | 'releasedById'>;

interface ResultsReportProps {
  cycle: Cycle;
  report: SubjectReport;
  /** What was shared with the reviews, or is about to be. */
  shared?: SharedContent;
  /** Null addresses the subject. */
  subjectName: string | null;
  /** Whether avatars open their person. */
  hasLinks: boolean;
  /** Follows the summary. */
  children?: ReactNode;
}

function SummaryCard({
  cycle,
  shared,
  hasLinks,
}: Pick<ResultsReportProps, 'cycle' | 'hasLinks'> & { shared: SharedContent }): ReactElement | null {
  const { overallRating, summary, releasedById } = shared;
  const hasSummary = summary !== '' && releasedById !== null;
  if (overallRating === null && !hasSummary) return null;

  return (
    <Card style={styles.card}>
      {overallRating !== null && <RatingTile rating={overallRating} settings={cycle.settings} />}
      {hasSummary && (
        <View style={styles.entry}>
          <Author authorId={releasedById} caption="Summary" isLink={hasLinks} />
          <Text userContent>{summary}</Text>
        </View>
      )}
    </Card>
  );
}

function ComparisonCard({
  comparisons,
  subjectName,
}: {
  comparisons: Comparison[];
  subjectName: string | null;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="headline">
          {`${subjectName ?? 'You'} and others`}
        </Text>
        <Text variant="subhead" tone="secondary">
          {describeComparisons(comparisons, subjectName)}
        </Text>
      </View>
      {comparisons.map(({ question, selfRating, othersAverage }) => (
        <View key={question.id} style={styles.comparison}>
          <Text variant="label" userContent>
            {question.prompt}
          </Text>
          <MeanBar label={subjectName === null ? 'You' : 'Self'} mean={selfRating} tone="brand" />
          <MeanBar label="Others" mean={othersAverage} tone="info" />
        </View>
      ))}
    </Card>
  );
}

/** A subject's results: the manager's summary and words, then self against others, then each question. */
export function ResultsReport({
  cycle,
  report,
  shared,
  subjectName,
  hasLinks,
  children,
}: ResultsReportProps): ReactElement {
  const { managerWords, comparisons, details } = report;

  return (
    <>
      {shared && <SummaryCard cycle={cycle} shared={shared} hasLinks={hasLinks} />}
      {children}
      {managerWords && (
        <Card style={styles.card}>
          <Author authorId={managerWords.reviewerId} caption="Manager review" isLink={hasLinks} />
          {managerWords.answers.map(({ question, text }) => (
            <View key={question.id} style={styles.comparison}>
              <Text role="heading" variant="captionStrong" tone="secondary" userContent>
                {question.prompt}
              </Text>
              <ExpandableText text={text} />
            </View>
          ))}
        </Card>
      )}
      {comparisons.length > 0 && <ComparisonCard comparisons={comparisons} subjectName={subjectName} />}
      {details.length > 0 && <SectionHeader compact title="In detail" />}
      {details.map((detail) => (
        <QuestionDetail
          key={detail.question.id}
          detail={detail}
          settings={cycle.settings}
          hasLinks={hasLinks}
        />
      ))}
      {hasPools(cycle.settings) && (
        <Notice
          inline
          icon="groups"
          message={`Anonymous reviews appear after the close, and only where at least ${MIN_POOL_SIZE} people submitted.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  entry: { gap: spacing.sm },
  comparison: { gap: spacing.xs },
});
