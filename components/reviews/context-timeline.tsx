import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimelineList } from '@/components/timeline/timeline-list';
import { ChipTabs } from '@/components/ui/chip-tabs';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatDateWithYear } from '@/domain/dates/format-date';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { areCitationsAllowed } from '@/domain/timeline/citation';
import { getPeriodStartDate } from '@/domain/timeline/review-period';
import type { Review } from '@/hooks/reviews/use-review';
import type { Citations } from '@/hooks/timeline/use-citations';
import { useTimeline } from '@/hooks/timeline/use-timeline';

interface ContextTimelineProps {
  review: Review;
  subject: DirectoryMember;
  citations: Citations;
}

function CitationTargetPicker({ targets, target, selectTarget }: Citations): ReactElement | null {
  if (!target) return null;

  return (
    <>
      <View>
        <Text variant="caption" tone="secondary">{`Cite adds a quotation to question ${target.number}`}</Text>
        <Text variant="label" userContent numberOfLines={3}>
          {target.prompt}
        </Text>
      </View>
      {targets.length > 1 && (
        <ChipTabs
          options={targets.map(({ id, number }) => ({ value: id, label: `Question ${number}` }))}
          value={target.id}
          onChange={selectTarget}
        />
      )}
      <Notice inline icon="visibility" message="You can cite public entries and your own words." />
    </>
  );
}

export function ContextTimeline({ review, subject, citations }: ContextTimelineProps): ReactElement {
  const sinceDate = getPeriodStartDate(review.cycle);
  const timeline = useTimeline(subject, sinceDate);

  return (
    <TimelineList
      timeline={timeline}
      isInSheet
      onCite={citations.target && citations.addCitation}
      emptyTitle="Nothing in this period"
      header={
        <View style={styles.header}>
          {timeline.items.length > 0 && <CitationTargetPicker {...citations} />}
          {!areCitationsAllowed(review.assignment.kind, review.cycle.settings) && (
            <Notice
              inline
              icon="visibility-off"
              message="An anonymous review can’t cite these, because a quotation could identify you."
            />
          )}
          <Notice inline icon="date-range" message={`Since ${formatDateWithYear(sinceDate)}`} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
});
