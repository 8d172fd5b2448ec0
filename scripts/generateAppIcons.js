import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { LIGHT_COLORS } from '../src/constants/colors.js';
import { findChromium } from './common/prerequisites.js';

const { brand, brandDeep } = LIGHT_COLORS;

/** `logoScale` is the logo's share of the image's width. Images with no `background` are transparent. */
const IMAGES = [
  {
    name: 'icon',
    size: 1024,
    logoScale: 0.84,
    background: `linear-gradient(${brand}, ${brandDeep})`,
  },
  // Android masks the adaptive icon and the splash to a circle of about two thirds of their width.
  { name: 'adaptive-icon', size: 1024, logoScale: 0.52 },
  { name: 'splash', size: 1024, logoScale: 0.84 },
  // The status bar uses only the alpha channel.
  { name: 'notification-icon', size: 96, logoScale: 1.1, filter: 'brightness(0) invert(1)' },
];

const logoSvg = readFileSync('assets/logo.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });

for (const { name, size, logoScale, background, filter = 'none' } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      html { height: 100%; overflow: hidden; background: ${background ?? 'none'}; }
      svg { position: fixed; top: 50%; left: 50%; width: ${logoScale * 100}%; translate: -48% -50%; filter: ${filter}; }
    </style>
    ${logoSvg}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: !background });
}

await browser.close();
