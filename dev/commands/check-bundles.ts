import { readFileSync } from 'node:fs';

import { exportBundle, findBundleFile, type Platform } from '../bundles/export-bundles';
import { launchBundle } from '../bundles/launch-bundle';
import { runCommand } from '../support/run-command';

const TOOLING_SOURCE_PATTERN = /^(dev|tests|benchmarks)\//;
const SIGN_IN_TEXT = 'Work e-mail';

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

async function checkLaunch(): Promise<void> {
  const { texts, exceptions } = await launchBundle(readFileSync(findBundleFile('android', '.js'), 'utf8'));
  if (exceptions.length > 0) throw new Error(`The android bundle threw at launch:\n${exceptions.join('\n')}`);
  if (!texts.includes(SIGN_IN_TEXT)) {
    throw new Error(`The android bundle rendered ${JSON.stringify(texts)}; expected "${SIGN_IN_TEXT}"`);
  }
  console.log('The android bundle renders the sign-in screen with no exception.');
}

runCommand(async () => {
  // The Hermes compiler has no build for Linux on Arm, and Node cannot run bytecode.
  exportBundle('ios', { isBytecode: false, isTreeShaken: false });
  checkSources('ios');
  exportBundle('android', { isBytecode: false, isTreeShaken: true });
  checkSources('android');
  await checkLaunch();
  return 0;
});
