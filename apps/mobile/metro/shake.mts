// Metro bundles the whole of a library, such as zod with its messages in dozens of languages, and so
// does Expo's own tree shaking. Each file in a `shaken` folder exports what we use of one library,
// and for browsers esbuild first bundles it with only the code that those exports need.
import { dirname, resolve } from 'node:path';
import { parse } from '@babel/parser';
import upstream, { type ExpoBabelTransformer } from '@expo/metro-config/babel-transformer';
import { build } from 'esbuild';
import core from '../../../packages/core/package.json' with { type: 'json' };
import app from '../package.json' with { type: 'json' };

// Its declarations have the type but not the value.
const expo = upstream as ExpoBabelTransformer;
type SourceFile = Parameters<typeof expo.transform>[0];

const SHAKEN = /[\\/]shaken[\\/][\w-]+\.ts$/;

async function shake({ src, filename, options }: SourceFile): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: src,
      loader: 'ts',
      resolveDir: dirname(resolve(options.projectRoot, filename)),
    },
    external: ['react', 'react-dom'],
    define: { 'process.env.NODE_ENV': '"production"' },
    target: ['chrome90', 'safari15'],
    format: 'esm',
    bundle: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

export async function transform(file: SourceFile): Promise<ReturnType<typeof expo.transform>> {
  const { platform, dev } = file.options;
  if (platform !== 'web' || dev || !SHAKEN.test(file.filename)) return expo.transform(file);
  // Babel would only lengthen it, by rewriting private fields that those browsers have.
  return { ast: parse(await shake(file), { sourceType: 'module' }) };
}

/** Metro cannot see that a shaken file changes with its library's version. */
export const getCacheKey: typeof expo.getCacheKey = (options) =>
  JSON.stringify([expo.getCacheKey?.(options), app.dependencies, core.dependencies]);
