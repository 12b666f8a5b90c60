import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';

import type { CapturedImage } from './capture-scenario';

const IMAGES_PER_SHEET = 5;

const SHEET_CSS = `
  body { margin: 0; }
  main { display: inline-flex; gap: 8px; padding: 8px; background: #55555e; }
  figure { margin: 0; }
  figcaption { padding: 2px 4px 8px; color: white; font: 600 15px Inter, sans-serif; }
  img { display: block; zoom: 0.5; border-radius: 48px; }
`;

function createSheetHtml(images: readonly CapturedImage[]): string {
  const figures = images.map(
    ({ scenarioName, filePath }) =>
      `<figure><figcaption>${scenarioName}</figcaption>` +
      `<img src="data:image/png;base64,${readFileSync(filePath, 'base64')}"></figure>`,
  );
  return `<!doctype html><style>${SHEET_CSS}</style><main>${figures.join('')}</main>`;
}

/** Writes each variant's images side by side, and returns the sheets' paths. */
export async function writeContactSheets(
  browser: Browser,
  images: readonly CapturedImage[],
  outputDirectory: string,
): Promise<string[]> {
  const page = await browser.newPage({ viewport: { width: 2100, height: 900 } });
  const sheetPaths: string[] = [];

  for (const variantName of new Set(images.map((image) => image.variantName))) {
    const variantImages = images.filter((image) => image.variantName === variantName);
    for (let sheetIndex = 0; sheetIndex * IMAGES_PER_SHEET < variantImages.length; sheetIndex += 1) {
      const startIndex = sheetIndex * IMAGES_PER_SHEET;
      const sheetPath = path.join(outputDirectory, `sheet-${variantName}-${sheetIndex + 1}.png`);
      await page.setContent(createSheetHtml(variantImages.slice(startIndex, startIndex + IMAGES_PER_SHEET)));
      await page.locator('main').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  await page.close();
  return sheetPaths;
}
