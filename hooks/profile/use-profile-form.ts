import * as z from 'zod/mini';

import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { profileInputSchema, type ProfileInput } from '@/domain/profile/profile';
import { useDraftForm, type DraftForm } from '@/hooks/forms/use-draft-form';
import { saveProfile } from '@/lib/profile/profile-writes';

const draftSchema = z.object({ name: z.string(), jobTitle: z.string() });

export function useProfileForm(onSaved: () => void): DraftForm<ProfileInput> {
  const session = useSession();
  const { name, jobTitle } = useCurrentMember();
  const { showToast } = useToast();

  return useDraftForm({
    draftKey: { area: 'draft', name: 'profile', schema: draftSchema },
    initialValues: { name, jobTitle: jobTitle ?? '' },
    isEditingRecord: true,
    schema: profileInputSchema,
    resetsAfterSubmit: true,
    submit: (_values, { changes }) => saveProfile(session, changes),
    onSubmitted() {
      onSaved();
      showToast({ message: 'Profile saved' });
    },
  });
}
