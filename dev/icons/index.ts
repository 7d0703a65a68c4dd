// Renders the PNG files in assets/ from the SVG files in assets/source/.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '@/dev/browser/chromium';

const ROUND_CSS = 'svg { border-radius: 50%; }';
const DARK_CSS = '.sky { fill: #1F323B; } .sun, .halo { fill: #F8D9A0; }';

// Android shows the middle two thirds of an adaptive icon.
const ICONS = [
  { name: 'icon', source: 'mark', size: 1024, viewBox: '0 0 120 120', css: '' },
  { name: 'adaptive-icon', source: 'mark', size: 1024, viewBox: '-32 -34 188 188', css: '' },
  { name: 'monochrome-icon', source: 'glyph', size: 1024, viewBox: '-40 -40 200 200', css: '' },
  { name: 'notification-icon', source: 'glyph', size: 96, viewBox: '6 6 108 108', css: '' },
  { name: 'splash-light', source: 'mark', size: 640, viewBox: '0 0 120 120', css: ROUND_CSS },
  {
    name: 'splash-dark',
    source: 'mark',
    size: 640,
    viewBox: '0 0 120 120',
    css: ROUND_CSS + DARK_CSS,
  },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  for (const { name, source, size, viewBox, css } of ICONS) {
    const svg = readFileSync(`assets/source/${source}.svg`, 'utf8').replace('0 0 120 120', viewBox);
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0; } svg { display: block; } ${css}</style>${svg}`,
    );
    // The App Store rejects an app icon with an alpha channel.
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

renderIcons().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
