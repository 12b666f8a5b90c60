import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';

import type { CapturedImage } from './capture-scenario';

const COLUMN_COUNT = 4;
const IMAGES_PER_SHEET = 2 * COLUMN_COUNT;

const SHEET_CSS = `
  body { margin: 0; }
  main { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 6px; padding: 6px; background: #55555e; }
  figure { margin: 0; }
  figcaption { padding: 0 4px 4px; color: white; font: 600 15px Inter, sans-serif; }
  img { display: block; border-radius: 24px; }
`;

function createSheetHtml(images: readonly CapturedImage[]): string {
  const figures = images.map(
    ({ scenarioName, variant, filePath }) =>
      `<figure><figcaption>${scenarioName} · ${variant.name}</figcaption>` +
      `<img width="${variant.viewport.width}" src="data:image/png;base64,${readFileSync(filePath, 'base64')}"></figure>`,
  );
  return `<!doctype html><style>${SHEET_CSS}</style><main>${figures.join('')}</main>`;
}

/** Writes the images in order, so that a scenario's variants are adjacent, and returns the sheets' paths. */
export async function writeContactSheets(
  browser: Browser,
  images: readonly CapturedImage[],
  outputDirectory: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const sheetPaths: string[] = [];

  for (let startIndex = 0; startIndex < images.length; startIndex += IMAGES_PER_SHEET) {
    const sheetPath = path.join(outputDirectory, `sheet-${sheetPaths.length + 1}.png`);
    await page.setContent(createSheetHtml(images.slice(startIndex, startIndex + IMAGES_PER_SHEET)));
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
