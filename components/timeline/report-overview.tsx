import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PersonIdentity } from '@/components/directory/person-identity';
import { DirectReports } from '@/components/directory/reporting-lines';
import { AddGoalToAgendaButton } from '@/components/goals/add-goal-to-agenda-button';
import { MemberGoals } from '@/components/goals/member-goals';
import { GiveActions } from '@/components/home/give-actions';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { isAvailableMember } from '@/domain/members/member';
import { useTimeline } from '@/hooks/timeline/use-timeline';

import { RecentMessages } from './recent-messages';
import { ReportMeetings } from './report-meetings';
import { ReportReviews } from './report-reviews';
import { TimelineList } from './timeline-list';

/** The manager's summary of `report`, followed by the timeline. */
export function ReportOverview({ report }: { report: DirectoryMember }): ReactElement {
  const timeline = useTimeline(report);
  const isAvailable = isAvailableMember(report);

  return (
    <TimelineList
      timeline={timeline}
      header={
        <View style={styles.header}>
          <PersonIdentity person={report} />
          {isAvailable && <GiveActions recipientId={report.id} />}
          {isAvailable && <ReportMeetings report={report} />}
          <MemberGoals
            memberId={report.id}
            renderAction={(goal) => (isAvailable ? <AddGoalToAgendaButton goal={goal} /> : undefined)}
          />
          <RecentMessages reportId={report.id} entries={timeline.loadedEntries} />
          <ReportReviews report={report} />
          <DirectReports managerId={report.id} />
          <SectionHeader title="Timeline" subtitle="Only what you can already read" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.xs },
});
