import { chromium, type Page } from '@playwright/test';
import path from 'node:path';

import { findChromium } from './findChromium';
import { APP_ICON_IMAGES } from './icons/appIcons';
import type { ImageSpec } from './icons/imageSpec';
import { MARKER_IMAGES } from './icons/markers';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets');

async function renderImage(page: Page, { fileName, sizePx, viewBoxSize, content }: ImageSpec) {
  const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(' ');
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${content}</svg>`,
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
}

async function generateIcons(): Promise<void> {
  const images = [...APP_ICON_IMAGES, ...MARKER_IMAGES];
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const image of images) await renderImage(page, image);
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${images.length} images to ${OUTPUT_DIRECTORY}`);
}

void generateIcons();
