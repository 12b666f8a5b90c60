import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import path from 'node:path';

import { REPOSITORY_ROOT } from '@/dev/backend/repository-root';

export const DEV_PROJECT_ROOT = path.join(REPOSITORY_ROOT, 'dev');

/** Runs the Expo CLI on the dev entry, and terminates it when this process exits. */
export function spawnExpo(cliArguments: readonly string[], options: SpawnOptions): ChildProcess {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: DEV_PROJECT_ROOT,
    ...options,
  });
  process.once('exit', () => expo.kill());
  return expo;
}
