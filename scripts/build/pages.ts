import { globSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { announce } from '../../launcher/install.js';
import { ROOT, shellOrThrow } from '../project.ts';
import { buildServiceWorker } from './service-worker.ts';
import { inlineStyles } from './styles.ts';
import { whenStale } from './when-stale.ts';

const SHARED = ['package-lock.json', 'packages/core/src/**', 'scripts/build/pages.ts'];
const WEB_APP = [
  'apps/mobile/{src,assets,public,metro,service-worker}/**',
  'apps/mobile/*.{ts,mts,js,cjs,json}',
  'scripts/build/{service-worker,styles}.ts',
];

/** Builds what the server sends to browsers: the web app and the guardian's page. */
export async function buildPages(): Promise<void> {
  await whenStale('apps/mobile/dist', [...SHARED, ...WEB_APP], async () => {
    announce('Building the web app, which takes about a minute');
    await shellOrThrow('cd apps/mobile && expo export --platform web');
    inlineStyles(join(ROOT, 'apps/mobile/dist'));
    await buildServiceWorker(join(ROOT, 'apps/mobile/dist'));
    const texts = globSync('apps/mobile/dist/**/*.{js,css,html}', { cwd: ROOT });
    await Promise.all(texts.map((file) => compress(join(ROOT, file))));
  });

  const page = 'apps/server/guardian-page';
  await whenStale(`${page}/dist`, [...SHARED, `${page}/src/**`, `${page}/*.ts`], () =>
    shellOrThrow(`node ${page}/build.ts`),
  );
}

/** Once here, so that the server spends nothing on it. */
async function compress(file: string): Promise<void> {
  const plain = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(plain, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(plain));
}

if (import.meta.main) await buildPages();
