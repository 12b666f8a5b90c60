import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import easConfiguration from '../../eas.json';
import { REPOSITORY_ROOT } from '../backend/repository-root';

export type Platform = 'android' | 'ios';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');

interface ExportOptions {
  isBytecode: boolean;
  /** Applies the `production` profile of eas.json, which takes several minutes. */
  isTreeShaken: boolean;
}

/** Replaces dist/ with the production bundle and its source map. */
export function exportBundle(platform: Platform, { isBytecode, isTreeShaken }: ExportOptions): void {
  const exportArguments = [
    '--platform',
    platform,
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
    env: { ...process.env, ...(isTreeShaken && easConfiguration.build.production.env) },
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error(`expo export exited with status ${status}`);
}

/** Returns the path of the last export's file for `platform`. */
export function findBundleFile(platform: Platform, extension: '.hbc' | '.js' | '.map'): string {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${bundleDirectory} has no ${extension} file`);
  return path.join(bundleDirectory, fileName);
}

/** Returns the size in bytes of the Android bytecode. */
export function measureAndroidBundle(): number {
  exportBundle('android', { isBytecode: true, isTreeShaken: true });
  return statSync(findBundleFile('android', '.hbc')).size;
}
