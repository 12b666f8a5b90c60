import { useState } from 'react';

import { useServices } from '@/context/services-context';
import { useSessionController } from '@/context/session-context';
import { selectMembershipContract } from '@/domain/sign-in/sign-in';
import { useAction } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';

import { useSignInSteps } from './use-sign-in-steps';

interface MembershipSelection {
  selectMembership(memberId: string): void;
  pendingMemberId: string | null;
  refusalMessage: string | null;
}

export function useSelectMembership(signInToken: string): MembershipSelection {
  const services = useServices();
  const sessionController = useSessionController();
  const { returnToSignIn } = useSignInSteps();
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);

  const selection = useAction(
    async (memberId: string) => {
      setSelectedMemberId(memberId);
      setRefusalMessage(null);
      await sessionController.signIn(
        await callFunction(services, selectMembershipContract, { signInToken, memberId }),
      );
    },
    {
      onRefusal: (message, { reasonCode }) =>
        reasonCode === 'sign_in_expired' ? returnToSignIn(message) : setRefusalMessage(message),
    },
  );

  return {
    selectMembership: (memberId) => void selection.run(memberId),
    pendingMemberId: selection.isPending ? selectedMemberId : null,
    refusalMessage,
  };
}
