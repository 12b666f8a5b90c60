import type { ReactElement } from 'react';

import { ManagerField } from '@/components/members/manager-field';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { getFirstName } from '@/domain/directory/directory-member';
import type { Leaver } from '@/domain/roster/list-leavers';

interface SuccessorSheetProps {
  visible: boolean;
  leaver: Leaver;
  onChange: (successorId: string | null) => void;
  onClose: () => void;
}

export function SuccessorSheet({ visible, leaver, onChange, onClose }: SuccessorSheetProps): ReactElement {
  return (
    <BottomSheet
      visible={visible}
      title={`Move ${getFirstName(leaver.member)}’s reports to`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ManagerField member={leaver.member} managerId={leaver.successorId} onChange={onChange} />
    </BottomSheet>
  );
}
