import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSingleSignOnCompletion } from '@/hooks/sign-in/use-single-sign-on-completion';
import { useTheme } from '@/hooks/use-theme';

export function SingleSignOnScreen(): ReactElement {
  const { colors } = useTheme();
  useSingleSignOnCompletion();

  return (
    <Screen showBack={false} contentStyle={styles.content}>
      <Logo size={72} />
      <Text role="heading" variant="title" align="center">
        Signing you in…
      </Text>
      <ActivityIndicator aria-hidden color={colors.brand} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
