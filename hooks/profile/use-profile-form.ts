import { revalidateLogic, useForm, type StandardSchemaV1 } from '@tanstack/react-form';

import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { profileInputSchema, type ProfileInput } from '@/domain/profile/profile';
import { useAction } from '@/hooks/actions/use-action';
import type { SchemaForm } from '@/hooks/forms/use-draft-form';
import { saveProfile } from '@/lib/profile/profile-writes';

export function useProfileForm(onSaved: () => void): SchemaForm<ProfileInput> {
  const session = useSession();
  const { name, jobTitle } = useCurrentMember();
  const { showToast } = useToast();

  const save = useAction(async (values: ProfileInput) => {
    await saveProfile(session, profileInputSchema.parse(values));
    onSaved();
    showToast({ message: 'Profile saved' });
  });

  return useForm({
    defaultValues: { name, jobTitle: jobTitle ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: profileInputSchema as StandardSchemaV1<ProfileInput, unknown> },
    async onSubmit({ value, formApi }) {
      // An untouched form follows the member document again.
      if (await save.run(value)) formApi.reset();
    },
  });
}
