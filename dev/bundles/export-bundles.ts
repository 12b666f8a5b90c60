import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import easConfiguration from '../../eas.json';
import { REPOSITORY_ROOT } from '../backend/repository-root';

export type Platform = 'android' | 'ios';

interface ExportOptions {
  /** Applies the `production` profile of eas.json, which takes several minutes. */
  isTreeShaken: boolean;
  projectRoot?: string;
}

/**
 * Replaces dist/ with the production bundle and its source map. The bundle is not minified, like the one that
 * a store build passes to the Hermes compiler.
 */
export function exportBundle(
  platform: Platform,
  { isTreeShaken, projectRoot = REPOSITORY_ROOT }: ExportOptions,
): void {
  const exportArguments = [
    '--platform',
    platform,
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    // Metro's default is one worker on two cores.
    '--max-workers',
    String(availableParallelism()),
  ];
  execFileSync('npx', ['expo', 'export', ...exportArguments], {
    cwd: projectRoot,
    env: { ...process.env, ...(isTreeShaken && easConfiguration.build.production.env) },
    stdio: 'inherit',
  });
}

/** Returns the path of the last export's file for `platform`. */
export function findBundleFile(
  platform: Platform,
  extension: '.js' | '.map',
  projectRoot = REPOSITORY_ROOT,
): string {
  const bundleDirectory = path.join(projectRoot, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${bundleDirectory} has no ${extension} file`);
  return path.join(bundleDirectory, fileName);
}
