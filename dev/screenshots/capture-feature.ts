import { rmSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';

import { REPOSITORY_ROOT } from '@/dev/backend/repository-root';

import {
  type CapturedImage,
  type CaptureOptions,
  type CaptureResult,
  captureScenario,
} from './capture-scenario';
import { writeContactSheets } from './contact-sheets';
import type { FeatureScenarios } from './select-scenarios';

const MAX_MESSAGE_LINE_COUNT = 8;

function printMessage(message: string): void {
  console.log(message.split('\n').slice(0, MAX_MESSAGE_LINE_COUNT).join('\n').replace(/^/gm, '    '));
}

function printResult(label: string, { failures, consoleErrors }: CaptureResult, durationMs: number): void {
  console.log(`${failures.length === 0 ? 'ok  ' : 'FAIL'} ${label} (${(durationMs / 1000).toFixed(1)} s)`);
  for (const failure of new Set(failures)) printMessage(failure);
  for (const consoleError of new Set(consoleErrors)) printMessage(`console.error: ${consoleError}`);
}

/** Replaces screenshots/<feature>/ with new images, and returns the number of failed scenarios. */
export async function captureFeature(
  { featureName, scenarios }: FeatureScenarios,
  options: Omit<CaptureOptions, 'outputDirectory'> & { browser: Browser },
): Promise<number> {
  const outputDirectory = path.join(REPOSITORY_ROOT, 'screenshots', featureName);
  rmSync(outputDirectory, { recursive: true, force: true });
  const images: CapturedImage[] = [];
  let failureCount = 0;

  for (const scenario of scenarios) {
    const startTime = Date.now();
    const result = await captureScenario(scenario, { ...options, outputDirectory });
    printResult(`${featureName}/${scenario.name}`, result, Date.now() - startTime);
    images.push(...result.images);
    if (result.failures.length > 0) failureCount += 1;
  }

  for (const sheetPath of await writeContactSheets(options.browser, images, outputDirectory)) {
    console.log(`     ${sheetPath}`);
  }
  return failureCount;
}
