import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { MAX_LATE_PARTICIPANT_COUNT } from '@/domain/cycles/cycle';
import { useAmendCycle } from '@/hooks/cycles/use-cycle-actions';
import { useAvailableMembers } from '@/hooks/directory/use-directory';

import type { LoadedCycle } from './cycle-loader';
import { ParticipantPicker } from './participant-picker';

type AddParticipantsSheetProps = LoadedCycle & { visible: boolean; onClose: () => void };

export function AddParticipantsSheet({
  cycle,
  participants,
  ...sheetProps
}: AddParticipantsSheetProps): ReactElement {
  const participantIds = new Set(participants.participantIds);
  const candidates = useAvailableMembers().filter(({ id }) => !participantIds.has(id));
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const amend = useAmendCycle(cycle.id, sheetProps.onClose);
  const isOverLimit = memberIds.length > MAX_LATE_PARTICIPANT_COUNT;

  function changeSelection(ids: string[]): void {
    amend.dismissRetry();
    setMemberIds(ids);
  }

  return (
    <ParticipantPicker
      {...sheetProps}
      title="Add participants"
      members={candidates}
      selectedIds={memberIds}
      onChange={changeSelection}
      onClosed={() => changeSelection([])}
      footer={
        <>
          {isOverLimit && (
            <FieldError message={`You can add up to ${MAX_LATE_PARTICIPANT_COUNT} people at once.`} />
          )}
          <Button
            label="Add to cycle"
            disabled={memberIds.length === 0 || isOverLimit}
            onPress={() => amend.run({ type: 'add_participants', memberIds })}
          />
        </>
      }
    />
  );
}
