/** npm run icons: renders the PNG files of assets/ from assets/mark.svg. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from './launchChromium';
import { ROOT_DIRECTORY } from './runExpo';

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');

/** `markWidth` is a fraction of `size`. Android masks an adaptive icon to 0.61 of its size. */
const ICONS = [
  { name: 'icon', size: 1024, markWidth: 0.8, background: '#0A1628' },
  { name: 'adaptive-icon', size: 1024, markWidth: 0.54 },
  { name: 'monochrome-icon', size: 1024, markWidth: 0.54, isWhite: true },
  { name: 'notification-icon', size: 96, markWidth: 0.96, isWhite: true },
  { name: 'splash', size: 1024, markWidth: 1 },
];

async function renderIcons() {
  const mark = await readFile(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage();

  for (const { name, size, markWidth, background = 'none', isWhite } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}; }
        svg { width: ${markWidth * size}px; }
        ${isWhite ? 'rect { fill: white; }' : ''}
      </style>
      ${mark}`);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
