import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { UnsentTextCard } from '@/components/forms/unsent-text-card';
import { AssignedReviews } from '@/components/reviews/assigned-reviews';
import { MemberCycleLoader } from '@/components/reviews/member-cycle-loader';
import { ReviewHeader } from '@/components/reviews/review-header';
import { SubjectResults } from '@/components/reviews/subject-results';
import { AcknowledgeSheet } from '@/components/sharing/acknowledge-sheet';
import { AcknowledgementCard, ReleaseBadge } from '@/components/sharing/release-status';
import { ResultsAgendaButton } from '@/components/sharing/results-agenda-button';
import { TeamResults } from '@/components/sharing/team-results';
import { UnsentSummary } from '@/components/sharing/unsent-summary';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { formatCycleDates } from '@/domain/cycles/format-cycle-dates';
import { getFirstName } from '@/domain/directory/directory-member';
import { isReportEmpty } from '@/domain/results/subject-report';
import { useMember } from '@/hooks/directory/use-directory';
import { useSaveResults } from '@/hooks/results/use-save-results';
import { useReleaseState, useSubjectResults } from '@/hooks/results/use-subject-results';
import { getCommentDraftKey } from '@/lib/sharing/sharing-drafts';

function OwnResults({ cycle }: { cycle: Cycle }): ReactElement {
  const { memberId } = useSession();
  const results = useSubjectResults(cycle, memberId);
  const { status, canRead, report, release } = results;
  const saveResults = useSaveResults(cycle, results);
  const [isAcknowledging, setIsAcknowledging] = useState(false);
  const isComplete = status === 'ready' && canRead && cycle.resultsStage !== 'preparing';
  const hasResults = isComplete && (release !== undefined || !isReportEmpty(report));

  return (
    <Screen
      title="Your results"
      subtitle={cycle.name}
      actions={
        hasResults && (
          <IconButton icon="picture-as-pdf" label="Save as PDF" filled onPress={() => saveResults.run()} />
        )
      }
      footer={
        isComplete &&
        release?.acknowledgement === 'requested' && (
          <Button label="Acknowledge receipt" icon="done" onPress={() => setIsAcknowledging(true)} />
        )
      }
    >
      <TeamResults cycle={cycle} />
      {hasResults && (
        <Notice
          inline
          icon="lock"
          message="Only you, your manager and admins can read these. Each reviewer can read their own."
        />
      )}
      {release?.acknowledgement === 'given' && (
        <UnsentTextCard
          draftKey={getCommentDraftKey(cycle.id)}
          selectText={({ comment }) => comment}
          savedText={release.comment}
          message="You acknowledged these results without this comment, and it can’t be added."
        />
      )}
      <SubjectResults cycle={cycle} subjectId={memberId}>
        {release && <AcknowledgementCard release={release} />}
      </SubjectResults>
      <AssignedReviews cycle={cycle} />
      <AcknowledgeSheet
        cycleId={cycle.id}
        visible={isAcknowledging}
        onClose={() => setIsAcknowledging(false)}
      />
    </Screen>
  );
}

function ColleagueResults({ cycle, subjectId }: { cycle: Cycle; subjectId: string }): ReactElement {
  const subject = useMember(subjectId);
  const releaseState = useReleaseState(cycle, subjectId);
  const { status, relation, release, isPending } = releaseState;
  const name = getFirstName(subject);

  return (
    <Screen
      title="Results"
      subtitle={cycle.name}
      footer={
        isPending &&
        cycle.resultsStage === 'sharing' && (
          <Button
            label="Write a summary"
            icon="edit"
            onPress={() => router.navigate(`/reviews/share/${cycle.id}/${subjectId}`)}
          />
        )
      }
    >
      <ReviewHeader
        subject={subject}
        caption={formatCycleDates(cycle)}
        badge={<ReleaseBadge {...releaseState} />}
      >
        {subject.status !== 'deleted' && relation !== 'colleague' && (
          <Notice
            inline
            icon="lock"
            message={
              isPending
                ? `${name} can’t see these until they’re shared${cycle.resultsStage === 'calibrating' ? ', after calibration' : ''}.`
                : `Only ${name}, their manager and admins can read these. Each reviewer can read their own.`
            }
          />
        )}
        {release && relation === 'manager' && <ResultsAgendaButton cycle={cycle} subject={subject} />}
      </ReviewHeader>
      {status === 'ready' && !isPending && (
        <UnsentSummary cycleId={cycle.id} subjectId={subjectId} release={release} />
      )}
      <SubjectResults cycle={cycle} subjectId={subjectId}>
        {release && <AcknowledgementCard release={release} />}
      </SubjectResults>
    </Screen>
  );
}

/** The member's own results or, with `subjectId`, those of someone whom they manage or administer. */
export function ResultsScreen(): ReactElement {
  const { memberId } = useSession();
  const { cycleId, subjectId = memberId } = useLocalSearchParams<{ cycleId: string; subjectId?: string }>();

  return (
    <MemberCycleLoader cycleId={cycleId} title={subjectId === memberId ? 'Your results' : 'Results'}>
      {(cycle) =>
        subjectId === memberId ? (
          <OwnResults cycle={cycle} />
        ) : (
          <ColleagueResults cycle={cycle} subjectId={subjectId} />
        )
      }
    </MemberCycleLoader>
  );
}
