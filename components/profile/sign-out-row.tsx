import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { useSignOut } from '@/hooks/profile/use-sign-out';
import { useTheme } from '@/hooks/use-theme';

export function SignOutRow(): ReactElement {
  const { colors } = useTheme();
  const signOut = useSignOut();
  const [localWork, setLocalWork] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const [isConfirmed, setIsConfirmed] = useState(false);

  function requestSignOut(): void {
    const description = signOut.findLocalWork();
    if (description === null) return void signOut.run();
    setLocalWork(description);
    setIsConfirming(true);
  }

  function closeSheet(hasConfirmed: boolean): void {
    setIsConfirmed(hasConfirmed);
    setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        icon="logout"
        iconTone="neutral"
        title="Sign out"
        chevron={false}
        trailing={signOut.isPending && <ActivityIndicator aria-label="Signing out" color={colors.brand} />}
        onPress={requestSignOut}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Sign out and lose your work?"
        message={`You have ${localWork} saved only on this phone. Signing out removes everything that hasn’t been sent.`}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        destructive
        onConfirm={() => closeSheet(true)}
        onClose={() => closeSheet(false)}
        onClosed={() => isConfirmed && signOut.run()}
      />
    </>
  );
}
