import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { QueryStatusView } from '@/components/live-queries/query-status-view';
import { MemberCycleLoader } from '@/components/reviews/member-cycle-loader';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { navigateBack, Screen } from '@/components/ui/screen';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import type { SubjectProgress } from '@/domain/cycles/cycle-progress';
import { formatCount } from '@/domain/text/format-count';
import { useReviewerLoads, useSubjectProgress } from '@/hooks/cycles/use-cycle-statistics';
import { useReports } from '@/hooks/directory/use-directory';
import { useFocusedCallback } from '@/hooks/navigation/use-focused-callback';
import { useApprovalForm } from '@/hooks/nominations/use-approval-form';

import { ApprovalCard } from './approval-card';
import { SmallPoolNotice } from './small-pool-notice';

const TITLE = 'Approve peers';

function ApprovalForm({
  cycle,
  scope,
  subjects,
}: {
  cycle: Cycle;
  scope: string;
  subjects: SubjectProgress[];
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveScreen = useFocusedCallback(navigateBack);
  const { items, isSubmitting, changeNominees, approve } = useApprovalForm({
    cycle,
    scope,
    subjects,
    onApproved() {
      setIsConfirming(false);
      leaveScreen();
    },
  });
  const approvals = items.filter(({ isIncluded }) => isIncluded);
  const requestedIds = approvals.flatMap(({ nomineeIds }) => nomineeIds);
  const loads = useReviewerLoads(cycle, requestedIds);
  const peopleLabel = formatCount(approvals.length, 'person', 'people');

  function getLoad(reviewerId: string): number | undefined {
    const load = loads[reviewerId];
    return load === undefined ? undefined : load + requestedIds.filter((id) => id === reviewerId).length;
  }

  return (
    <Screen
      title={TITLE}
      subtitle={cycle.name}
      footer={
        approvals.length > 0 && (
          <Button
            label={`Approve for ${peopleLabel}`}
            icon="done-all"
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      {items.length === 0 ? (
        <EmptyState
          icon="task-alt"
          tone="success"
          title="Nothing to approve"
          message="No nominations are waiting for you in this cycle."
        />
      ) : (
        <Notice inline message="Each peer’s total counts what they already have and what you’re approving." />
      )}
      {items.map((item) => (
        <ApprovalCard
          key={item.subjectId}
          cycle={cycle}
          item={item}
          getLoad={getLoad}
          onChange={(ids) => changeNominees(item.subjectId, ids)}
        />
      ))}
      <ConfirmSheet
        visible={isConfirming}
        title={`Approve for ${peopleLabel}?`}
        message={`This asks for ${formatCount(requestedIds.length, 'peer review')} and tells each reviewer. You can add more peers later.`}
        confirmLabel="Approve"
        loading={isSubmitting}
        onConfirm={approve}
        onClose={() => setIsConfirming(false)}
      >
        <SmallPoolNotice
          subjectIds={approvals.flatMap(({ subjectId, isPoolTooSmall }) => (isPoolTooSmall ? subjectId : []))}
        />
      </ConfirmSheet>
    </Screen>
  );
}

function Approvals({ cycle, subjectId }: { cycle: Cycle; subjectId?: string }): ReactElement {
  const reports = useReports(useSession().memberId);
  const subjectIds = subjectId ? [subjectId] : reports.map(({ id }) => id);
  // A stored list could omit nominees, and an approval would then replace the current one.
  const progress = useSubjectProgress(cycle, subjectIds, { isStored: false });
  if (progress.data && cycle.status === 'open')
    return <ApprovalForm cycle={cycle} scope={subjectId ?? 'team'} subjects={progress.data} />;

  return (
    <Screen title={TITLE} subtitle={cycle.name}>
      {cycle.status === 'open' ? (
        <QueryStatusView query={progress} skeleton={<CardSkeleton />} />
      ) : (
        <EmptyState
          icon="lock"
          tone="neutral"
          title="This cycle has closed"
          message="Peers can no longer be asked."
        />
      )}
    </Screen>
  );
}

/** A manager's whole team or, with a `subjectId`, one participant for an admin. */
export function ApprovalScreen(): ReactElement {
  const { cycleId, subjectId } = useLocalSearchParams<{ cycleId: string; subjectId?: string }>();
  return (
    <MemberCycleLoader cycleId={cycleId} title={TITLE}>
      {(cycle) => <Approvals cycle={cycle} subjectId={subjectId} />}
    </MemberCycleLoader>
  );
}
