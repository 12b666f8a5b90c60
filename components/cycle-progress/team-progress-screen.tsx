import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MemberRow } from '@/components/directory/member-row';
import { QueryStatusView } from '@/components/live-queries/query-status-view';
import { MemberCycleLoader } from '@/components/reviews/member-cycle-loader';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { listAwaitedIds, type SubjectProgress } from '@/domain/cycles/cycle-progress';
import { hasPools } from '@/domain/cycles/cycle-settings';
import { getFirstName } from '@/domain/directory/directory-member';
import { describeDueDate } from '@/domain/reviews/assignment-status';
import { formatCount } from '@/domain/text/format-count';
import { formatNameList } from '@/domain/text/format-name-list';
import { useRefreshProgress, useSubjectProgress } from '@/hooks/cycles/use-cycle-statistics';
import { useToday } from '@/hooks/dates/use-now';
import { useMember, useMembers, useReports } from '@/hooks/directory/use-directory';

const TITLE = 'Your team';

function ReportRow({ cycle, progress }: { cycle: Cycle; progress: SubjectProgress }): ReactElement {
  const { memberId } = useSession();
  const report = useMember(progress.id);
  const awaitedIds = listAwaitedIds(progress);
  const otherNames = useMembers(awaitedIds.filter((id) => id !== memberId)).map(getFirstName);
  const names = awaitedIds.includes(memberId) ? ['you', ...otherNames] : otherNames;

  return (
    <MemberRow
      member={report}
      subtitle={names.length > 0 ? `Waiting for ${formatNameList(names)}` : 'Every named review is in'}
      trailing={names.length === 0 && <Badge label="Done" tone="success" icon="check" />}
      onPress={() => router.navigate(`/reviews/team/${cycle.id}/${report.id}`)}
    >
      {progress.pools.some((pool) => pool.kind === 'peer' && pool.isTooSmall) && (
        <Text variant="captionStrong" tone="warning">
          Needs more peers
        </Text>
      )}
    </MemberRow>
  );
}

function TeamSummary({
  cycle,
  subjects,
}: {
  cycle: Cycle;
  subjects: readonly SubjectProgress[];
}): ReactElement {
  const { memberId } = useSession();
  const today = useToday();
  const assignments = subjects.flatMap((subject) => subject.assignments);
  const outstanding = assignments.filter(({ status }) => status !== 'submitted');
  const ownAssignments = outstanding.filter(({ reviewerId }) => reviewerId === memberId);
  const approvalCount = subjects.filter(({ nomination }) => nomination?.status === 'waiting').length;
  const ownTasks = [
    approvalCount > 0 && formatCount(approvalCount, 'approval'),
    ownAssignments.length > 0 && formatCount(ownAssignments.length, 'review'),
  ].filter((task) => task !== false);
  const submittedCount = assignments.length - outstanding.length;
  const [nextAssignment] = ownAssignments;

  return (
    <Card>
      <Text role="heading" variant="title">
        {ownTasks.length > 0 ? 'Over to you' : 'Nothing is waiting for you'}
      </Text>
      {ownTasks.length > 0 && <Text tone="secondary">{`You have ${formatNameList(ownTasks)} to do.`}</Text>}
      <ProgressBar label="Your team’s reviews" progress={submittedCount / Math.max(1, assignments.length)} />
      <Text variant="caption" tone="secondary">
        {`${submittedCount} of ${assignments.length} submitted · ${describeDueDate(cycle.dueDate, today)}`}
      </Text>
      {approvalCount > 0 && (
        <Button
          label="Approve peers"
          icon="done-all"
          onPress={() => router.navigate(`/reviews/approve/${cycle.id}`)}
        />
      )}
      {approvalCount === 0 && nextAssignment && (
        <Button
          label="Write the next review"
          icon="edit"
          onPress={() => router.navigate(`/reviews/${nextAssignment.id}`)}
        />
      )}
    </Card>
  );
}

function TeamProgress({ cycle }: { cycle: Cycle }): ReactElement {
  const reports = useReports(useSession().memberId);
  const query = useSubjectProgress(
    cycle,
    reports.map(({ id }) => id),
  );
  const refresh = useRefreshProgress(cycle.id);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const subjects = query.data?.filter(({ isParticipant }) => isParticipant);

  function refreshTeam(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <Screen title={TITLE} subtitle={cycle.name} refreshing={isRefreshing} onRefresh={refreshTeam}>
      {!subjects && <QueryStatusView query={query} />}
      {subjects?.length === 0 && (
        <EmptyState icon="groups" tone="neutral" title="None of your reports take part" />
      )}
      {!!subjects?.length && (
        <>
          <TeamSummary cycle={cycle} subjects={subjects} />
          <ListGroup>
            {subjects.map((progress) => (
              <ReportRow key={progress.id} cycle={cycle} progress={progress} />
            ))}
          </ListGroup>
          {hasPools(cycle.settings) && (
            <Notice
              inline
              icon="visibility-off"
              message="Anonymous reviews aren’t counted here. Peerlight reminds those reviewers itself."
            />
          )}
        </>
      )}
    </Screen>
  );
}

/** The outstanding tasks of a manager's reports. After the close, the results replace it. */
export function TeamProgressScreen(): ReactElement {
  const { cycleId } = useLocalSearchParams<{ cycleId: string }>();
  return (
    <MemberCycleLoader cycleId={cycleId} title={TITLE}>
      {(cycle) =>
        cycle.status === 'closed' ? (
          <Redirect href={`/reviews/results/${cycle.id}`} />
        ) : (
          <TeamProgress cycle={cycle} />
        )
      }
    </MemberCycleLoader>
  );
}
