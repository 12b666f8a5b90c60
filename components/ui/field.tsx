import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { spacing } from '@/constants/theme';

export type FieldProps = {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Replaces `hint` while present. */
  error?: string;
};

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon inline name="error" size={16} tone="error" />
      </View>
      <Text role="alert" aria-live="polite" variant="caption" tone="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** The layout of every form control: label above, hint or error below, `counter` at the lower right. */
export function Field({
  label,
  hideLabel = false,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: ReactNode; children: ReactNode }): ReactElement {
  const isStacked = useIsLargeText();

  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {!!(error || hint || counter) && (
        <View style={!isStacked && styles.footer}>
          <View style={!isStacked && styles.message}>
            {!!error && <FieldError message={error} />}
            {!error && !!hint && (
              <Text variant="caption" tone="secondary">
                {hint}
              </Text>
            )}
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
  error: { flexDirection: 'row', gap: 6 },
  errorIcon: { paddingTop: 1 },
  errorText: { flexShrink: 1 },
});
