import type { Browser, Page } from 'playwright-core';

import type { BackendAddresses } from '@/dev/backend/addresses';
import { DEMO_TIME_ZONE } from '@/dev/seed/relative-dates';

import { LIGHT_VARIANT } from './variants';

const ACTION_TIMEOUT_MS = 15_000;
const LOAD_TIMEOUT_MS = 60_000;

/** `scale` is the number of image pixels per point. */
export async function openPreviewPage(browser: Browser, scale: number): Promise<Page> {
  const page = await browser.newPage({
    viewport: LIGHT_VARIANT.viewport,
    deviceScaleFactor: scale,
    locale: 'en-GB',
    timezoneId: DEMO_TIME_ZONE,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  await page.addInitScript(() => (window.isScreenshotRun = true));
  return page;
}

/** Undoes a scenario's changes to the browser, and loads the bundle unless the page still has it. */
export async function resetPreviewPage(page: Page, { host, ports }: BackendAddresses): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await page.emulateMedia({ colorScheme: LIGHT_VARIANT.colorScheme });
  await page.setViewportSize(LIGHT_VARIANT.viewport);
  // A scenario can replace the page with an e-mail or one of the server's pages.
  if ((await page.locator('#root').count()) > 0) return;

  await page.goto(`http://${host}:${ports.metro}/`);
  await page.waitForFunction(() => window.previewBridge, null, { timeout: LOAD_TIMEOUT_MS });
  await page.evaluate(() => localStorage.clear());
}
