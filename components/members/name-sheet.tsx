import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { DraftSheetFooter } from '@/components/forms/draft-sheet-footer';
import { getTextFieldProps } from '@/components/forms/field-props';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { memberNameSchema } from '@/domain/members/member';
import { updateMemberContract } from '@/domain/members/member-contracts';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import { callFunction } from '@/lib/callables/call-function';
import { getNameDraftKey } from '@/lib/members/member-drafts';

import type { MemberSheetProps } from './member-sheet-props';

export function NameSheet({ member, ...sheetProps }: MemberSheetProps): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const { form, hasDraft, discardDraft } = useDraftForm({
    draftKey: getNameDraftKey(member.id),
    initialValues: { text: member.name },
    isEditingRecord: true,
    schema: z.object({ text: memberNameSchema }),
    resetsAfterSubmit: true,
    async submit(_values, { changes: { text } }) {
      if (text === undefined) return;
      await callFunction(session, updateMemberContract, { memberId: member.id, edit: { name: text } });
    },
    onSubmitted() {
      sheetProps.onClose();
      showToast({ message: 'Saved' });
    },
  });

  return (
    <BottomSheet
      {...sheetProps}
      title="Correct their name"
      footer={
        <DraftSheetFooter hasDraft={hasDraft} onDiscard={discardDraft}>
          <Button label="Save" onPress={() => form.handleSubmit()} />
        </DraftSheetFooter>
      }
    >
      <form.Field name="text">
        {(field) => (
          <TextField
            label="Name"
            hint="Once they’ve joined, only they can change it."
            autoCapitalize="words"
            autoCorrect={false}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
    </BottomSheet>
  );
}
