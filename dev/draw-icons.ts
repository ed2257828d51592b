// Draws every icon from apps/mobile/assets/icon.svg.
import { chromium } from '@playwright/test';
import { LAUNCH_OPTIONS } from '@test/support/chromium';
import { readFile } from 'node:fs/promises';

const FOLDER = 'apps/mobile/assets';

/** Each style applies to the drawing's ground (`rect`) and its mark (`g`). */
const ICONS = [
  { name: 'icon', size: 1024, style: '' },
  // Android shows the middle two thirds, and takes a themed icon from the alpha.
  {
    name: 'adaptive-icon',
    size: 1024,
    style: 'rect { fill: none } g { scale: 0.68 }'
  },
  {
    name: 'notification-icon',
    size: 96,
    style: 'rect { fill: none } g { scale: 1.26; stroke: white }'
  },
  { name: 'splash', size: 512, style: 'rect { rx: 28% }' },
  { name: 'favicon', size: 96, style: 'rect { rx: 22% } g { scale: 1.22 }' }
];

async function drawIcons(): Promise<void> {
  const drawing = await readFile(`${FOLDER}/icon.svg`, 'utf8');
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage();

  for (const { name, size, style } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } g { transform-origin: center } ${style}</style>${drawing}`
    );
    await page.screenshot({
      path: `${FOLDER}/${name}.png`,
      omitBackground: true
    });
  }

  await browser.close();
}

void drawIcons();
