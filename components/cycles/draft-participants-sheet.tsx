import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useSaveParticipants } from '@/hooks/cycles/use-cycle-actions';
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
  // Closing the sheet keeps the selection, because a stray tap or Android's Back also closes it.
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const saveParticipants = useSaveParticipants(cycle, () => {
    setChosenIds(null);
    sheetProps.onClose();
  });
  const participantIds = chosenIds ?? participants.participantIds;

  return (
    <ParticipantPicker
      {...sheetProps}
      title="Participants"
      members={members}
      selectedIds={participantIds}
      onChange={setChosenIds}
      footer={<Button label="Save" onPress={() => saveParticipants.run(participantIds)} />}
    />
  );
}
