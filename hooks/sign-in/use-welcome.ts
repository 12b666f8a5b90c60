import { revalidateLogic, useForm, type StandardSchemaV1 } from '@tanstack/react-form';

import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { confirmMembershipContract, declineMembershipContract } from '@/domain/sign-in/welcome';
import { useAction, type Action } from '@/hooks/actions/use-action';
import type { SchemaForm } from '@/hooks/forms/use-draft-form';
import { callFunction } from '@/lib/callables/call-function';

type WelcomeValues = { name: string };

export function useWelcomeForm(onConfirmed: () => void): SchemaForm<WelcomeValues> {
  const session = useSession();
  const { name } = useCurrentMember();
  const confirm = useAction(async (values: WelcomeValues) => {
    await callFunction(session, confirmMembershipContract, values);
    onConfirmed();
  });

  return useForm({
    defaultValues: { name },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: confirmMembershipContract.input as StandardSchemaV1<WelcomeValues, unknown> },
    onSubmit: ({ value }) => confirm.run(value),
  });
}

/** The session ends when the member's own document shows the deletion. */
export function useDeclineMembership(): Action<void> {
  const session = useSession();
  return useAction(() => callFunction(session, declineMembershipContract, {}));
}
