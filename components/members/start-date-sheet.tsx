import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { getFirstName } from '@/domain/directory/directory-member';
import { useMemberEditChoice } from '@/hooks/members/use-member-choice';

import type { MemberSheetProps } from './member-sheet-props';

export function StartDateSheet({ member, ...sheetProps }: MemberSheetProps): ReactElement {
  const {
    choice: chosenDate,
    setChoice: setChosenDate,
    save,
  } = useMemberEditChoice<string>(member, sheetProps.onClose);
  const startDate = chosenDate ?? member.startDate;

  return (
    <BottomSheet
      {...sheetProps}
      title={`When did ${getFirstName(member)} start?`}
      onClosed={() => setChosenDate(null)}
      footer={
        <>
          {member.startDate !== null && (
            <Button label="Remove start date" variant="ghost" onPress={() => save({ startDate: null })} />
          )}
          <Button label="Save" disabled={startDate === null} onPress={() => save({ startDate })} />
        </>
      }
    >
      <DateField
        label="Start date"
        hint="Use it to leave recent joiners out of a review cycle."
        value={startDate}
        onChange={setChosenDate}
      />
    </BottomSheet>
  );
}
