import { globSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import project from '../../package.json' with { type: 'json' };
import { ROOT } from '../project.ts';

/**
 * Bundles the server for the installed package, since Node strips no types under node_modules.
 * Every file lands in one folder, so a `*-worker` is still beside the code that starts it.
 */
export async function buildServer(packageFolder = ROOT): Promise<void> {
  const outdir = join(packageFolder, 'apps/server/dist');
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: globSync('apps/server/src/{cli/main,**/*-worker}.ts', { cwd: ROOT }),
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    charset: 'utf8',
    external: Object.keys(project.dependencies),
  });
}
