import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';

import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { usePushPermission } from '@/hooks/notifications/use-push-permission';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import type { StorageKey } from '@/lib/storage/member-storage';

import { PushPrompt } from './push-prompt';

const IS_DISMISSED_KEY: StorageKey<boolean> = {
  area: 'setting',
  name: 'push-prompt-dismissed',
  schema: z.boolean(),
};

export function InboxPushPrompt(): ReactElement | null {
  const { storage, crashReporter } = useSession();
  const { permission, requestPermission } = usePushPermission();
  const isDismissed = useStoredValue(IS_DISMISSED_KEY);
  if (permission !== 'requestable' || isDismissed) return null;

  return (
    <PushPrompt
      onAccept={requestPermission}
      onDismiss={() => storage.write(IS_DISMISSED_KEY, true).catch(crashReporter.reportError)}
      style={styles.prompt}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: spacing.md },
});
