import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SubjectPeersSheet } from '@/components/cycles/subject-peers-sheet';
import { QueryStatusView } from '@/components/live-queries/query-status-view';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCurrentMember } from '@/context/identity-context';
import { getQuestionsForKind, type Cycle } from '@/domain/cycles/cycle';
import { type PoolSummary, type SubjectProgress } from '@/domain/cycles/cycle-progress';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { isAvailableMember } from '@/domain/members/member';
import { arePeersReplaceable } from '@/domain/nominations/nomination';
import { compareByKind } from '@/domain/reviews/assignment';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';
import { formatCount } from '@/domain/text/format-count';
import { useSubjectProgress } from '@/hooks/cycles/use-cycle-statistics';
import { useMembers } from '@/hooks/directory/use-directory';

import { ReviewerRow } from './reviewer-row';

interface SubjectReviewersProps {
  cycle: Cycle;
  subject: DirectoryMember;
}

function PoolRow({ pool }: { pool: PoolSummary }): ReactElement {
  const { kind, askedIds, isTooSmall } = pool;
  const names = useMembers(askedIds)
    .map(({ name }) => name)
    .sort();

  return (
    <ListRow
      icon="visibility-off"
      iconTone="info"
      title={`${formatCount(askedIds.length, kind === 'peer' ? 'peer' : 'report')} asked`}
      subtitle={`${names.join(', ')}. Anonymous: nobody can see who has submitted.`}
    >
      {isTooSmall && (
        <Text variant="captionStrong" tone="warning">
          {`Fewer than ${MIN_POOL_SIZE} can answer, so these reviews can’t be shown`}
        </Text>
      )}
    </ListRow>
  );
}

function ReviewerList({
  cycle,
  subject,
  progress,
}: SubjectReviewersProps & { progress: SubjectProgress }): ReactElement {
  const { assignments, pools, nomination, isParticipant } = progress;
  const isAdmin = useCurrentMember().role === 'admin';
  const [isAddingPeers, setIsAddingPeers] = useState(false);
  const isOpen = cycle.status === 'open' && isParticipant && isAvailableMember(subject);
  const hasPeerQuestions = getQuestionsForKind(cycle.questions, 'peer').length > 0;
  const approvalHref: Href = isAdmin
    ? `/cycles/${cycle.id}/nominations/${subject.id}`
    : `/reviews/approve/${cycle.id}`;

  if (assignments.length + pools.length === 0)
    return <Notice message="Nobody reviews this person in this cycle." />;
  return (
    <>
      <ListGroup>
        {[...assignments].sort(compareByKind).map((assignment) => (
          <ReviewerRow key={assignment.id} assignment={assignment} cycle={cycle} />
        ))}
        {pools.map((pool) => (
          <PoolRow key={pool.kind} pool={pool} />
        ))}
        {isOpen && nomination && nomination.status !== 'approved' && (
          <ListRow
            icon="how-to-reg"
            title={
              nomination.status === 'waiting'
                ? `${formatCount(nomination.nomineeIds.length, 'peer')} to approve`
                : 'No peers nominated yet'
            }
            subtitle={nomination.status === 'waiting' ? undefined : 'You can choose for them.'}
            onPress={() => router.navigate(approvalHref)}
          />
        )}
      </ListGroup>
      {isOpen && hasPeerQuestions && (isAdmin || arePeersReplaceable(cycle.settings)) && (
        <Button label="Add peers" icon="add" variant="secondary" onPress={() => setIsAddingPeers(true)} />
      )}
      <SubjectPeersSheet
        visible={isAddingPeers}
        cycle={cycle}
        subject={subject}
        assignedReviewerIds={[
          ...assignments.map(({ reviewerId }) => reviewerId),
          ...pools.flatMap(({ askedIds }) => askedIds),
        ]}
        onClose={() => setIsAddingPeers(false)}
      />
    </>
  );
}

/** Who reviews one subject, for an admin or the subject's manager. */
export function SubjectReviewers({ cycle, subject }: SubjectReviewersProps): ReactElement {
  const query = useSubjectProgress(cycle, [subject.id]);
  const progress = query.data?.find(({ id }) => id === subject.id);

  return (
    <>
      <SectionHeader title="Reviewers" />
      {progress && <ReviewerList cycle={cycle} subject={subject} progress={progress} />}
      {!progress && query.data && (
        <Notice icon="lock" message="Only their manager and admins can see this." />
      )}
      {!query.data && <QueryStatusView query={query} skeleton={<ListSkeleton count={2} />} />}
    </>
  );
}
