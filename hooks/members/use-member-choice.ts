import { useState } from 'react';

import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { getFirstName, type DirectoryMember } from '@/domain/directory/directory-member';
import {
  deactivateMemberContract,
  updateMemberContract,
  type MemberEdit,
} from '@/domain/members/member-contracts';
import { formatCount } from '@/domain/text/format-count';
import { useAction } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';

/** A sheet's selected value and the action that saves it. */
interface MemberChoice<Choice, Input> {
  /** Null until the user chooses. */
  choice: Choice | null;
  /** Also dismisses a Retry, which would save the earlier choice. */
  setChoice: (choice: Choice | null) => void;
  save: (input: Input) => Promise<boolean>;
}

/** `perform` resolves to the text of the toast. */
function useMemberChoice<Choice, Input>(
  perform: (input: Input) => Promise<string>,
  onDone: () => void,
): MemberChoice<Choice, Input> {
  const { showToast } = useToast();
  const [choice, setStoredChoice] = useState<Choice | null>(null);
  const action = useAction(async (input: Input) => {
    const message = await perform(input);
    onDone();
    showToast({ message });
  });

  function setChoice(newChoice: Choice | null): void {
    action.dismissRetry();
    setStoredChoice(newChoice);
  }

  return { choice, setChoice, save: action.run };
}

export function useMemberEditChoice<Choice>(
  member: DirectoryMember,
  onDone: () => void,
): MemberChoice<Choice, MemberEdit> {
  const session = useSession();
  return useMemberChoice(async (edit: MemberEdit) => {
    const { pendingCount } = await callFunction(session, updateMemberContract, { memberId: member.id, edit });
    return pendingCount === 0 ? 'Saved' : `${getFirstName(member)} or another admin needs to confirm`;
  }, onDone);
}

/** The choice, and the input of `save`, is the id of the reports' new manager. `save` deactivates `member`. */
export function useSuccessorChoice(
  member: DirectoryMember,
  onDone: () => void,
): MemberChoice<string, string | null> {
  const session = useSession();
  return useMemberChoice(async (successorId: string | null) => {
    const input = { memberId: member.id, successorId };
    const { pendingCount } = await callFunction(session, deactivateMemberContract, input);
    const message = `${getFirstName(member)} is deactivated`;
    return pendingCount === 0
      ? message
      : `${message}. ${formatCount(pendingCount, 'report')} will move to you once confirmed.`;
  }, onDone);
}
