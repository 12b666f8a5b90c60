import path from 'node:path';
import { parseArgs } from 'node:util';

import { getPorts } from '@/dev/backend/ports';
import { requireFreePorts } from '@/dev/backend/prerequisites';
import type { ReceivedMail } from '@/dev/backend/received-mail';
import { startBackend } from '@/dev/backend/start-backend';
import { findChromium, launchBrowser } from '@/dev/screenshots/browser';
import { captureFeature } from '@/dev/screenshots/capture-feature';
import { openPreviewPage } from '@/dev/screenshots/preview-page';
import type { Scenario } from '@/dev/screenshots/scenario';
import { type FeatureScenarios, selectScenarios } from '@/dev/screenshots/select-scenarios';
import { listVariants } from '@/dev/screenshots/variants';
import { exportWebBundle, serveWebBundle } from '@/dev/screenshots/web-export';
import { seedBackend } from '@/dev/seed/seed-backend';
import { loadDirectoryExports } from '@/dev/support/load-directory-exports';
import { runCommand } from '@/dev/support/run-command';

const SCENARIO_DIRECTORY = path.join(__dirname, '../screenshots/scenarios');

function loadScenarios(): FeatureScenarios[] {
  return loadDirectoryExports<Scenario[]>(SCENARIO_DIRECTORY, 'scenarios').map(({ moduleName, value }) => ({
    featureName: moduleName,
    scenarios: value,
  }));
}

function printFunctionError(logLine: string): void {
  if (logLine.includes('"severity":"ERROR"')) console.log(`     Cloud Functions ${logLine}`);
}

async function captureScreenshots(): Promise<number> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      narrow: { type: 'boolean', default: false },
      'large-text': { type: 'boolean', default: false },
      scale: { type: 'string', default: '1' },
    },
  });
  const variants = listVariants({ includesNarrow: values.narrow, includesLargeText: values['large-text'] });
  const features = selectScenarios(loadScenarios(), positionals);
  const chromiumPath = findChromium();
  const ports = getPorts('development');
  await requireFreePorts(ports, ['metro']);

  console.log('Exporting the web bundle and starting the Firebase emulators…');
  const receivedMail: ReceivedMail[] = [];
  const [, backend, browser] = await Promise.all([
    exportWebBundle(),
    startBackend({
      profile: 'development',
      onMessage: (mail) => receivedMail.push(mail),
      onLogLine: printFunctionError,
    }),
    launchBrowser(chromiumPath),
  ]);
  const webServer = await serveWebBundle(ports.metro);

  try {
    const page = await openPreviewPage(browser, Number(values.scale));
    let failureCount = 0;
    for (const feature of features) {
      // Scenarios may write, so each feature starts from a fresh seed.
      const company = await seedBackend(backend);
      const { addresses } = backend;
      failureCount += await captureFeature(feature, {
        browser,
        page,
        variants,
        addresses,
        company,
        receivedMail,
      });
    }
    console.log(failureCount === 0 ? 'All scenarios were captured.' : `Failed scenarios: ${failureCount}.`);
    return failureCount === 0 ? 0 : 1;
  } finally {
    await Promise.all([browser.close(), webServer.stop(), backend.stop()]);
  }
}

runCommand(captureScreenshots);
