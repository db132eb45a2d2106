import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';

const outdir = join(import.meta.dirname, 'dist');

const { outputFiles } = await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/index.html', 'src/page.css', 'src/main.ts'],
  // Leaflet's style sheet names pictures for controls that the page does not use.
  loader: { '.html': 'copy', '.png': 'empty' },
  // KakaoTalk's browser is the phone's own web view, which can be years old.
  target: ['chrome90', 'safari15'],
  format: 'esm',
  charset: 'utf8',
  bundle: true,
  splitting: true,
  minify: true,
  write: false,
  outdir,
});

await rm(outdir, { recursive: true, force: true });
await mkdir(outdir);
for (const { path, contents } of outputFiles) {
  await writeFile(path, contents);
  await writeFile(`${path}.gz`, gzipSync(contents, { level: 9 }));
}
