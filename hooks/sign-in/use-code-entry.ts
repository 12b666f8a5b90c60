import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/context/services-context';
import { useToast } from '@/context/toast-context';
import type { ReasonCode } from '@/domain/errors/reason-messages';
import { verifySignInCodeContract } from '@/domain/sign-in/sign-in';
import { applyCodeEdit, CODE_LENGTH, signInCodeSchema } from '@/domain/sign-in/sign-in-code';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';
import type { PendingRequest } from '@/lib/sign-in/pending-request';

import { useSignInSteps } from './use-sign-in-steps';

const NEW_CODE_REASON_CODES: readonly ReasonCode[] = ['code_expired', 'code_used', 'code_attempts_exceeded'];

interface CodeFailure {
  message: string;
  /** True when no input can succeed until a new code is sent. */
  needsNewCode: boolean;
}

interface CodeEntry {
  code: string;
  failure: CodeFailure | null;
  isVerifying: boolean;
  /** Submits as soon as the code is complete. */
  editCode(text: string): void;
  submitCode(): void;
  resend: Action<void>;
}

/** `linkedCode` comes from the e-mailed link, and is submitted on mount. */
export function useCodeEntry({ email, signInRequestId }: PendingRequest, linkedCode: string): CodeEntry {
  const services = useServices();
  const { showToast } = useToast();
  const { requestSignIn, applyOutcome, returnToSignIn } = useSignInSteps();
  const [code, setCode] = useState(applyCodeEdit('', linkedCode));
  const [failure, setFailure] = useState<CodeFailure | null>(null);

  const verify = useAction(
    async (input: string) => {
      const result = signInCodeSchema.safeParse(input);
      const [issue] = result.error?.issues ?? [];
      if (issue) return setFailure({ message: issue.message, needsNewCode: false });
      await applyOutcome(
        await callFunction(services, verifySignInCodeContract, { signInRequestId, code: input }),
      );
    },
    {
      onRefusal(message, { reasonCode }) {
        const needsNewCode = NEW_CODE_REASON_CODES.includes(reasonCode);
        if (needsNewCode || reasonCode === 'code_incorrect') setFailure({ message, needsNewCode });
        else returnToSignIn(message);
      },
    },
  );

  const resend = useAction(async () => {
    if ((await requestSignIn(email)) !== 'code') return;
    setCode('');
    setFailure(null);
    showToast({ message: 'A new code is on its way.' });
  });

  function editCode(text: string): void {
    const nextCode = applyCodeEdit(code, text);
    if (nextCode === code) return;
    setCode(nextCode);
    verify.dismissRetry();
    if (!failure?.needsNewCode) setFailure(null);
    if (nextCode.length === CODE_LENGTH) void verify.run(nextCode);
  }

  const submitLinkedCode = useEffectEvent(() => {
    if (linkedCode) void verify.run(linkedCode);
  });
  useEffect(() => submitLinkedCode(), []);

  return {
    code,
    failure,
    isVerifying: verify.isPending,
    editCode,
    submitCode: () => void verify.run(code),
    resend,
  };
}
