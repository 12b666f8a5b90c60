import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

/** Asks before the screen closes while `hasText` is true. A pasted roster is personal data, so it has no stored draft. */
export function DiscardListSheet({ hasText }: { hasText: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(hasText, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      visible={blockedAction !== null && !isConfirmed}
      title="Discard this list?"
      message="It hasn’t been imported yet."
      confirmLabel="Discard list"
      cancelLabel="Keep editing"
      destructive
      onConfirm={() => setIsConfirmed(true)}
      onClose={() => setBlockedAction(null)}
      onClosed={() => {
        if (isConfirmed && blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
