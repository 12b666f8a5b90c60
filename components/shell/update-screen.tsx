import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';
import type { AppVersionStatus } from '@/domain/releases/app-version';

export function UpdateScreen({ appStoreUrl, playStoreUrl }: AppVersionStatus): ReactElement {
  const [storeName, storeUrl] =
    Platform.OS === 'android' ? ['Google Play', playStoreUrl] : ['the App Store', appStoreUrl];

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="system-update"
          title="Update Peerlight"
          message="This version is too old to continue. Your drafts stay on this phone, and will be here after the update."
          action={storeUrl ? { label: `Open ${storeName}`, onPress: () => openURL(storeUrl) } : undefined}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
