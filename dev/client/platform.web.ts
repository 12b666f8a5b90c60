import { type Href, router } from 'expo-router';
import { browserLocalPersistence } from 'firebase/auth';
import { Dimensions } from 'react-native';

import { BrowserCalendar } from '@/dev/stand-ins/browser-calendar';
import { downloadFile, pickBrowserRosterFile, printPage } from '@/dev/stand-ins/browser-files';
import { createLocalPushService } from '@/dev/stand-ins/local-push-service';
import { createMemoryPhotoCache } from '@/dev/stand-ins/memory-photo-cache';

import type { PlatformAdapter } from './platform-adapter';
import type { PreviewBridge } from './preview-bridge';

// NetInfo's reachability probe is a cross-origin request, which the emulators do not permit.
function subscribeToBrowserConnectivity(listener: (isOnline: boolean) => void): () => void {
  const notifyListener = (): void => listener(navigator.onLine);
  window.addEventListener('online', notifyListener);
  window.addEventListener('offline', notifyListener);
  notifyListener();
  return () => {
    window.removeEventListener('online', notifyListener);
    window.removeEventListener('offline', notifyListener);
  };
}

function connectPreviewBridge(previewBridge: PreviewBridge): void {
  previewBridge.navigate = (route) => router.push(route as Href);
  // A browser's fontScale is always 1. This listener precedes those of the components, which get the same object.
  Dimensions.addEventListener('change', ({ window: size }) => {
    size.fontScale = previewBridge.fontScale ?? 1;
  });
}

export function createPlatformAdapter(): PlatformAdapter {
  const { previewBridge, arePermissionsDenied = false } = window;
  if (previewBridge) connectPreviewBridge(previewBridge);

  return {
    bundleAuthority: window.location.host,
    authPersistence: browserLocalPersistence,
    // expo-file-system has no web implementation.
    photoCache: createMemoryPhotoCache(),
    serviceOverrides: {
      subscribeToConnectivity: subscribeToBrowserConnectivity,
      pickRosterFile: pickBrowserRosterFile,
      shareFile: downloadFile,
      sharePdf: printPage,
      removeSharedFiles: () => Promise.resolve(),
      deleteTemporaryFiles: async (uris) => uris.forEach((uri) => URL.revokeObjectURL(uri)),
      requestPhotoPermission: () => Promise.resolve(!arePermissionsDenied),
      pushService: createLocalPushService(null, arePermissionsDenied ? 'blocked' : 'requestable'),
    },
    calendar: BrowserCalendar,
    previewBridge,
  };
}
