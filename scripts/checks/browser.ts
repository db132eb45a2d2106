import { spawnSync } from 'node:child_process';
import { installLine, isRoot, offerToRun, onPath } from '../../launcher/install.js';

const hasChromium = (): boolean => Boolean(process.env.CHROMIUM_PATH ?? onPath('chromium')[0]);

const hasKoreanFont = (): boolean =>
  process.platform !== 'linux' ||
  Boolean(spawnSync('fc-list', [':lang=ko'], { encoding: 'utf8' }).stdout);

/** The browser tests use the system's Chromium, and need a Korean font to see what would clip. */
export async function requireBrowser(): Promise<void> {
  if (hasChromium() && hasKoreanFont()) return;
  const line = installLine({
    // What Chromium recommends includes printing tools and a network service.
    apt: '--no-install-recommends chromium fontconfig fonts-liberation fonts-noto-cjk',
    brew: 'chromium',
  });
  await offerToRun(line, { unattended: isRoot });
  if (hasChromium() && hasKoreanFont()) return;
  console.error(`The browser tests need Chromium and a Korean font. Type: ${line}`);
  process.exit(1);
}
