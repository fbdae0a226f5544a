import { escape } from 'es-toolkit';
import { launchBrowser } from '../support/browser';
import type { Screenshot } from './runScene';

const MAX_COLUMN_COUNT = 5;

/** Writes one PNG that shows `screenshots` side by side, each `width` pixels wide. */
export async function writeContactSheet(
  path: string,
  screenshots: Screenshot[],
  width: number,
): Promise<void> {
  const columnCount = Math.min(screenshots.length, MAX_COLUMN_COUNT);
  const cells = screenshots.map(
    ({ name, png }) =>
      `<div>${escape(name)}<img src="data:image/png;base64,${png.toString('base64')}"></div>`,
  );
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    await page.setContent(`
      <style>
        main { display: inline-grid; grid-template-columns: repeat(${columnCount}, ${width}px); gap: 16px;
          padding: 16px; background: #33333d; color: white; font: 600 15px sans-serif; }
        img { display: block; width: 100%; margin-top: 8px; border-radius: 16px; }
      </style>
      <main>${cells.join('')}</main>`);
    await page.getByRole('main').screenshot({ path });
  } finally {
    await browser.close();
  }
}
