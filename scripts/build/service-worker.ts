import { hash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../project.ts';

const SHELL = ['index.html', 'manifest.json', 'icons/*', '_expo/static/**/*.{js,css}'];

/** Adds the worker to a web export. It names each file's digest, so every release changes it. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const files = globSync(SHELL, { cwd: folder })
    .sort()
    .map((file) => ({
      url: `/${file.replaceAll(sep, '/')}`,
      revision: hash('sha256', readFileSync(join(folder, file))),
    }));
  await build({
    entryPoints: [join(ROOT, 'apps/mobile/service-worker/main.ts')],
    outfile: join(folder, 'service-worker.js'),
    define: { SHELL_FILES: JSON.stringify(files) },
    target: ['chrome90', 'safari15'],
    charset: 'utf8',
    bundle: true,
    minify: true,
  });
}
