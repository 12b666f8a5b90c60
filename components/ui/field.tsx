import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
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
      <Icon inline name="error" size={16} tone="error" />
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
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {!!(error || hint || counter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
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
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flexShrink: 1 },
});
