import path from 'node:path';
import type { Page } from 'playwright-core';

import { applyFontScale } from './font-scale';
import { createIdleMonitor, type IdleMonitor } from './idle-monitor';
import { resetPreviewPage } from './preview-page';
import type { Scenario } from './scenario';
import { createScenarioContext, type ScenarioEnvironment } from './scenario-context';
import { LIGHT_VARIANT, type Variant } from './variants';

// Chromium and Firestore log these for every request that a scenario fails or disconnects.
const NETWORK_LOG_PATTERN = /^Failed to load resource|Could not reach Cloud Firestore backend/;
const PAGE_EVENT_NAMES = ['pageerror', 'console', 'request', 'requestfinished', 'requestfailed'];

export interface CaptureOptions extends ScenarioEnvironment {
  page: Page;
  variants: readonly Variant[];
  outputDirectory: string;
}

export interface CapturedImage {
  scenarioName: string;
  variant: Variant;
  filePath: string;
}

export interface CaptureResult {
  images: CapturedImage[];
  /** Failed steps and uncaught exceptions in the page. Empty when the scenario passed. */
  failures: string[];
  consoleErrors: string[];
}

async function applyVariant(page: Page, idleMonitor: IdleMonitor, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await page.evaluate((fontScale) => window.previewBridge?.setFontScale(fontScale), variant.fontScale);
  await idleMonitor.waitForLayout();
  if (variant.fontScale === 1) return;

  await applyFontScale(page, variant.fontScale);
  await idleMonitor.waitForLayout();
}

/** Launches the app once and captures every variant. A failure is returned, with an image of the page. */
export async function captureScenario(scenario: Scenario, options: CaptureOptions): Promise<CaptureResult> {
  const { page, variants, outputDirectory, addresses } = options;
  const result: CaptureResult = { images: [], failures: [], consoleErrors: [] };
  await resetPreviewPage(page, addresses);
  const idleMonitor = createIdleMonitor(page);
  const context = createScenarioContext(page, idleMonitor, options);

  page.on('pageerror', (error) =>
    result.failures.push(`Uncaught in the page: ${error.stack ?? error.message}`),
  );
  page.on('console', (message) => {
    if (message.type() !== 'error' || NETWORK_LOG_PATTERN.test(message.text())) return;
    result.consoleErrors.push(message.text());
  });

  async function saveImage(variant: Variant): Promise<void> {
    const filePath = path.join(outputDirectory, `${scenario.name}.${variant.name}.png`);
    await page.screenshot({ path: filePath });
    result.images.push({ scenarioName: scenario.name, variant, filePath });
  }

  try {
    await scenario.prepare?.(context);
    const launchOptions = { memberId: scenario.signedInAs, route: scenario.route };
    await page.evaluate((launch) => window.previewBridge?.launchApp(launch), launchOptions);
    await idleMonitor.waitUntilIdle();
    if (scenario.steps) {
      await scenario.steps(context);
      await idleMonitor.waitUntilIdle();
    }
    for (const variant of variants) {
      if (variant !== LIGHT_VARIANT) await applyVariant(page, idleMonitor, variant);
      await saveImage(variant);
    }
  } catch (error) {
    result.failures.push(String(error));
    await saveImage({ ...LIGHT_VARIANT, name: 'failed' }).catch((imageError: unknown) =>
      result.failures.push(String(imageError)),
    );
  } finally {
    for (const eventName of PAGE_EVENT_NAMES) page.removeAllListeners(eventName);
    // The router is global, so a request that failed after the close could navigate the next scenario's app.
    const abortedRequests = await context.abortHeldRequests();
    if (abortedRequests.length > 0) await idleMonitor.waitForLayout();
    await page.evaluate(() => window.previewBridge?.closeApp());
  }
  return result;
}
