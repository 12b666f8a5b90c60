import type { ReactElement, ReactNode } from 'react';

import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

type ConfirmSheetProps = SheetProps & {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that a failure can leave it open. A returned promise shows a spinner. */
  onConfirm: () => unknown;
  destructive?: boolean;
  loading?: boolean;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  destructive = false,
  loading,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        loading={loading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </>
  );

  return (
    <BottomSheet {...sheetProps} footer={footer}>
      <Text tone="secondary">{message}</Text>
      {children}
    </BottomSheet>
  );
}
