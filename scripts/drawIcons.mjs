// Draws assets/icon.png and assets/mark.png. Run: npx tsx scripts/drawIcons.mjs
import { chromium } from '@playwright/test';

import { BRAND_GRADIENT } from '../src/components/theme/palette.ts';
import { chromiumEnvironment } from './chromium.mjs';

// A gauge whose needle is a drop of fuel.
const mark = (scale) => `<svg viewBox="-50 -50 100 100" width="1024" height="1024" style="display:block">
  <g transform="scale(${scale}) translate(0 4)">
    <path d="M-26 18A32 32 0 1 1 26 18" fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round"/>
    <path transform="translate(0 4) rotate(38)" d="M0-24C3-16 11-8 11 1A11 11 0 0 1-11 1C-11-8-3-16 0-24Z" fill="#fff"/>
  </g></svg>`;

const browser = await chromium.launch({ executablePath: chromiumEnvironment().CHROMIUM || undefined });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
await page.setContent(`<body style="margin:0;background:linear-gradient(135deg,${BRAND_GRADIENT})">${mark(0.95)}`);
await page.screenshot({ path: 'assets/icon.png' });
await page.setContent(`<body style="margin:0">${mark(0.7)}`);
await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
await browser.close();
