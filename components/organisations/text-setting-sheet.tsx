import { revalidateLogic, useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import type { OrganisationChange } from '@/domain/organisations/organisation-settings';
import { useOrganisationChange } from '@/hooks/organisations/use-organisation-change';
import { useStoredDraft } from '@/hooks/storage/use-stored-draft';

interface TextSettingSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  draftName: 'organisation-name' | 'value-tag';
  label: string;
  hint: string;
  submitLabel: string;
  initialText: string;
  characterLimit: number;
  schema: z.ZodMiniString<string>;
  createChange: (text: string) => OrganisationChange;
}

/** The typed text is a stored draft until it is saved or equals `initialText` again. */
export function TextSettingSheet({
  draftName,
  label,
  hint,
  submitLabel,
  initialText,
  characterLimit,
  schema,
  createChange,
  ...sheetProps
}: TextSettingSheetProps): ReactElement {
  const { draft, saveDraft, removeDraft } = useStoredDraft({
    area: 'draft',
    name: draftName,
    schema: z.string(),
  });
  const change = useOrganisationChange(finishEditing);
  const form = useForm({
    defaultValues: { text: draft ?? initialText },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: z.object({ text: schema }) },
    listeners: { onChange: ({ formApi }): void => updateDraft(formApi.state.values.text) },
    onSubmit: ({ value }): Promise<boolean> => change.run(createChange(value.text)),
  });

  function updateDraft(text: string): void {
    if (text === initialText) removeDraft();
    else saveDraft(text);
  }

  function finishEditing(): void {
    removeDraft();
    sheetProps.onClose();
    form.reset({ text: initialText });
  }

  return (
    <form.Field name="text">
      {(field) => (
        <BottomSheet
          {...sheetProps}
          footer={
            <>
              {draft !== undefined && (
                <Button label="Discard changes" variant="ghost" onPress={finishEditing} />
              )}
              <Button label={submitLabel} loading={change.isPending} onPress={() => form.handleSubmit()} />
            </>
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
