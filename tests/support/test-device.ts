import appJson from '@/app.json';
import { createConsoleCrashReporter } from '@/dev/stand-ins/console-crash-reporter';
import { createLocalPushService } from '@/dev/stand-ins/local-push-service';
import { createMemoryPhotoStore } from '@/dev/stand-ins/memory-photo-store';
import type { AppServices } from '@/lib/services/app-services';
import { createAuthStorage } from '@/lib/session/auth-storage';

import { connectFirebaseClients } from './device/firebase-clients';
import { createMemoryStorage, type DeviceDisk } from './device/memory-storage';
import { createNetworkControls, type LoggedRequest, type RequestMatcher } from './device/network-controls';
import { registerTeardown } from './teardown';
import { createUniqueId } from './unique-values';

export interface TestDevice {
  /** The current launch's services. `restart()` replaces them. */
  readonly services: AppServices;
  /** The stored keys and values. */
  readonly storageEntries: Map<string, string>;
  /** Every request that reached the backend, in order. */
  readonly requests: LoggedRequest[];
  /** Destroys the device's connections, refuses new ones and notifies the app. */
  goOffline(): void;
  goOnline(): void;
  /** Lets the next matching request commit and loses its response. Resolves when that has happened. */
  dropNextResponse(matcher: RequestMatcher): Promise<void>;
  /** Answers matching calls of a function with an internal error, until the returned function is called. */
  failCalls(matcher: RequestMatcher): () => void;
  /** Delays all responses, listener updates included, until the returned function is called. */
  holdResponses(): () => void;
  /** Rejects every `setItem` until the returned function is called. */
  failStorageWrites(): () => void;
  /** Registers a callback for the end of the current launch. */
  onShutdown(callback: () => void): void;
  /** Kills the app and creates new services. Storage and the network's state are kept. */
  restart(): Promise<void>;
  /** Under Jest this runs after each test. */
  close(): Promise<void>;
}

/** Services that replace the device's own. A function receives those, and runs on every launch. */
export type ServiceOverrides = Partial<AppServices> | ((services: AppServices) => Partial<AppServices>);

/** Creates a simulated phone: the real Firebase SDK with its own storage and network. Runs in plain Node too. */
export async function createTestDevice(overrides: ServiceOverrides = {}): Promise<TestDevice> {
  // Auth's storage key holds the app name, so every launch uses the same one.
  const appName = `device-${createUniqueId()}`;
  const disk: DeviceDisk = { entries: new Map(), isWriteFailing: false };
  const network = createNetworkControls();
  const photoStore = createMemoryPhotoStore();

  async function launchApp() {
    const controller = new AbortController();
    const keyValueStorage = createMemoryStorage(disk, controller.signal);
    const authStorage = createAuthStorage(keyValueStorage, {
      reportError: (error) => services.crashReporter.reportError(error),
    });
    const { clients, disconnect } = await connectFirebaseClients(appName, authStorage, network);
    const ownServices: AppServices = {
      ...clients,
      appVersion: appJson.expo.version,
      keyValueStorage,
      subscribeToConnectivity: (listener) =>
        network.subscribeToConnectivity((isOnline) => {
          if (!controller.signal.aborted) listener(isOnline);
        }),
      createClientId: createUniqueId,
      pickRosterFile: () => Promise.resolve(null),
      shareFile: () => Promise.resolve(),
      sharePdf: () => Promise.resolve(),
      removeSharedFiles: () => Promise.resolve(),
      deleteTemporaryFiles: () => Promise.resolve(),
      requestPhotoPermission: () => Promise.resolve(true),
      crashReporter: createConsoleCrashReporter(),
      photoStore,
      pushService: createLocalPushService(),
      privacyPolicyUrl: 'https://example.test/privacy',
    };
    const services: AppServices = {
      ...ownServices,
      ...(typeof overrides === 'function' ? overrides(ownServices) : overrides),
    };
    const shutdownCallbacks: (() => void)[] = [];
    return {
      services,
      shutdownCallbacks,
      async shutDown() {
        if (controller.signal.aborted) return;
        controller.abort();
        for (const callback of shutdownCallbacks) callback();
        await disconnect();
      },
    };
  }

  let launch = await launchApp();
  registerTeardown('test', () => launch.shutDown());

  return {
    get services() {
      return launch.services;
    },
    storageEntries: disk.entries,
    requests: network.requests,
    goOffline: () => network.setOnline(false),
    goOnline: () => network.setOnline(true),
    dropNextResponse: network.dropNextResponse,
    failCalls: network.failCalls,
    holdResponses: network.holdResponses,
    failStorageWrites() {
      disk.isWriteFailing = true;
      return () => {
        disk.isWriteFailing = false;
      };
    },
    onShutdown: (callback) => launch.shutdownCallbacks.push(callback),
    async restart() {
      await launch.shutDown();
      launch = await launchApp();
    },
    close: () => launch.shutDown(),
  };
}
