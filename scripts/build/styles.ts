import { appendFileSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/** The sheet goes first in the head, since our own rules for the map override it. */
function addToMapScript(folder: string, css: string): void {
  const [script] = globSync('_expo/**/leaflet-map-*.js', { cwd: folder });
  if (!script) throw new Error('The export has no script for the map');
  const element = JSON.stringify(`<style>${css}</style>`);
  appendFileSync(
    join(folder, script),
    `\ndocument.head.insertAdjacentHTML('afterbegin', ${element});`,
  );
}

/**
 * Expo links every sheet from the page. Ours are little larger than a request's headers, and go into
 * the page itself. Leaflet's goes with the map, which a chaperone never loads.
 */
export function inlineStyles(folder: string): void {
  const page = join(folder, 'index.html');
  const inlined = readFileSync(page, 'utf8')
    .replace(/<link rel="preload" href="[^"]+" as="style">/g, '')
    .replace(/<link rel="stylesheet" href="([^"]+)">/g, (_, path: string) => {
      const css = readFileSync(join(folder, path), 'utf8');
      if (!basename(path).startsWith('leaflet-')) return `<style>${css}</style>`;
      addToMapScript(folder, css);
      return '';
    });
  writeFileSync(page, inlined);
}
