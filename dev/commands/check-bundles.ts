import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../backend/repository-root';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const TOOLING_SOURCE_PATTERN = /^(dev|tests|benchmarks)\//;

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm, and bytecode does not change the module list.
  const { status } = spawnSync(
    'npx',
    [
      'expo',
      'export',
      ...platformArguments,
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    { cwd: REPOSITORY_ROOT, stdio: 'inherit' },
  );
  if (status !== 0) throw new Error(`expo export exited with status ${status}`);
}

/** Returns the bundle's modules, relative to the repository root. */
function listBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(/^\//, ''));
}

exportBundles();

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  // Without this, a change in the source map's path format would make the check pass on any bundle.
  if (!sources.includes('app-root.tsx'))
    throw new Error(`The ${platform} source map does not list app-root.tsx`);

  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/, tests/ or benchmarks/.`);
}
