// Draws the app icons and the splash image from the logo: `npm run icons`.
import { fileURLToPath } from 'node:url';

import {
  LOGO_SHAPES,
  LOGO_TILE_RADIUS,
  LOGO_TILE_SIZE,
} from '../apps/mobile/src/shared/components/ui/logoGeometry';
import palettes from '../apps/mobile/src/shared/styles/palettes.json' with { type: 'json' };
import { launchBrowser } from '../test/support/browser/launchBrowser';

const { accent, onAccent } = palettes.dark;
// Android uses only the alpha channel of these icons, and tints them itself.
const MASK_COLOR = '#FFFFFF';

function drawTile(radius: number): string {
  return `<rect width="${LOGO_TILE_SIZE}" height="${LOGO_TILE_SIZE}" rx="${radius}" fill="${accent}"/>`;
}

function drawGauge(color: string): string {
  const paths = LOGO_SHAPES.map(
    ({ path, strokeWidth, isFilled }) =>
      `<path d="${path}" fill="${isFilled ? color : 'none'}" stroke-width="${strokeWidth}"/>`,
  );
  return `<g stroke="${color}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`;
}

// `margin` is in logo units. A launcher shows only the middle two thirds of an adaptive icon.
const ICONS = [
  { name: 'icon', sizePx: 1024, margin: 0, content: drawTile(0) + drawGauge(onAccent) },
  { name: 'adaptive-icon', sizePx: 1024, margin: 28, content: drawGauge(onAccent) },
  { name: 'monochrome-icon', sizePx: 1024, margin: 28, content: drawGauge(MASK_COLOR) },
  { name: 'notification-icon', sizePx: 96, margin: -10, content: drawGauge(MASK_COLOR) },
  {
    name: 'splash-icon',
    sizePx: 512,
    margin: 0,
    content: drawTile(LOGO_TILE_RADIUS) + drawGauge(onAccent),
  },
];

const browser = await launchBrowser();
const page = await browser.newPage();
for (const { name, sizePx, margin, content } of ICONS) {
  const extent = LOGO_TILE_SIZE + 2 * margin;
  await page.setContent(
    `<svg width="${sizePx}" height="${sizePx}" viewBox="${-margin} ${-margin} ${extent} ${extent}">${content}</svg>`,
  );
  const path = fileURLToPath(new URL(`../apps/mobile/assets/${name}.png`, import.meta.url));
  await page.locator('svg').screenshot({ path, omitBackground: true });
}
await browser.close();
