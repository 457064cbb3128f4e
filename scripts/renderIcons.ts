import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { dark } from '../src/theme/colors.json';
import { findChromium } from './findChromium';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');

interface Icon {
  name: string;
  sizePx: number;
  /** Restyles the artwork, whose shapes are addressed by their class names. */
  css: string;
}

const CIRCLE_CSS = 'svg { clip-path: circle(50%); }';

/** Android reads only the alpha channel of these icons, so only shapes that do not touch remain. */
const SILHOUETTE_CSS = `
  .sky, .halo, .hill-far, .hill-near { display: none; }
  .tree { fill: white; stroke: white; }
  .sun { fill: white; transform: translateY(-14px); }`;

/** A launcher shows the central 72 of 108 dp and uses the remainder for motion effects. */
const ADAPTIVE_CSS = 'svg { scale: calc(76 / 108); overflow: visible; }';

const NIGHT_CSS = `
  .sky { fill: ${dark.skyNeutral}; }
  .halo { fill: ${dark.mood5}; opacity: 0.2; }
  .hill-far { fill: ${dark.hillFar}; }
  .hill-near { fill: ${dark.hillMiddle}; }
  .tree { fill: ${dark.tree}; stroke: ${dark.tree}; }`;

const ICONS: Icon[] = [
  { name: 'app', sizePx: 1024, css: '' },
  { name: 'adaptive-foreground', sizePx: 432, css: ADAPTIVE_CSS },
  { name: 'adaptive-monochrome', sizePx: 432, css: `svg { scale: 0.5; } ${SILHOUETTE_CSS}` },
  { name: 'splash-light', sizePx: 640, css: CIRCLE_CSS },
  { name: 'splash-dark', sizePx: 640, css: CIRCLE_CSS + NIGHT_CSS },
  { name: 'notification', sizePx: 96, css: SILHOUETTE_CSS },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync(path.join(ASSET_DIRECTORY, 'art/app-icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, sizePx, css } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<style>svg { position: fixed; inset: 0; width: 100%; height: 100%; } ${css}</style>${svg}`,
    );
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `icons/${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
