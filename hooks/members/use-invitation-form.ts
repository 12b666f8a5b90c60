import { useState } from 'react';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { invitationSchema, inviteMemberContract, type Invitation } from '@/domain/members/invitations';
import { useDraftForm } from '@/hooks/forms/use-draft-form';
import type { SchemaForm } from '@/hooks/forms/use-schema-form';
import { callFunction } from '@/lib/callables/call-function';
import { INVITATION_DRAFT_KEY } from '@/lib/members/member-drafts';

import { useDeliveryToast } from './use-delivery-toast';

interface InvitationForm {
  form: SchemaForm<Invitation>;
  /** The server's refusal of the address, until the form changes. */
  addressRefusal: string | undefined;
}

export function useInvitationForm(onInvited: () => void): InvitationForm {
  const session = useSession();
  const { showToast } = useToast();
  const showDeliveryToast = useDeliveryToast();
  const [addressRefusal, setAddressRefusal] = useState<string>();

  const { form } = useDraftForm({
    draftKey: INVITATION_DRAFT_KEY,
    initialValues: { email: '', name: '' },
    schema: invitationSchema,
    resetsAfterSubmit: true,
    onChange: () => setAddressRefusal(undefined),
    async submit(invitation) {
      const { delivery } = await callFunction(session, inviteMemberContract, invitation);
      showDeliveryToast(delivery);
    },
    onSubmitted: onInvited,
    onRefusal(message, { reasonCode }) {
      if (reasonCode === 'address_in_use' || reasonCode === 'address_deactivated') setAddressRefusal(message);
      else showToast({ message, tone: 'error' });
    },
  });
  return { form, addressRefusal };
}
