// Redraws the app's icons: `node scripts/draw-icons.ts`.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { executablePath } from '../e2e/support/chromium.ts';

/** A van from the front, above the route line with its two stops, on a grid of 100 around 0. */
const mark = (ink: string): string => `
  <g fill="none" stroke="${ink}" stroke-width="6" stroke-linecap="round">
    <rect x="-29" y="-45" width="58" height="58" rx="11"/>
    <path d="M-29-15h58M-10-34h20M-39-27v9M39-27v9M-28 39h56"/>
    <path d="M-18 15v5M18 15v5" stroke-width="10"/>
    <path d="M-16-1h0M16-1h0" stroke-width="10"/>
    <circle cx="-36" cy="39" r="6.5" stroke-width="5"/>
    <circle cx="36" cy="39" r="6.5" stroke-width="5" fill="${ink}"/>
  </g>`;

// `span` is the picture's width on that grid. Android may crop the mark to its middle 61%.
const PICTURES = [
  { name: 'assets/icon', pixels: 1024, span: 150, ink: '#16181B', ground: '#FFC400' },
  { name: 'assets/mark', pixels: 1024, span: 210, ink: '#16181B', ground: 'none' },
  { name: 'assets/status-icon', pixels: 96, span: 104, ink: '#FFFFFF', ground: 'none' },
  { name: 'public/icons/192', pixels: 192, span: 150, ink: '#16181B', ground: '#FFC400' },
  { name: 'public/icons/512', pixels: 512, span: 150, ink: '#16181B', ground: '#FFC400' },
  { name: 'public/icons/maskable', pixels: 512, span: 180, ink: '#16181B', ground: '#FFC400' },
];

await using browser = await chromium.launch({ executablePath });
for (const { name, pixels, span, ink, ground } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`
    <body style="margin: 0; background: ${ground}">
      <svg viewBox="${-span / 2} ${-span / 2} ${span} ${span}">${mark(ink)}</svg>
    </body>`);
  const path = join(import.meta.dirname, '../apps/mobile', `${name}.png`);
  await page.screenshot({ path, omitBackground: ground === 'none' });
}
