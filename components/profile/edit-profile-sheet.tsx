import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { DraftSheetFooter } from '@/components/forms/draft-sheet-footer';
import { getTextFieldProps } from '@/components/forms/field-props';
import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useProfileForm } from '@/hooks/profile/use-profile-form';

export function EditProfileSheet(sheetProps: Omit<SheetProps, 'title'>): ReactElement {
  const { form, hasDraft, discardDraft } = useProfileForm(sheetProps.onClose);
  const jobTitleRef = useRef<TextInput>(null);

  return (
    <BottomSheet
      {...sheetProps}
      title="Edit profile"
      footer={
        <DraftSheetFooter hasDraft={hasDraft} onDiscard={discardDraft}>
          <Button label="Save" onPress={() => form.handleSubmit()} />
        </DraftSheetFooter>
      }
    >
      <form.Field name="name">
        {(field) => (
          <TextField
            label="Name"
            autoComplete="name"
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => jobTitleRef.current?.focus()}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="jobTitle">
        {(field) => (
          <TextField
            ref={jobTitleRef}
            label="Job title"
            placeholder="Optional"
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={() => form.handleSubmit()}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <Notice inline icon="groups" message="Everyone in your organisation can see your name and job title." />
    </BottomSheet>
  );
}
