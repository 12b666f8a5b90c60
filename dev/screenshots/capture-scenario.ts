import path from 'node:path';
import type { Browser, Page } from 'playwright-core';

import type { PreviewBridge } from '@/dev/client/preview-bridge';
import { DEMO_TIME_ZONE } from '@/dev/seed/relative-dates';

import { applyFontScale, reportFontScale } from './font-scale';
import { createIdleMonitor, type IdleMonitor } from './idle-monitor';
import type { Scenario } from './scenario';
import { createScenarioContext, type ScenarioEnvironment } from './scenario-context';
import { LIGHT_VARIANT, type Variant } from './variants';

const ACTION_TIMEOUT_MS = 15_000;
const NAVIGATION_TIMEOUT_MS = 60_000;
// Chromium and Firestore log these for every request that a scenario fails or disconnects.
const NETWORK_LOG_PATTERN = /^Failed to load resource|Could not reach Cloud Firestore backend/;

export interface CaptureOptions extends ScenarioEnvironment {
  browser: Browser;
  variants: readonly Variant[];
  /** Image pixels per point. */
  scale: number;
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

async function openPage({ browser, scale }: CaptureOptions, memberId: string | null): Promise<Page> {
  const page = await browser.newPage({
    viewport: LIGHT_VARIANT.viewport,
    colorScheme: LIGHT_VARIANT.colorScheme,
    deviceScaleFactor: scale,
    locale: 'en-GB',
    timezoneId: DEMO_TIME_ZONE,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);

  const previewBridge: PreviewBridge = { memberId };
  await page.addInitScript((bridge) => (window.previewBridge = bridge), previewBridge);
  return page;
}

async function applyVariant(page: Page, idleMonitor: IdleMonitor, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  if (variant.fontScale !== 1) await reportFontScale(page, variant.fontScale);
  await idleMonitor.waitForLayout();
  if (variant.fontScale === 1) return;

  await applyFontScale(page, variant.fontScale);
  await idleMonitor.waitForLayout();
}

/** Loads the page once and captures every variant. A failure is returned, with an image of the page. */
export async function captureScenario(scenario: Scenario, options: CaptureOptions): Promise<CaptureResult> {
  const { variants, outputDirectory, addresses } = options;
  const result: CaptureResult = { images: [], failures: [], consoleErrors: [] };
  const page = await openPage(options, scenario.signedInAs);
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
    await page.goto(`http://${addresses.host}:${addresses.ports.metro}${scenario.route}`);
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
    await page.close();
  }
  return result;
}
