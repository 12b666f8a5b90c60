import { readFileSync } from 'node:fs';

import { exportBundles, findBundleFile, type Platform } from '../bundles/export-bundles';

const PLATFORMS: Platform[] = ['ios', 'android'];
const TOOLING_SOURCE_PATTERN = /^(dev|tests|benchmarks)\//;

/** Returns the bundle's modules, relative to the repository root. */
function listBundleSources(platform: Platform): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(findBundleFile(platform, '.map'), 'utf8'));
  return sourceMap.sources.map((source) => source.replace(/^\//, ''));
}

// The Hermes compiler has no build for Linux on Arm, and bytecode does not change the module list.
// The store build's tree shaking is slow and only removes modules, so it is left off.
exportBundles({ platforms: PLATFORMS, isBytecode: false });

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
