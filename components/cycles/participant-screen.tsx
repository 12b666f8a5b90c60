import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SubjectReviewers } from '@/components/cycle-progress/subject-reviewers';
import { ReviewHeader } from '@/components/reviews/review-header';
import { SubjectResults } from '@/components/reviews/subject-results';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { navigateBack, Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { hasPools } from '@/domain/cycles/cycle-settings';
import { describeMember, getFirstName } from '@/domain/directory/directory-member';
import { useAmendCycle } from '@/hooks/cycles/use-cycle-actions';
import { useMember } from '@/hooks/directory/use-directory';
import { useFocusedCallback } from '@/hooks/navigation/use-focused-callback';

import { CycleLoader, type LoadedCycle } from './cycle-loader';

function Participant({ cycle, participants, subjectId }: LoadedCycle & { subjectId: string }): ReactElement {
  const subject = useMember(subjectId);
  const [isRemoving, setIsRemoving] = useState(false);
  const isAmendable = cycle.status === 'open' && participants.participantIds.includes(subjectId);
  const leaveScreen = useFocusedCallback(navigateBack);
  const amend = useAmendCycle(cycle.id, () => {
    setIsRemoving(false);
    leaveScreen();
  });

  return (
    <Screen
      title="Participant"
      subtitle={cycle.name}
      actions={
        isAmendable && (
          <IconButton
            icon="person-remove"
            label="Remove from cycle"
            filled
            onPress={() => setIsRemoving(true)}
          />
        )
      }
    >
      <ReviewHeader subject={subject} caption={describeMember(subject)} />
      <SubjectReviewers cycle={cycle} subject={subject} />
      <SectionHeader title="Answers" />
      <SubjectResults cycle={cycle} subjectId={subjectId} />
      <ConfirmSheet
        visible={isRemoving}
        title={`Remove ${getFirstName(subject)} from this cycle?`}
        message={`Unsubmitted reviews about them are removed. Submitted ones stay${hasPools(cycle.settings) ? ', except that anonymous ones are never shown' : ''}. They still write their reviews of others.`}
        confirmLabel="Remove"
        destructive
        onConfirm={() => amend.run({ type: 'remove_participant', memberId: subjectId })}
        onClose={() => setIsRemoving(false)}
      />
    </Screen>
  );
}

export function ParticipantScreen(): ReactElement {
  const { cycleId, subjectId } = useLocalSearchParams<{ cycleId: string; subjectId: string }>();
  return (
    <CycleLoader cycleId={cycleId}>
      {(loadedCycle) => <Participant {...loadedCycle} subjectId={subjectId} />}
    </CycleLoader>
  );
}
