import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberStrip } from '@/components/directory/member-strip';
import { EmptyState } from '@/components/ui/empty-state';
import { GUTTER, spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createReportFeedbackQuery } from '@/lib/feedback/feedback-queries';

import type { FilterProps } from './active-filters';
import { FeedbackList } from './feedback-lists';

type TeamFeedbackListProps = FilterProps & { reports: readonly DirectoryMember[]; report: DirectoryMember };

export function TeamFeedbackList({
  reports,
  report,
  filter,
  onFilterChange,
}: TeamFeedbackListProps): ReactElement {
  const result = useLiveQuery(createReportFeedbackQuery(useSession(), report.id, filter.tone));

  return (
    <>
      <View style={styles.reports}>
        <MemberStrip
          members={reports}
          selectedId={report.id}
          onSelect={({ id }) => router.setParams({ reportId: id })}
        />
      </View>
      <FeedbackList
        key={report.id}
        result={result}
        filter={{ tone: filter.tone, personId: null }}
        onFilterChange={onFilterChange}
        empty={
          <EmptyState
            icon="forum"
            title="Nothing shared with you yet"
            message={`Feedback for ${getFirstName(report)} appears here when the sender chooses “Their manager too”.`}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  reports: { paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
});
