import { execFile, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { promisify, stripVTControlCharacters } from 'node:util';

import { type BackendAddresses, LOOPBACK_HOST } from './addresses';

type EmulatorName = 'auth' | 'firestore' | 'functions';

const READY_PATTERN = /All emulators ready/;
// The CLI keeps running after these, with no functions loaded or waiting at a parameter prompt.
const FAILURE_PATTERN = /Failed to load function definition|Enter an? \w+ value for/;

export interface EmulatorProcessOptions {
  addresses: BackendAddresses;
  emulatorNames: readonly EmulatorName[];
  projectDirectory: string;
  importDirectory?: string;
  onLogLine?: (line: string) => void;
}

export interface EmulatorProcess {
  ready: Promise<void>;
  exportData(outputDirectory: string): Promise<void>;
  /** Signals the processes synchronously, so it also works in an "exit" handler. */
  stop(): Promise<void>;
}

async function fetchFirestorePid({ ports }: BackendAddresses): Promise<number> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${ports.hub}/emulators`);
  const emulators = (await response.json()) as { firestore: { pid: number } };
  return emulators.firestore.pid;
}

export function spawnEmulators(options: EmulatorProcessOptions): EmulatorProcess {
  const { addresses, emulatorNames, projectDirectory, importDirectory, onLogLine } = options;
  const projectArguments = ['--project', addresses.projectId];
  const importArguments = importDirectory ? ['--import', importDirectory] : [];
  const cli = spawn(
    'firebase',
    ['emulators:start', '--only', emulatorNames.join(','), ...projectArguments, ...importArguments],
    {
      cwd: projectDirectory,
      // A separate process group keeps Ctrl-C from the CLI, which orphans the JVM on a second signal.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        // The emulator forks one process per concurrent call.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        JAVA_TOOL_OPTIONS: '-Xmx1536m -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
        ...process.env,
        // The hub writes a locator file, named after the project id, to the temporary directory.
        TMPDIR: projectDirectory,
      },
    },
  );
  const exitPromise = new Promise<void>((resolve) => cli.once('exit', () => resolve()));
  let firestorePid: number | undefined;

  const started = new Promise<void>((resolve, reject) => {
    let startupLog = '';
    const rejectWithLog = (): void => reject(new Error(`The emulators did not start:\n${startupLog}`));
    for (const input of [cli.stdout, cli.stderr]) {
      createInterface({ input }).on('line', (styledLine) => {
        const line = stripVTControlCharacters(styledLine);
        onLogLine?.(line);
        if (firestorePid !== undefined) return;
        startupLog += `${line}\n`;
        if (FAILURE_PATTERN.test(line)) rejectWithLog();
        if (READY_PATTERN.test(line)) resolve();
      });
    }
    cli.once('close', rejectWithLog);
  });

  return {
    ready: started.then(async () => {
      firestorePid = await fetchFirestorePid(addresses);
    }),
    async exportData(outputDirectory) {
      await promisify(execFile)('firebase', ['emulators:export', outputDirectory, ...projectArguments], {
        cwd: projectDirectory,
        env: { ...process.env, TMPDIR: projectDirectory },
      });
    },
    stop() {
      if (cli.pid === undefined || cli.exitCode !== null || cli.signalCode !== null) return exitPromise;
      if (firestorePid === undefined) {
        cli.kill('SIGINT');
      } else {
        // A clean shutdown waits up to a minute for queued triggers, and the data is disposable.
        process.kill(-cli.pid, 'SIGKILL');
        process.kill(firestorePid, 'SIGKILL');
      }
      return exitPromise;
    },
  };
}
