import { join } from 'node:path';
import { getDefaultConfig } from 'expo/metro-config';

const config = getDefaultConfig(import.meta.dirname);

Object.assign(config.transformer as object, {
  babelTransformerPath: join(import.meta.dirname, 'metro/shake.mts'),
  minifierPath: join(import.meta.dirname, 'metro/minify.mts'),
});

export default config;
