import { readFileSync } from 'node:fs';

import { exportBundle, findBundleFile, type Platform } from '../bundles/export-bundles';
import { prepareLaunch, SIGNED_OUT_LAUNCH } from '../bundles/launch-bundle';
import { runCommand } from '../support/run-command';

const TOOLING_SOURCE_PATTERN = /^(dev|tests|benchmarks)\//;

/** Returns the bundle's modules, relative to the repository root. */
function listBundleSources(platform: Platform): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(findBundleFile(platform, '.map'), 'utf8'));
  return sourceMap.sources.map((source) => source.replace(/^\//, ''));
}

function checkSources(platform: Platform): void {
  const sources = listBundleSources(platform);
  // Without this, a change in the source map's path format would make the check pass on any bundle.
  if (!sources.includes('app-root.tsx'))
    throw new Error(`The ${platform} source map does not list app-root.tsx`);

  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/, tests/ or benchmarks/.`);
}

function checkLaunch(): void {
  const launchApp = prepareLaunch(readFileSync(findBundleFile('android', '.js'), 'utf8'), SIGNED_OUT_LAUNCH);
  launchApp();
  console.log('The android bundle renders the sign-in screen with no exception.');
}

runCommand(async () => {
  exportBundle('ios', { isTreeShaken: false });
  checkSources('ios');
  exportBundle('android', { isTreeShaken: true });
  checkSources('android');
  checkLaunch();
  return 0;
});
