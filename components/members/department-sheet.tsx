import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { departmentSchema } from '@/domain/members/member';
import { listDepartments, matchDepartment } from '@/domain/members/member-filters';
import { normaliseText } from '@/domain/text/normalise-text';
import { useMembersById } from '@/hooks/directory/use-directory';
import { useUpdateMember } from '@/hooks/members/use-member-actions';
import { useStoredDraft } from '@/hooks/storage/use-stored-draft';
import { getDepartmentDraftKey } from '@/lib/members/member-drafts';

import type { MemberSheetProps } from './member-sheet-props';

const MAX_SUGGESTION_COUNT = 8;

export function DepartmentSheet({ member, ...sheetProps }: MemberSheetProps): ReactElement {
  const { draft, saveDraft, removeDraft } = useStoredDraft(getDepartmentDraftKey(member.id));
  const members = [...useMembersById().values()];
  const departments = listDepartments(members);
  const updateMember = useUpdateMember(member.id, () => {
    removeDraft();
    sheetProps.onClose();
  });

  const savedDepartment = member.department ?? '';
  const department = draft ?? savedDepartment;
  const error = departmentSchema.safeParse(department).error?.issues[0]?.message;
  // Choosing a suggestion leaves the others in place.
  const searchText = departments.includes(department) ? '' : normaliseText(department);
  const suggestions = departments
    .filter((name) => normaliseText(name).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);

  function changeDepartment(text: string): void {
    if (text === savedDepartment) removeDraft();
    else saveDraft(text);
  }

  function saveDepartment(): Promise<boolean> {
    const isRespelling = normaliseText(department) === normaliseText(savedDepartment);
    return updateMember.run({ department: isRespelling ? department : matchDepartment(department, members) });
  }

  return (
    <BottomSheet
      {...sheetProps}
      title="Choose a department"
      footer={
        <>
          {draft !== undefined && <Button label="Discard changes" variant="ghost" onPress={removeDraft} />}
          <Button label="Save" disabled={!!error} onPress={saveDepartment} />
        </>
      }
    >
      <TextField
        label="Department"
        hint="Leave it blank for none."
        autoCapitalize="words"
        value={department}
        onChangeText={changeDepartment}
        error={error}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === department}
              onPress={() => changeDepartment(name)}
            />
          ))}
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
