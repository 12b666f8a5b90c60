import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SIGN_IN_LIFETIME_MINUTES } from '@/domain/sign-in/sign-in-code';
import type { Action } from '@/hooks/actions/use-action';
import { useCodeEntry } from '@/hooks/sign-in/use-code-entry';
import { useSecondsUntil } from '@/hooks/sign-in/use-seconds-until';
import type { PendingRequest } from '@/lib/sign-in/pending-request';

import { CodeField } from './code-field';
import { StepHeader } from './step-header';

const RESEND_LABEL = 'Send a new code';
// A new code replaces the one that may still be on its way.
const RESEND_DELAY_MS = 30_000;

function ResendButton({ requestedAt, resend }: { requestedAt: number; resend: Action<void> }): ReactElement {
  const secondCount = useSecondsUntil(requestedAt + RESEND_DELAY_MS);

  return (
    <Button
      label={secondCount > 0 ? `${RESEND_LABEL} in ${secondCount}s` : RESEND_LABEL}
      variant="ghost"
      compact
      disabled={secondCount > 0}
      loading={resend.isPending}
      onPress={resend.run}
    />
  );
}

export function CodeForm({
  request,
  linkedCode,
}: {
  request: PendingRequest;
  linkedCode: string;
}): ReactElement {
  const { code, failure, isVerifying, editCode, submitCode, resend } = useCodeEntry(request, linkedCode);
  const footer = failure?.needsNewCode ? (
    <Button label={RESEND_LABEL} icon="refresh" loading={resend.isPending} onPress={resend.run} />
  ) : (
    <Button label="Sign in" loading={isVerifying} onPress={submitCode} />
  );

  return (
    <Screen footer={footer}>
      <StepHeader icon="mark-email-unread" title="Check your e-mail">
        Tap the link we sent to <Text variant="bodyStrong">{request.email}</Text>, or type its code here.
      </StepHeader>
      <CodeField
        code={code}
        error={failure?.message}
        autoFocus={!linkedCode}
        onChangeText={editCode}
        onSubmit={submitCode}
      />
      {!failure?.needsNewCode && (
        <>
          <Text variant="caption" tone="secondary">
            {`The code lasts ${SIGN_IN_LIFETIME_MINUTES} minutes. Can’t find it? Look in your spam folder.`}
          </Text>
          <ResendButton requestedAt={request.requestedAt} resend={resend} />
        </>
      )}
    </Screen>
  );
}
