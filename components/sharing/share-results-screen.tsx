import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getTextFieldProps } from '@/components/forms/field-props';
import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { ResultsReport } from '@/components/results/results-report';
import { MemberCycleLoader } from '@/components/reviews/member-cycle-loader';
import { SubjectResults } from '@/components/reviews/subject-results';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { navigateBack, Screen } from '@/components/ui/screen';
import { CardSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useSession } from '@/context/session-context';
import type { Cycle } from '@/domain/cycles/cycle';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import type { Release } from '@/domain/sharing/release';
import { MAX_SUMMARY_LENGTH } from '@/domain/sharing/sharing-contracts';
import { useMember } from '@/hooks/directory/use-directory';
import { useSubjectResults } from '@/hooks/results/use-subject-results';
import { useSummaryForm } from '@/hooks/sharing/use-sharing-forms';

import { ResultsAgendaButton } from './results-agenda-button';
import { UnsentSummary } from './unsent-summary';

function SharedStep({
  cycle,
  subject,
  release,
}: {
  cycle: Cycle;
  subject: DirectoryMember;
  release: Release;
}): ReactElement {
  return (
    <Screen
      title="Share results"
      subtitle={cycle.name}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <EmptyState
        icon="task-alt"
        tone="success"
        title={`Shared with ${getFirstName(subject)}`}
        message="Results land best in a conversation."
      />
      <UnsentSummary cycleId={cycle.id} subjectId={subject.id} release={release} />
      <ResultsAgendaButton cycle={cycle} subject={subject} />
    </Screen>
  );
}

function ShareResults({ cycle, subjectId }: { cycle: Cycle; subjectId: string }): ReactElement {
  const { memberId } = useSession();
  const subject = useMember(subjectId);
  const name = getFirstName(subject);
  const { status, relation, report, release, overallRating, isPending, isPoolMember, refresh } =
    useSubjectResults(cycle, subjectId);
  const [step, setStep] = useState<'write' | 'preview' | 'confirm'>('write');
  const rating = overallRating?.rating ?? null;
  const { form, submitConfirmed } = useSummaryForm({
    cycleId: cycle.id,
    subjectId,
    expectedRating: rating,
    onPreview: () => setStep('preview'),
  });
  const summary = form.state.values.summary.trim();

  if (release && relation !== 'subject')
    return <SharedStep cycle={cycle} subject={subject} release={release} />;
  if (status !== 'ready' || !isPending || relation === 'subject') {
    return (
      <Screen title="Share results" subtitle={cycle.name}>
        <LiveStatusView status={status} onRetry={refresh} skeleton={<CardSkeleton />} />
        {status === 'ready' && <UnsentSummary cycleId={cycle.id} subjectId={subjectId} release={release} />}
      </Screen>
    );
  }
  if (step === 'write') {
    return (
      <Screen
        key="write"
        title={`Summary for ${name}`}
        subtitle={cycle.name}
        footer={<Button label="Preview" icon="visibility" onPress={() => form.handleSubmit()} />}
      >
        <form.Field name="summary">
          {(field) => (
            <TextField
              label="Summary"
              hint={`${name} reads this first. It stays on this phone until you share.`}
              placeholder="What went well, what matters most now, and how you’ll help"
              multiline
              characterLimit={MAX_SUMMARY_LENGTH}
              {...getTextFieldProps(field)}
            />
          )}
        </form.Field>
        <SubjectResults cycle={cycle} subjectId={subjectId} />
      </Screen>
    );
  }
  return (
    <Screen
      key="preview"
      title="Preview"
      subtitle={cycle.name}
      onBack={() => setStep('write')}
      footer={<Button label={`Share with ${name}`} icon="send" onPress={() => setStep('confirm')} />}
    >
      <Notice
        tone="info"
        icon="visibility"
        message={
          isPoolMember
            ? `${name} will see this, and any anonymous reviews that are hidden from you.`
            : `This is exactly what ${name} will see.`
        }
        action={{ label: 'Edit summary', onPress: () => setStep('write') }}
      />
      <ResultsReport
        cycle={cycle}
        report={report}
        shared={{ overallRating: rating, summary, releasedById: memberId }}
        subjectName={null}
        hasLinks={false}
      />
      <ConfirmSheet
        visible={step === 'confirm'}
        title={`Share with ${name} now?`}
        message={`Once shared, your summary${rating === null ? '' : ` and the overall rating of ${rating}`} can’t be changed or taken back.`}
        confirmLabel="Share now"
        onConfirm={submitConfirmed}
        onClose={() => setStep('preview')}
      />
    </Screen>
  );
}

export function ShareResultsScreen(): ReactElement {
  const { cycleId, subjectId } = useLocalSearchParams<{ cycleId: string; subjectId: string }>();
  return (
    <MemberCycleLoader cycleId={cycleId} title="Share results">
      {(cycle) => <ShareResults cycle={cycle} subjectId={subjectId} />}
    </MemberCycleLoader>
  );
}
