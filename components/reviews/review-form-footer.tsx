import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

interface ReviewFormFooterProps {
  answerCount: number;
  questionCount: number;
  onSave: () => unknown;
  onSubmit: () => unknown;
}

export function ReviewFormFooter({
  answerCount,
  questionCount,
  onSave,
  onSubmit,
}: ReviewFormFooterProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>
          <ProgressBar label="Questions answered" progress={answerCount / questionCount} />
        </View>
        <Text variant="captionStrong" tone="secondary" maxFontSizeMultiplier={1.3}>
          {`${answerCount} of ${questionCount} answered`}
        </Text>
      </View>
      <View style={styles.row}>
        <Button label="Save draft" variant="secondary" onPress={onSave} style={styles.button} />
        <Button label="Submit" onPress={onSubmit} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
