import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { getTextFieldProps } from '@/components/forms/field-props';
import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useInvitationForm } from '@/hooks/members/use-invitation-form';

export function InviteSheet(sheetProps: Omit<SheetProps, 'title'>): ReactElement {
  const { form, addressRefusal } = useInvitationForm(sheetProps.onClose);
  const nameInputRef = useRef<TextInput>(null);

  return (
    <BottomSheet
      {...sheetProps}
      title="Invite a teammate"
      footer={
        <form.Subscribe selector={(state) => state.isSubmitting}>
          {(isSubmitting) => (
            <Button
              label="Send invitation"
              icon="send"
              loading={isSubmitting}
              onPress={() => form.handleSubmit()}
            />
          )}
        </form.Subscribe>
      }
    >
      <form.Field name="email">
        {(field) => (
          <TextField
            label="Work e-mail"
            placeholder="name@company.com"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => nameInputRef.current?.focus()}
            value={field.state.value}
            onChangeText={field.handleChange}
            error={field.state.meta.errors[0]?.message ?? addressRefusal}
          />
        )}
      </form.Field>
      <form.Field name="name">
        {(field) => (
          <TextField
            ref={nameInputRef}
            label="Name (optional)"
            hint="They can correct it when they first sign in."
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={() => form.handleSubmit()}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
    </BottomSheet>
  );
}
