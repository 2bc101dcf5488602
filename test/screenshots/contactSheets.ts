import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from 'playwright-core';

const IMAGES_PER_SHEET = 12;
const STYLE = `body { margin: 0; padding: 12px; display: flex; flex-wrap: wrap; gap: 12px; background: #c9c9cf; font: 13px sans-serif }
figure { margin: 0 } img { display: block; zoom: 0.4 }`;

async function renderFigure(directory: string, fileName: string): Promise<string> {
  const image = await readFile(path.join(directory, fileName), 'base64');
  return `<figure><img src="data:image/png;base64,${image}"><figcaption>${fileName}</figcaption></figure>`;
}

/** Lays out the images in `<outputDirectory>/<feature>` as `<outputDirectory>/sheets/<feature>-<n>.png`. */
export async function writeContactSheets(
  browser: Browser,
  outputDirectory: string,
  feature: string,
): Promise<number> {
  const directory = path.join(outputDirectory, feature);
  const fileNames = (await readdir(directory)).sort();
  const page = await browser.newPage({ viewport: { width: 1956, height: 700 } });
  await mkdir(path.join(outputDirectory, 'sheets'), { recursive: true });
  for (let index = 0; index < fileNames.length; index += IMAGES_PER_SHEET) {
    const figures = await Promise.all(
      fileNames
        .slice(index, index + IMAGES_PER_SHEET)
        .map((fileName) => renderFigure(directory, fileName)),
    );
    await page.setContent(`<style>${STYLE}</style>${figures.join('')}`);
    const sheetName = `${feature}-${index / IMAGES_PER_SHEET + 1}.png`;
    await page.screenshot({
      path: path.join(outputDirectory, 'sheets', sheetName),
      fullPage: true,
    });
  }
  await page.close();
  return fileNames.length;
}
