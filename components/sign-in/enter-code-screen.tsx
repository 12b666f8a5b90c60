import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useSignInFlow } from '@/context/sign-in-context';

import { CodeForm } from './code-form';

export function EnterCodeScreen(): ReactElement {
  const { code } = useLocalSearchParams();
  const { pendingRequest } = useSignInFlow();
  const linkedCode = typeof code === 'string' ? code : '';

  // The key remounts the form for each link that opens while the screen is showing.
  if (pendingRequest?.method === 'code') {
    return <CodeForm key={linkedCode} request={pendingRequest} linkedCode={linkedCode} />;
  }
  return (
    <Screen>
      <EmptyState
        icon="phonelink-lock"
        title="This link won’t work here"
        message="A link works once, on the phone that asked for it. Type the e-mail’s code on that phone, or start again on this one."
        action={{ label: 'Sign in on this phone', onPress: () => router.dismissTo('/sign-in') }}
      />
    </Screen>
  );
}
