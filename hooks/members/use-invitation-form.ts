import { revalidateLogic, useForm, type StandardSchemaV1 } from '@tanstack/react-form';
import { useState } from 'react';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { invitationSchema, inviteMemberContract, type Invitation } from '@/domain/members/invitations';
import { useAction } from '@/hooks/actions/use-action';
import type { SchemaForm } from '@/hooks/forms/use-draft-form';
import { callFunction } from '@/lib/callables/call-function';

import { useDeliveryToast } from './use-delivery-toast';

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

  const invite = useAction(
    async ({ invitation, resetForm }: { invitation: Invitation; resetForm: () => void }) => {
      const { delivery } = await callFunction(session, inviteMemberContract, invitation);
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

  const form: SchemaForm<Invitation> = useForm({
    defaultValues: { email: '', name: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: invitationSchema as StandardSchemaV1<Invitation, unknown> },
    listeners: { onChange: () => setAddressRefusal(undefined) },
    onSubmit: ({ value, formApi }) => invite.run({ invitation: value, resetForm: () => formApi.reset() }),
  });
  return { form, addressRefusal };
}
