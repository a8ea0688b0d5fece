import esbuild from 'esbuild';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { workletsPlugin } from './workletsPlugin.mjs';

const HOST = '127.0.0.1';

const buildOptions = ({
  apiUrl,
  isProduction = false,
  isWatching = false,
}) => ({
  entryPoints: [
    { in: 'dev/index.js', out: 'app' },
    { in: 'dev/preview/index.html', out: 'index' },
  ],
  bundle: true,
  minify: isProduction,
  sourcemap: isWatching,
  jsx: 'automatic',
  alias: { 'react-native': 'react-native-web' },
  resolveExtensions: ['.web.js', '.js', '.json'],
  loader: {
    '.js': 'jsx',
    '.html': 'copy',
    '.png': 'dataurl',
    '.ttf': 'file',
  },
  define: {
    __DEV__: String(!isProduction),
    global: 'globalThis',
    'process.env.API_URL': JSON.stringify(apiUrl),
    'process.env.IS_WATCHING': String(isWatching),
    'process.env.NODE_ENV': JSON.stringify(
      isProduction ? 'production' : 'development',
    ),
  },
  banner: { js: 'globalThis.process ??= { env: {} };' },
  logLevel: 'error',
  plugins: [workletsPlugin],
});

/** Serves the browser preview and rebuilds it on each change. */
export const startWatchingPreview = async ({ port, apiUrl }) => {
  const context = await esbuild.context({
    ...buildOptions({ apiUrl, isWatching: true }),
    outdir: path.join('.cache', 'preview'),
    write: false,
  });
  await context.rebuild();
  await context.watch();
  await context.serve({ host: HOST, port });

  return {
    url: `http://localhost:${port}`,
    stopServer: () => context.dispose(),
  };
};

/** Builds the browser preview once and serves it on a free port. */
export const startStaticPreview = async options => {
  const outdir = await mkdtemp(path.join(tmpdir(), 'waypost-preview-'));
  await esbuild.build({ ...buildOptions(options), outdir });
  const context = await esbuild.context({});
  const { port } = await context.serve({
    host: HOST,
    port: 0,
    servedir: outdir,
  });

  const stopServer = async () => {
    await context.dispose();
    await rm(outdir, { recursive: true });
  };
  return { url: `http://localhost:${port}`, stopServer };
};
