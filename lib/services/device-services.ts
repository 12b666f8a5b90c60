import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getRandomBytes } from 'expo-crypto';
import { customRandom } from 'nanoid';

import appJson from '@/app.json';
import { deleteTemporaryFiles } from '@/lib/files/delete-temporary-files';
import { removeSharedFiles, shareFile, sharePdf } from '@/lib/files/share-file';
import { requestPhotoPermission } from '@/lib/profile/photo-permission';
import { pickRosterFile } from '@/lib/roster/pick-roster-file';

import type { AppServices } from './app-services';

// Composite document ids join their parts with "_", so the alphabet excludes it.
const CLIENT_ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const CLIENT_ID_LENGTH = 21;

type DeviceServices = Pick<
  AppServices,
  | 'appVersion'
  | 'keyValueStorage'
  | 'subscribeToConnectivity'
  | 'createClientId'
  | 'pickRosterFile'
  | 'shareFile'
  | 'sharePdf'
  | 'removeSharedFiles'
  | 'deleteTemporaryFiles'
  | 'requestPhotoPermission'
>;

/** `backendUrl` replaces NetInfo's default reachability probe, which is a third-party host. */
export function createDeviceServices(backendUrl: string): DeviceServices {
  NetInfo.configure({
    reachabilityUrl: backendUrl,
    // Any HTTP status proves that the backend is reachable.
    reachabilityTest: async () => true,
  });

  return {
    appVersion: appJson.expo.version,
    keyValueStorage: AsyncStorage,
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
    // Hermes has no global crypto, which nanoid's default generator requires.
    createClientId: customRandom(CLIENT_ID_ALPHABET, CLIENT_ID_LENGTH, getRandomBytes),
    pickRosterFile,
    shareFile,
    sharePdf,
    removeSharedFiles: async () => removeSharedFiles(),
    deleteTemporaryFiles,
    requestPhotoPermission,
  };
}
