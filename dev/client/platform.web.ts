import { browserLocalPersistence } from 'firebase/auth';

import { BrowserCalendar } from '@/dev/stand-ins/browser-calendar';
import { downloadFile, pickBrowserRosterFile, printPage } from '@/dev/stand-ins/browser-files';
import { createLocalPushService } from '@/dev/stand-ins/local-push-service';
import { createMemoryPhotoCache } from '@/dev/stand-ins/memory-photo-cache';

import type { PlatformAdapter } from './platform-adapter';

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

export function createPlatformAdapter(): PlatformAdapter {
  const { isScreenshotRun, arePermissionsDenied = false } = window;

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
    isScreenshotRun,
  };
}
