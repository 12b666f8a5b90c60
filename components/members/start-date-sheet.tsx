import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { getFirstName } from '@/domain/directory/directory-member';
import { useUpdateMember } from '@/hooks/members/use-member-actions';

import type { MemberSheetProps } from './member-sheet-props';

export function StartDateSheet({ member, ...sheetProps }: MemberSheetProps): ReactElement {
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const updateMember = useUpdateMember(member.id, sheetProps.onClose);
  const startDate = chosenDate ?? member.startDate;

  return (
    <BottomSheet
      {...sheetProps}
      title={`When did ${getFirstName(member)} start?`}
      onClosed={() => setChosenDate(null)}
      footer={
        <>
          {member.startDate !== null && (
            <Button
              label="Remove start date"
              variant="ghost"
              onPress={() => updateMember.run({ startDate: null })}
            />
          )}
          <Button
            label="Save"
            disabled={startDate === null}
            onPress={() => updateMember.run({ startDate })}
          />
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
