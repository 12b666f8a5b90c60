import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { SIGN_IN_LIFETIME_MINUTES } from '@/domain/sign-in/sign-in-code';
import type { Action } from '@/hooks/actions/use-action';
import { useCodeEntry } from '@/hooks/sign-in/use-code-entry';
import { useSecondsUntil } from '@/hooks/sign-in/use-seconds-until';
import type { PendingRequest } from '@/lib/sign-in/pending-request';

import { CodeField } from './code-field';
import { StepHeader } from './step-header';

const RESEND_LABEL = 'Send a new code';
// A new code replaces one that may still be undelivered.
const RESEND_DELAY_MS = 30_000;

function ResendButton({ requestedAt, resend }: { requestedAt: number; resend: Action<void> }): ReactElement {
  const secondCount = useSecondsUntil(requestedAt + RESEND_DELAY_MS);

  if (secondCount > 0) {
    return (
      <Text variant="subhead" tone="secondary" align="center" style={styles.countdown}>
        {`You can send a new code in ${secondCount}s`}
      </Text>
    );
  }
  return (
    <Button label={RESEND_LABEL} variant="ghost" compact loading={resend.isPending} onPress={resend.run} />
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
      <StepHeader icon="mark-email-unread" title="Check your inbox">
        {request.isForMembersOnly ? 'Look for a link at ' : 'Tap the link we sent to '}
        <Text variant="bodyStrong">{request.email}</Text>, or type its code.
      </StepHeader>
      <CodeField
        code={code}
        error={failure?.message}
        autoFocus={!linkedCode}
        onChangeText={editCode}
        onSubmit={submitCode}
      />
      {request.isForMembersOnly && (
        <Notice
          icon="schedule"
          tone="warning"
          message="Peerlight has sent a lot of e-mail today, so only members and invited people get a code. New here? Please try tomorrow."
        />
      )}
      {!failure?.needsNewCode && (
        <>
          <Text variant="caption" tone="secondary">
            {`It lasts ${SIGN_IN_LIFETIME_MINUTES} minutes. Not there? Check your spam.`}
          </Text>
          <ResendButton requestedAt={request.requestedAt} resend={resend} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
