// Redraws assets/*.png from the mark in src/theme/brand.json, in the Chromium on PATH.
import { chromium } from '@playwright/test';
import { execSync } from 'node:child_process';
import brand from '../src/theme/brand.json' with { type: 'json' };

const { roof, body, head, stroke } = brand.mark;
const picture = (margin, ground) => `<body style="margin:0;background:${ground}">
  <svg display="block" viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}">
    <path d="${roof} ${body}" fill="none" stroke="${brand.white}" stroke-width="${stroke}"
      stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="${head.cx}" cy="${head.cy}" r="${head.r}" fill="${brand.amber}"/>
  </svg>`;

const executablePath = execSync('command -v chromium', { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
await page.setContent(picture(16, brand.indigo));
await page.screenshot({ path: 'assets/icon.png' });
// Android crops an adaptive icon to its middle two thirds.
await page.setContent(picture(42, 'transparent'));
await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
await browser.close();
