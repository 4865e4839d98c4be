// Renders the PNG files in frontend/assets from logo.svg. Usage: node dev/renderIcons.mjs <chromium executable>
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import process from 'node:process';
import { fileURLToPath } from 'node:url';

const ASSETS_URL = new URL('../frontend/assets/', import.meta.url);
const BRAND_BACKGROUND = 'linear-gradient(#13867D, #0C6760)';
const WHITE_FILTER = 'brightness(0) invert(1)';
// Android masks an adaptive icon down to a circle of 61% of its width.
const ADAPTIVE_LOGO_WIDTH = '50%';
const ICONS = [
  { fileName: 'icon.png', size: 1024, logoWidth: '72%', background: BRAND_BACKGROUND },
  { fileName: 'adaptive-icon.png', size: 1024, logoWidth: ADAPTIVE_LOGO_WIDTH },
  { fileName: 'monochrome-icon.png', size: 1024, logoWidth: ADAPTIVE_LOGO_WIDTH, filter: WHITE_FILTER },
  { fileName: 'notification-icon.png', size: 96, logoWidth: '94%', filter: WHITE_FILTER },
  { fileName: 'splash-icon.png', size: 1024, logoWidth: '80%' },
];

const logoSvg = await readFile(new URL('logo.svg', ASSETS_URL), 'utf8');
const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();

for (const { fileName, size, logoWidth, background = 'none', filter = 'none' } of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <div style="display: grid; width: ${logoWidth}; filter: ${filter}">${logoSvg}</div>
    </body>`);
  await page.screenshot({
    path: fileURLToPath(new URL(fileName, ASSETS_URL)),
    omitBackground: background === 'none',
  });
}
await browser.close();
