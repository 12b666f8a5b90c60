import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { formatScore, getGroupName } from '@/domain/surveys/describe-survey';
import { MIN_RESPONSE_COUNT } from '@/domain/surveys/reporting-groups';
import type { Survey } from '@/domain/surveys/survey';
import type { GroupResult } from '@/domain/surveys/survey-results';
import { isScaleQuestion } from '@/domain/surveys/survey-scores';
import { formatCount } from '@/domain/text/format-count';
import { formatNameList } from '@/domain/text/format-name-list';
import { useMembersById } from '@/hooks/directory/use-directory';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useTheme } from '@/hooks/use-theme';
import { createGroupResultsQuery } from '@/lib/surveys/survey-queries';

import { getScoreFraction } from './score-summary';

const VIEW_OPTIONS = [
  { value: 'heatmap', label: 'Heatmap', icon: 'grid-view' },
  { value: 'text', label: 'Text', icon: 'notes' },
] as const;

const BANDS: readonly { minFraction: number; label: string; tone: Tone }[] = [
  { minFraction: 0.7, label: 'Strong', tone: 'success' },
  { minFraction: 0.5, label: 'Mixed', tone: 'warning' },
  { minFraction: 0, label: 'Low', tone: 'error' },
];

const MAX_COLUMN_COUNT = 6;

interface GroupRowProps {
  survey: Survey;
  group: GroupResult;
  isText: boolean;
}

function GroupRow({ survey, group: { groupIds, scores }, isText }: GroupRowProps): ReactElement {
  const { tones } = useTheme();
  const membersById = useMembersById();
  const names = formatNameList(groupIds.map((id) => getGroupName(id, survey.breakdown, membersById)).sort());
  const isCombined = groupIds.length > 1;
  const name = isCombined ? `${formatCount(groupIds.length, survey.breakdown)}, combined` : names;
  const cells = survey.questions.flatMap((question, index) => {
    const score = scores.scoreByQuestionId[question.id] ?? null;
    if (score === null) return [];
    const band = BANDS.find(({ minFraction }) => getScoreFraction(question, score) >= minFraction);
    const value = formatScore(question, score);
    return { ...question, number: `Q${index + 1}`, value, tone: band?.tone ?? 'neutral' };
  });
  const width = `${100 / Math.min(cells.length, MAX_COLUMN_COUNT)}%` as const;

  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <Text role="heading" variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatCount(scores.responseCount, 'answer')}
        </Text>
      </View>
      {isCombined && (
        <Text variant="caption" tone="secondary">
          {names}
        </Text>
      )}
      {isText ? (
        cells.map(({ id, prompt, value }) => (
          <View key={id} accessible style={styles.line}>
            <Text variant="subhead" tone="secondary" style={styles.prompt}>
              {prompt}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
        ))
      ) : (
        <View style={styles.cells}>
          {cells.map(({ id, prompt, number, value, tone }) => (
            <View key={id} accessible role="img" aria-label={`${name}: ${prompt} ${value}`} style={{ width }}>
              <View style={[styles.cell, { backgroundColor: tones[tone].background }]}>
                <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.15}>
                  {number}
                </Text>
                <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.15}>
                  {value}
                </Text>
              </View>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

/** Hidden from screen readers, because each cell's label holds its question. */
function HeatmapLegend({ questions }: Pick<Survey, 'questions'>): ReactElement {
  return (
    <View aria-hidden style={styles.group}>
      <View style={styles.bands}>
        {BANDS.map(({ label, tone }) => (
          <Badge key={label} label={label} tone={tone} />
        ))}
      </View>
      {questions.map(
        (question, index) =>
          isScaleQuestion(question) && (
            <View key={question.id} style={styles.line}>
              <Text variant="captionStrong" style={styles.number}>{`Q${index + 1}`}</Text>
              <Text variant="caption" tone="secondary" userContent style={styles.prompt}>
                {question.prompt}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

export function GroupHeatmap({ survey }: { survey: Survey }): ReactElement {
  const { status, items, hasMore, loadMore, refresh } = useLiveQuery(
    createGroupResultsQuery(useSession(), survey.id),
  );
  const [view, setView] = useState<'heatmap' | 'text'>('heatmap');

  return (
    <>
      <SectionHeader title={`By ${survey.breakdown}`} />
      <SegmentedControl accessibilityLabel="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {items.length === 0 ? (
        <LiveStatusView status={status} onRetry={refresh} />
      ) : (
        <ListGroup>
          {items.map((group) => (
            <GroupRow key={group.id} survey={survey} group={group} isText={view === 'text'} />
          ))}
          {hasMore && <Button label="Show more groups" variant="ghost" compact onPress={loadMore} />}
          {view === 'heatmap' && <HeatmapLegend questions={survey.questions} />}
        </ListGroup>
      )}
      <Notice
        inline
        icon="lock"
        message={`Groups are combined until each has at least ${MIN_RESPONSE_COUNT} answers.`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, writingDirection: 'ltr' },
  cells: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { alignItems: 'center', margin: 2, paddingVertical: 6, borderRadius: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.md },
  prompt: { flex: 1 },
  bands: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  number: { fontVariant: ['tabular-nums'] },
});
