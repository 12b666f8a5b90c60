import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { CrashReporter } from '@/lib/crash-reports/crash-reporter';
import type { SharedFile, SharedPdf } from '@/lib/files/share-file';
import type { PushService } from '@/lib/notifications/push-service';
import type { PhotoSource } from '@/lib/profile/photo-permission';
import type { PhotoStore } from '@/lib/profile/photo-store';
import type { RosterFile } from '@/lib/roster/pick-roster-file';

/** The subset of the AsyncStorage API that the app calls. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** The app's external dependencies. Each entry point constructs them and passes them to `AppRoot`. */
export interface AppServices extends FirebaseClients {
  appVersion: string;
  keyValueStorage: KeyValueStorage;
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  /** Returns a random alphanumeric id. */
  createClientId(): string;
  pickRosterFile(): Promise<RosterFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  sharePdf(pdf: SharedPdf): Promise<void>;
  /** Deletes the exports that are still on the device for the share sheet. */
  removeSharedFiles(): Promise<void>;
  /** Deletes the copies that a system picker left in the app's cache directory. */
  deleteTemporaryFiles(uris: readonly string[]): Promise<void>;
  /** Returns whether the system grants access to the camera or the gallery. */
  requestPhotoPermission(source: PhotoSource): Promise<boolean>;
  crashReporter: CrashReporter;
  photoStore: PhotoStore;
  pushService: PushService;
  /** The privacy policy of whoever deploys the app. */
  privacyPolicyUrl: string;
}
