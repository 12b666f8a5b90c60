import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTextFieldProps } from '@/components/forms/field-props';
import { Button } from '@/components/ui/button';
import { KeyboardSafeView } from '@/components/ui/keyboard-safe-view';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useFocusedInputScroll } from '@/components/ui/use-focused-input-scroll';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useIsNarrow } from '@/components/ui/use-is-narrow';
import { radii, spacing } from '@/constants/theme';
import { useEmailForm } from '@/hooks/sign-in/use-email-form';
import { useResumeCodeEntry } from '@/hooks/sign-in/use-resume-code-entry';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useTheme } from '@/hooks/use-theme';

import { PrivacyPolicyLink } from './privacy-policy-link';
import { SignInHero } from './sign-in-hero';
import { useSignInNotice } from './use-sign-in-notice';

export function SignInScreen(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { scrollViewRef, handleScroll } = useFocusedInputScroll();
  const form = useEmailForm();
  const isKeyboardVisible = useIsKeyboardVisible();
  const notice = useSignInNotice();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  // With little room, the titles and a notice together would push the field under the footer.
  const areTitlesHidden = notice !== undefined && (isNarrow || isLargeText);
  useResumeCodeEntry();

  return (
    <KeyboardSafeView style={{ backgroundColor: colors.card }}>
      <ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SignInHero />
        <View style={[styles.panel, { backgroundColor: colors.card }]}>
          {!areTitlesHidden && (
            <View style={styles.titles}>
              <Text role="heading" variant="largeTitle">
                Help each other shine
              </Text>
              <Text tone="secondary" maxFontSizeMultiplier={1.3}>
                Feedback, recognition, 1:1s and reviews for you and your team.
              </Text>
            </View>
          )}
          {notice && <Notice {...notice} />}
          <form.Field name="email">
            {(field) => (
              <TextField
                label="Work e-mail"
                placeholder="you@company.com"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="go"
                onSubmitEditing={() => form.handleSubmit()}
                {...getTextFieldProps(field)}
                hint="No password. We’ll e-mail a link or open your company’s sign-in."
              />
            )}
          </form.Field>
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + (isKeyboardVisible ? spacing.md : 0) }]}>
        <form.Subscribe selector={(state) => state.isSubmitting}>
          {(isSubmitting) => (
            <Button label="Continue" loading={isSubmitting} onPress={() => form.handleSubmit()} />
          )}
        </form.Subscribe>
        {!isKeyboardVisible && <PrivacyPolicyLink />}
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxl + spacing.xs,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
    borderCurve: 'continuous',
  },
  titles: { gap: spacing.sm },
  footer: { paddingHorizontal: spacing.xxl, paddingTop: spacing.md },
});
