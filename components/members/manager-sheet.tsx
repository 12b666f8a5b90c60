import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { getFirstName } from '@/domain/directory/directory-member';
import { useUpdateMember } from '@/hooks/members/use-member-actions';

import { ManagerField } from './manager-field';
import type { MemberSheetProps } from './member-sheet-props';

export function ManagerSheet({ member, ...sheetProps }: MemberSheetProps): ReactElement {
  const [managerId, setManagerId] = useState<string | null>(null);
  const updateMember = useUpdateMember(member.id, sheetProps.onClose);
  const firstName = getFirstName(member);

  return (
    <BottomSheet
      {...sheetProps}
      title={`Who manages ${firstName}?`}
      onClosed={() => setManagerId(null)}
      footer={
        managerId !== null ? (
          <Button label="Save" onPress={() => updateMember.run({ managerId })} />
        ) : (
          member.managerId !== null && (
            <Button
              label="Remove manager"
              variant="secondary"
              onPress={() => updateMember.run({ managerId })}
            />
          )
        )
      }
    >
      <ManagerField member={member} managerId={managerId} onChange={setManagerId} />
      <Notice
        inline
        icon="lock-outline"
        message={`A manager can read ${firstName}’s reviews and the feedback shared with their manager.`}
      />
    </BottomSheet>
  );
}
