import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { confirmMembershipContract, declineMembershipContract } from '@/domain/sign-in/welcome';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { useSchemaForm, type SchemaForm } from '@/hooks/forms/use-schema-form';
import { callFunction } from '@/lib/callables/call-function';

type WelcomeValues = { name: string };

export function useWelcomeForm(onConfirmed: () => void): SchemaForm<WelcomeValues> {
  const session = useSession();
  const { name } = useCurrentMember();

  const { form } = useSchemaForm<WelcomeValues>({
    defaultValues: { name },
    schema: confirmMembershipContract.input,
    async submit(values) {
      await callFunction(session, confirmMembershipContract, values);
      onConfirmed();
    },
  });
  return form;
}

/** The session ends when the member's own document shows the deletion. */
export function useDeclineMembership(): Action<void> {
  const session = useSession();
  return useAction(() => callFunction(session, declineMembershipContract, {}));
}
