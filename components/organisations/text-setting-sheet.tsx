import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { DraftSheetFooter } from '@/components/forms/draft-sheet-footer';
import { getTextFieldProps } from '@/components/forms/field-props';
import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import type { OrganisationChange } from '@/domain/organisations/organisation-settings';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { useSaveOrganisationChange } from '@/hooks/organisations/use-organisation-change';
import { textDraftSchema } from '@/lib/drafts/form-draft';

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
  const saveChange = useSaveOrganisationChange();
  const { form, hasDraft, discardDraft, isSubmitting } = useDraftForm({
    draftKey: { area: 'draft', name: draftName, schema: textDraftSchema },
    initialValues: { text: initialText },
    isEditingRecord: true,
    schema: z.object({ text: schema }),
    resetsAfterSubmit: true,
    async submit(_values, { changes }) {
      if (changes.text !== undefined) await saveChange(createChange(changes.text));
    },
    onSubmitted: sheetProps.onClose,
  });

  function discardAndClose(): void {
    discardDraft();
    sheetProps.onClose();
  }

  return (
    <form.Field name="text">
      {(field) => (
        <BottomSheet
          {...sheetProps}
          footer={
            <DraftSheetFooter hasDraft={hasDraft} onDiscard={discardAndClose}>
              <Button label={submitLabel} loading={isSubmitting} onPress={() => form.handleSubmit()} />
            </DraftSheetFooter>
          }
        >
          <TextField
            label={label}
            hint={hint}
            autoFocus
            returnKeyType="done"
            characterLimit={characterLimit}
            onSubmitEditing={() => form.handleSubmit()}
            {...getTextFieldProps(field)}
          />
        </BottomSheet>
      )}
    </form.Field>
  );
}
