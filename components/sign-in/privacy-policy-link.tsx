import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useOpenPrivacyPolicy } from '@/hooks/privacy/use-open-privacy-policy';

export function PrivacyPolicyLink(): ReactElement {
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return (
    <Touchable role="link" onPress={() => void openPrivacyPolicy.run()} style={styles.link}>
      <Text
        variant="caption"
        tone="secondary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        Privacy policy
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
  },
  label: { textDecorationLine: 'underline' },
});
