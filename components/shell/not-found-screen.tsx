import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useSessionState } from '@/hooks/session/use-session-state';

export function NotFoundScreen(): ReactElement {
  const { session } = useSessionState();

  return (
    <Screen showBack={false} contentStyle={styles.content}>
      <EmptyState
        icon="explore-off"
        title="We couldn’t find that page"
        message="The link may be out of date."
        action={{
          label: session ? 'Go to Home' : 'Sign in',
          onPress: () => router.replace(session ? '/' : '/sign-in'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
