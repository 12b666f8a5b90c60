import { revalidateLogic, useForm, type StandardSchemaV1 } from '@tanstack/react-form';
import { useState } from 'react';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { invitationSchema, inviteMemberContract, type Invitation } from '@/domain/members/invitations';
import { useAction } from '@/hooks/actions/use-action';
import type { SchemaForm } from '@/hooks/forms/use-draft-form';
import { useStoredDraft } from '@/hooks/storage/use-stored-draft';
import { callFunction } from '@/lib/callables/call-function';
import { INVITATION_DRAFT_KEY } from '@/lib/members/member-drafts';

import { useDeliveryToast } from './use-delivery-toast';

const EMPTY_INVITATION: Invitation = { email: '', name: '' };

interface InvitationForm {
  form: SchemaForm<Invitation>;
  /** The server's objection to the address, until the form changes. */
  addressRefusal: string | undefined;
}

export function useInvitationForm(onInvited: () => void): InvitationForm {
  const session = useSession();
  const { showToast } = useToast();
  const showDeliveryToast = useDeliveryToast();
  const [addressRefusal, setAddressRefusal] = useState<string>();
  const { draft, saveDraft, removeDraft } = useStoredDraft(INVITATION_DRAFT_KEY);

  const invite = useAction(
    async ({ invitation, resetForm }: { invitation: Invitation; resetForm: () => void }) => {
      const { delivery } = await callFunction(session, inviteMemberContract, invitation);
      removeDraft();
      resetForm();
      onInvited();
      showDeliveryToast(delivery);
    },
    {
      onRefusal(message, { reasonCode }) {
        if (reasonCode === 'address_in_use' || reasonCode === 'address_deactivated')
          setAddressRefusal(message);
        else showToast({ message, tone: 'error' });
      },
    },
  );

  function handleChange(invitation: Invitation): void {
    setAddressRefusal(undefined);
    if (invitation.email.trim() || invitation.name.trim()) saveDraft(invitation);
    else removeDraft();
  }

  const form: SchemaForm<Invitation> = useForm({
    defaultValues: draft ?? EMPTY_INVITATION,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: invitationSchema as StandardSchemaV1<Invitation, unknown> },
    listeners: { onChange: ({ formApi }) => handleChange(formApi.state.values) },
    onSubmit: ({ value, formApi }) =>
      invite.run({ invitation: value, resetForm: () => formApi.reset(EMPTY_INVITATION) }),
  });
  return { form, addressRefusal };
}
