import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useSaveParticipants, type ParticipantSelection } from '@/hooks/cycles/use-cycle-actions';
import { useAvailableMembers } from '@/hooks/directory/use-directory';

import type { LoadedCycle } from './cycle-loader';
import { ParticipantPicker } from './participant-picker';

type DraftParticipantsSheetProps = LoadedCycle & { visible: boolean; onClose: () => void };

export function DraftParticipantsSheet({
  cycle,
  participants,
  ...sheetProps
}: DraftParticipantsSheetProps): ReactElement {
  const members = useAvailableMembers();
  // Closing the sheet keeps the selection, because an accidental tap or Android's Back also closes it.
  const [selection, setSelection] = useState<ParticipantSelection | null>(null);
  const saveParticipants = useSaveParticipants(cycle, () => {
    setSelection(null);
    sheetProps.onClose();
  });
  const { baseIds, chosenIds } = selection ?? {
    baseIds: participants.participantIds,
    chosenIds: participants.participantIds,
  };

  function changeSelection(ids: string[]): void {
    saveParticipants.dismissRetry();
    setSelection({ baseIds, chosenIds: ids });
  }

  return (
    <ParticipantPicker
      {...sheetProps}
      title="Participants"
      members={members}
      selectedIds={chosenIds}
      onChange={changeSelection}
      footer={<Button label="Save" onPress={() => saveParticipants.run({ baseIds, chosenIds })} />}
    />
  );
}
