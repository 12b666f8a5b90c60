import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';

interface DraftSheetFooterProps {
  hasDraft: boolean;
  onDiscard: () => void;
  /** The submit button. */
  children: ReactNode;
}

/** One row, so that the sheet keeps its height when the first change adds Discard. */
export function DraftSheetFooter({ hasDraft, onDiscard, children }: DraftSheetFooterProps): ReactElement {
  return (
    <View style={styles.row}>
      {hasDraft && (
        <Button
          label="Discard"
          accessibilityLabel="Discard changes"
          variant="secondary"
          onPress={onDiscard}
        />
      )}
      <View style={styles.submit}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  submit: { flex: 1 },
});
