/**
 * npm run screenshots -- [filter...] [--quick] [--theme dark|light] [--language en|es]
 *   [--size regular|small] [--scale 2]
 *
 * Writes screenshots/<area>/<scene>-<variant>.png and the contact sheets screenshots/<area>-N.png.
 */
import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from '../../dev/launchChromium';
import { ROOT_DIRECTORY } from '../../dev/runExpo';
import { serveApp } from '../support/serveApp';
import { captureScene } from './captureScene';
import { listVariants } from './listVariants';
import { loadScenes } from './loadScenes';
import { writeContactSheets } from './writeContactSheets';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const CONCURRENCY = availableParallelism();

const FLAGS = {
  quick: { type: 'boolean' },
  theme: { type: 'string' },
  language: { type: 'string' },
  size: { type: 'string' },
  scale: { type: 'string', default: '1' },
};

async function captureVariant(environment, scene, variant) {
  const name = [scene.name, variant.size, variant.language].join('-');
  const { images, viewport, problems } = await captureScene(environment, scene, variant);
  for (const problem of problems) {
    console.error(`${scene.area}/${name}: ${problem}`);
    process.exitCode = 1;
  }
  return variant.themes.map((theme, index) => ({
    label: `${name}-${theme}`,
    image: images[index],
    viewport,
  }));
}

async function captureArea(environment, { area, scenes, variants }) {
  const areaDirectory = path.join(OUTPUT_DIRECTORY, area);
  await mkdir(areaDirectory, { recursive: true });

  const jobs = scenes.flatMap((scene) => variants.map((variant) => [scene, variant]));
  const captures = [];
  for (let index = 0; index < jobs.length; index += CONCURRENCY) {
    const batch = jobs.slice(index, index + CONCURRENCY);
    const results = await Promise.all(batch.map((job) => captureVariant(environment, ...job)));
    captures.push(...results.flat());
  }
  for (const { label, image } of captures) {
    await writeFile(path.join(areaDirectory, `${label}.png`), image);
  }

  const sheetPaths = await writeContactSheets(environment.browser, captures, areaDirectory);
  console.log(sheetPaths.join('\n'));
}

async function captureScreenshots() {
  const { values: flags, positionals } = parseArgs({ options: FLAGS, allowPositionals: true });
  const variants = listVariants(flags);
  const scenes = loadScenes(positionals);
  if (scenes.length === 0) throw new Error(`No scene matches filters=[${positionals}]`);

  const server = await serveApp();
  const browser = await launchChromium();
  const environment = { browser, url: server.url, deviceScaleFactor: Number(flags.scale) };
  try {
    for (const area of new Set(scenes.map((scene) => scene.area))) {
      const areaScenes = scenes.filter((scene) => scene.area === area);
      await captureArea(environment, { area, scenes: areaScenes, variants });
    }
  } finally {
    await browser.close();
    await server.close();
  }
}

captureScreenshots();
