import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { constants } from 'node:os';

import { type BackendAddresses, getAdminSdkEnvironment, getBackendAddresses } from './addresses';
import { spawnEmulators } from './emulator-process';
import { createEmulatorProject } from './emulator-project';
import { mergeFunctionSettings } from './function-settings';
import type { LocalServerOptions } from './local-server';
import { LOCAL_SERVER_STARTERS } from './local-servers';
import type { BackendProfile, PortName } from './ports';
import { requireEmulatorPrograms, requireFreePorts } from './prerequisites';
import { REPOSITORY_ROOT } from './repository-root';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export interface BackendOptions extends Omit<LocalServerOptions, 'addresses'> {
  profile: BackendProfile;
  /** This machine's LAN address. When set, Auth, Firestore and Functions listen on every interface. */
  lanAddress?: string;
  /** Starts Firestore alone, without Auth, Functions or the local servers. */
  isFirestoreOnly?: boolean;
  /** Starts with the data that `Backend.exportData` wrote there. Imported documents raise no trigger. */
  importDirectory?: string;
  /** Receives the Firebase CLI's output, which includes the functions' logs. */
  onLogLine?: (line: string) => void;
}

export interface Backend {
  addresses: BackendAddresses;
  /** The Admin SDK's emulator variables, and the functions' parameters and secrets. */
  environment: Record<string, string>;
  exportData(outputDirectory: string): Promise<void>;
  stop(): Promise<void>;
}

export function buildFunctions(): void {
  const { status } = spawnSync('npm', ['run', 'build', '--silent', '--workspace', 'functions'], {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error('The Cloud Functions build failed.');
}

/** Starts the emulators and local servers. A termination signal stops them and exits the process. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { profile, lanAddress, isFirestoreOnly = false, importDirectory, onLogLine } = options;
  const addresses = getBackendAddresses(profile, lanAddress);
  const backendPortNames = (Object.keys(addresses.ports) as PortName[]).filter((name) => name !== 'metro');

  requireEmulatorPrograms();
  await requireFreePorts(addresses.ports, backendPortNames);
  if (!isFirestoreOnly) buildFunctions();

  const serverStarters = isFirestoreOnly ? [] : LOCAL_SERVER_STARTERS;
  const servers = await Promise.all(serverStarters.map((start) => start({ ...options, addresses })));
  const settings = mergeFunctionSettings(addresses, servers);
  const projectDirectory = createEmulatorProject(addresses, settings);
  const emulators = spawnEmulators({
    addresses,
    emulatorNames: isFirestoreOnly ? ['firestore'] : ['auth', 'firestore', 'functions'],
    projectDirectory,
    importDirectory,
    onLogLine,
  });

  let stopPromise: Promise<void> | undefined;
  function stop(): Promise<void> {
    stopPromise ??= Promise.all([emulators.stop(), ...servers.map((server) => server.stop())]).then(() =>
      rmSync(projectDirectory, { recursive: true, force: true, maxRetries: 3 }),
    );
    return stopPromise;
  }

  process.once('exit', stop);
  for (const signal of TERMINATION_SIGNALS) {
    process.on(signal, () => stop().then(() => process.exit(128 + constants.signals[signal])));
  }

  try {
    await emulators.ready;
  } catch (error) {
    await stop();
    throw error;
  }

  const environment = {
    ...getAdminSdkEnvironment(addresses, isFirestoreOnly),
    ...settings.parameters,
    ...settings.secrets,
  };
  return { addresses, environment, exportData: emulators.exportData, stop };
}
