import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import { DraftSheetFooter } from '@/components/forms/draft-sheet-footer';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { createDepartmentMatcher } from '@/domain/members/clean-values';
import { departmentSchema } from '@/domain/members/member';
import { updateMemberContract } from '@/domain/members/member-contracts';
import { listDepartments } from '@/domain/members/member-filters';
import { normaliseText } from '@/domain/text/normalise-text';
import { useMembersById } from '@/hooks/directory/use-directory';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { callFunction } from '@/lib/callables/call-function';
import { getDepartmentDraftKey } from '@/lib/members/member-drafts';

import type { MemberSheetProps } from './member-sheet-props';

const MAX_SUGGESTION_COUNT = 8;

export function DepartmentSheet({ member, ...sheetProps }: MemberSheetProps): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const members = [...useMembersById().values()];
  const departments = listDepartments(members);
  const savedDepartment = member.department ?? '';
  const { form, hasDraft, discardDraft } = useDraftForm({
    draftKey: getDepartmentDraftKey(member.id),
    initialValues: { text: savedDepartment },
    isEditingRecord: true,
    schema: z.object({ text: departmentSchema }),
    resetsAfterSubmit: true,
    async submit(_values, { changes: { text } }) {
      if (text === undefined) return;
      const isSameDepartment = normaliseText(text) === normaliseText(savedDepartment);
      const matchDepartment = createDepartmentMatcher(
        isSameDepartment ? [] : members.map(({ department }) => department),
      );
      const edit = { department: matchDepartment(text) };
      await callFunction(session, updateMemberContract, { memberId: member.id, edit });
    },
    onSubmitted() {
      sheetProps.onClose();
      showToast({ message: 'Saved' });
    },
  });

  const department = useStore(form.store, ({ values }) => values.text);
  const error = departmentSchema.safeParse(department).error?.issues[0]?.message;
  // Choosing a suggestion leaves the others in place.
  const searchText = departments.includes(department) ? '' : normaliseText(department);
  const suggestions = departments
    .filter((name) => normaliseText(name).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);

  function changeDepartment(text: string): void {
    form.setFieldValue('text', text);
  }

  return (
    <BottomSheet
      {...sheetProps}
      title="Choose a department"
      footer={
        <DraftSheetFooter hasDraft={hasDraft} onDiscard={discardDraft}>
          <Button label="Save" disabled={!!error} onPress={() => form.handleSubmit()} />
        </DraftSheetFooter>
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
