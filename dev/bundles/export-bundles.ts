import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import easConfiguration from '../../eas.json';
import { REPOSITORY_ROOT } from '../backend/repository-root';

export type Platform = 'android' | 'ios';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');

interface ExportOptions {
  platforms: readonly Platform[];
  isBytecode: boolean;
  environment?: Record<string, string>;
}

/** Replaces dist/ with the production bundles and their source maps. */
export function exportBundles({ platforms, isBytecode, environment }: ExportOptions): void {
  const exportArguments = [
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...(isBytecode ? [] : ['--no-bytecode']),
    '--source-maps',
    // Metro's default is one worker on two cores.
    '--max-workers',
    String(availableParallelism()),
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  const { status } = spawnSync('npx', ['expo', 'export', ...exportArguments], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error(`expo export exited with status ${status}`);
}

/** Returns the path of the last export's file for `platform`. */
export function findBundleFile(platform: Platform, extension: '.hbc' | '.map'): string {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${bundleDirectory} has no ${extension} file`);
  return path.join(bundleDirectory, fileName);
}

/** Returns the size in bytes of the bytecode that the `production` profile of eas.json builds. */
export function measureAndroidBundle(): number {
  exportBundles({
    platforms: ['android'],
    isBytecode: true,
    environment: easConfiguration.build.production.env,
  });
  return statSync(findBundleFile('android', '.hbc')).size;
}
