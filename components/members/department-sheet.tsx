import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { departmentSchema } from '@/domain/members/member';
import { listDepartments } from '@/domain/members/member-filters';
import { normaliseText } from '@/domain/text/normalise-text';
import { useMembersById } from '@/hooks/directory/use-directory';
import { useUpdateMember } from '@/hooks/members/use-member-actions';

import type { MemberSheetProps } from './member-sheet-props';

const MAX_SUGGESTION_COUNT = 8;

export function DepartmentSheet({ member, ...sheetProps }: MemberSheetProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const departments = listDepartments(useMembersById().values());
  const updateMember = useUpdateMember(member.id, () => {
    setTypedText(null);
    sheetProps.onClose();
  });

  const department = typedText ?? member.department ?? '';
  const error = departmentSchema.safeParse(department).error?.issues[0]?.message;
  const suggestions = departments
    .filter((name) => normaliseText(name).includes(normaliseText(typedText ?? '')))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <BottomSheet
      {...sheetProps}
      title="Choose a department"
      footer={<Button label="Save" disabled={!!error} onPress={() => updateMember.run({ department })} />}
    >
      <TextField
        label="Department"
        hint="Leave it blank for none."
        autoCapitalize="words"
        value={department}
        onChangeText={setTypedText}
        error={error}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((name) => (
            <Chip key={name} label={name} selected={name === department} onPress={() => setTypedText(name)} />
          ))}
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
