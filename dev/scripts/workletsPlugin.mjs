import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const CACHE_DIRECTORY = path.join('.cache', 'worklets');
const WORKLET_PATTERN = /from ['"]react-native-reanimated['"]/;
const LIBRARY_PATTERN = /node_modules\/react-native-(reanimated|worklets)\//;

// A browser runs worklets as plain functions, so it needs neither their source text nor debug data.
const BABEL_OPTIONS = {
  configFile: false,
  envName: 'production',
  parserOpts: { plugins: ['jsx'] },
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

const compileWorklets = async (source, filename) => {
  const cachePath = path.join(
    CACHE_DIRECTORY,
    createHash('sha256')
      .update(JSON.stringify(BABEL_OPTIONS))
      .update(source)
      .digest('hex'),
  );
  if (!existsSync(cachePath)) {
    const { code } = await transformAsync(source, {
      ...BABEL_OPTIONS,
      filename,
    });
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(cachePath, code);
    return code;
  }
  return readFile(cachePath, 'utf8');
};

/** Babel is slow, so it runs only on the files that import Reanimated. */
export const workletsPlugin = {
  name: 'worklets',
  setup: build =>
    build.onLoad({ filter: /\.js$/ }, async ({ path: filename }) => {
      const source = await readFile(filename, 'utf8');
      if (!WORKLET_PATTERN.test(source) || LIBRARY_PATTERN.test(filename)) {
        return undefined;
      }
      return {
        contents: await compileWorklets(source, filename),
        loader: 'jsx',
      };
    }),
};
