import { revalidateLogic, useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import type { OrganisationChange } from '@/domain/organisations/organisation-settings';
import { useOrganisationChange } from '@/hooks/organisations/use-organisation-change';

interface TextSettingSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  label: string;
  hint: string;
  submitLabel: string;
  initialText: string;
  characterLimit: number;
  schema: z.ZodMiniString<string>;
  createChange: (text: string) => OrganisationChange;
}

/** Closing the sheet keeps the typed text; only a successful save resets it. */
export function TextSettingSheet({
  label,
  hint,
  submitLabel,
  initialText,
  characterLimit,
  schema,
  createChange,
  ...sheetProps
}: TextSettingSheetProps): ReactElement {
  const change = useOrganisationChange(finishEditing);
  const form = useForm({
    defaultValues: { text: initialText },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: z.object({ text: schema }) },
    onSubmit: ({ value }): Promise<boolean> => change.run(createChange(value.text)),
  });

  function finishEditing(): void {
    sheetProps.onClose();
    form.reset();
  }

  return (
    <form.Field name="text">
      {(field) => (
        <BottomSheet
          {...sheetProps}
          footer={
            <Button label={submitLabel} loading={change.isPending} onPress={() => form.handleSubmit()} />
          }
        >
          <TextField
            label={label}
            hint={hint}
            autoFocus
            returnKeyType="done"
            characterLimit={characterLimit}
            value={field.state.value}
            onChangeText={field.handleChange}
            onSubmitEditing={() => form.handleSubmit()}
            error={field.state.meta.errors[0]?.message}
          />
        </BottomSheet>
      )}
    </form.Field>
  );
}
