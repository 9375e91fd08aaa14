// Redraws the committed icons: `npx tsx scripts/draw-icons.ts`. Needs Chromium.
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from './chromium';

/** A receipt with a tick, as one white shape with holes, on a 100 × 100 grid. */
const receipt = (scale: number) => `
  <mask id="print">
    <rect width="100" height="100" fill="#fff"/>
    <g fill="none" stroke="#000" stroke-linecap="round" stroke-linejoin="round">
      <path d="M36 30h28M36 40h17" stroke-width="4.5"/>
      <path d="M39 58l8 8 15-16" stroke-width="6"/>
    </g>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M31 17h38a5 5 0 0 1 5 5v62l-8-6-8 6-8-6-8 6-8-6-8 6V22a5 5 0 0 1 5-5z" fill="#fff" mask="url(#print)"/>
  </g>`;

const ground = (radius: number) => `<rect width="100" height="100" rx="${radius}" fill="#0055CC"/>`;

// Launchers cut their own shape out of the maskable and foreground icons, so those have wider margins.
const icons: [path: string, size: number, drawing: string][] = [
  ['assets/icon.png', 1024, ground(0) + receipt(1)],
  ['assets/icon-foreground.png', 1024, receipt(0.68)],
  ['assets/icon-notification.png', 96, receipt(1.35)],
  ['public/icons/icon-192.png', 192, ground(22) + receipt(1)],
  ['public/icons/icon-512.png', 512, ground(22) + receipt(1)],
  ['public/icons/maskable-512.png', 512, ground(0) + receipt(0.88)],
  ['public/icons/apple-touch-icon.png', 180, ground(0) + receipt(1)],
];

async function drawIcons() {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage();
  for (const [path, size, drawing] of icons) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
