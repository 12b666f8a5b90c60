import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useCurrentMember } from '@/context/identity-context';
import { getFirstName } from '@/domain/directory/directory-member';
import { isConfirmationRequired } from '@/domain/members/plan-member-edits';
import { useMemberEditChoice } from '@/hooks/members/use-member-choice';

import { ConfirmationNotice } from './confirmation-notice';
import { ManagerField } from './manager-field';
import type { MemberSheetProps } from './member-sheet-props';

export function ManagerSheet({ member, ...sheetProps }: MemberSheetProps): ReactElement {
  const {
    choice: managerId,
    setChoice: setManagerId,
    save,
  } = useMemberEditChoice<string>(member, sheetProps.onClose);
  const firstName = getFirstName(member);
  const currentMemberId = useCurrentMember().id;
  const needsConfirmation = managerId !== null && isConfirmationRequired(member, managerId, currentMemberId);

  return (
    <BottomSheet
      {...sheetProps}
      title={`Who manages ${firstName}?`}
      onClosed={() => setManagerId(null)}
      footer={
        managerId !== null ? (
          <Button label={needsConfirmation ? 'Ask to confirm' : 'Save'} onPress={() => save({ managerId })} />
        ) : (
          member.managerId !== null && (
            <Button label="Remove manager" variant="secondary" onPress={() => save({ managerId })} />
          )
        )
      }
    >
      <ManagerField member={member} managerId={managerId} onChange={setManagerId} />
      {needsConfirmation && <ConfirmationNotice subject={firstName} />}
      <Notice
        inline
        icon="lock"
        message={`A manager can read ${firstName}’s reviews and the feedback shared with their manager.`}
      />
    </BottomSheet>
  );
}
