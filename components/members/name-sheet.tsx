import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { memberNameSchema } from '@/domain/members/member';
import { useUpdateMember } from '@/hooks/members/use-member-actions';

import type { MemberSheetProps } from './member-sheet-props';

export function NameSheet({ member, ...sheetProps }: MemberSheetProps): ReactElement {
  const [typedName, setTypedName] = useState<string | null>(null);
  const updateMember = useUpdateMember(member.id, () => {
    setTypedName(null);
    sheetProps.onClose();
  });
  const name = typedName ?? member.name;
  const error = memberNameSchema.safeParse(name).error?.issues[0]?.message;

  return (
    <BottomSheet
      {...sheetProps}
      title="Correct their name"
      footer={<Button label="Save" disabled={!!error} onPress={() => updateMember.run({ name })} />}
    >
      <TextField
        label="Name"
        hint="Once they’ve joined, only they can change it."
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        onChangeText={setTypedName}
        error={error}
      />
    </BottomSheet>
  );
}
