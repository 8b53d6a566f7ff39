import { chromium } from '@playwright/test';
import { PALETTE } from '../src/constants/tokens';
import { LAUNCH_OPTIONS } from './chromium';

/** A "P" whose bowl is a gauge, on a 100 × 100 canvas. */
const mark = (scale: number) => `
  <g transform="translate(50 50) scale(${scale}) translate(-52 -50)" fill="none" stroke="white" stroke-linecap="round">
    <path d="M33 79V40a19 19 0 1 1 19 19h-6" stroke-width="9" stroke-linejoin="round"/>
    <path d="M51 41l7.5-7.5" stroke="#8ff0b8" stroke-width="3.6"/>
    <circle cx="51" cy="41" r="4.2" fill="#8ff0b8" stroke="none"/>
  </g>`;

const ground = (radius: number) => `<rect width="100" height="100" rx="${radius}" fill="${PALETTE.blue}"/>`;

const IMAGES = [
  { name: 'icon', size: 1024, drawing: ground(0) + mark(0.95) },
  { name: 'adaptive-icon', size: 1024, drawing: mark(0.66) },
  { name: 'splash', size: 512, drawing: ground(50) + mark(0.85) },
  { name: 'favicon', size: 96, drawing: ground(22) + mark(1.1) },
];

async function drawIcons() {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const { name, size, drawing } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void drawIcons();
