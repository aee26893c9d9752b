// Renders every launcher, splash and notification image from assets/images/icon.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { findChromium } from './find-chromium';

const NO_BACKGROUND = '#background { display: none }';
const ALL_WHITE = '#mark rect { fill: #fff }';
const ROUNDED = '#background { rx: 230px }';
const scaleMark = (scale: number): string =>
  `#mark { transform-origin: center; transform: scale(${scale}) }`;

// An adaptive icon keeps only the central 61% circle clear of the launcher's mask.
const IMAGES = [
  { name: 'icon', size: 1024, css: '' },
  { name: 'adaptive-icon', size: 1024, css: NO_BACKGROUND + scaleMark(0.72) },
  { name: 'monochrome-icon', size: 1024, css: NO_BACKGROUND + ALL_WHITE + scaleMark(0.72) },
  { name: 'notification-icon', size: 96, css: NO_BACKGROUND + ALL_WHITE + scaleMark(1.45) },
  { name: 'splash-icon', size: 512, css: ROUNDED },
  { name: 'logo', size: 240, css: ROUNDED },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/images/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, css } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
