import esbuild from 'esbuild';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { workletsPlugin } from './workletsPlugin.mjs';

const HOST = '127.0.0.1';

/** The @rneui packages omit `sideEffects: false`, so a start would evaluate all their unused controls. */
const treeShakingPlugin = {
  name: 'tree-shaking',
  setup: build =>
    build.onResolve(
      { filter: /^(\.|@rneui)/ },
      async ({ path: specifier, kind, importer, resolveDir }) => {
        // The nested call has no importer, so it ends here too.
        if (!importer.includes('@rneui')) {
          return undefined;
        }
        const result = await build.resolve(specifier, { kind, resolveDir });
        return { ...result, sideEffects: false };
      },
    ),
};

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
  // By default, a single require() of a package selects its CommonJS build for every importer.
  mainFields: ['browser', 'module', 'main'],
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
  plugins: [workletsPlugin, ...(isProduction ? [treeShakingPlugin] : [])],
});

const createOutputDirectory = () =>
  mkdtemp(path.join(tmpdir(), 'waypost-preview-'));

/** A context of its own, because one with entry points rebuilds them on every request. */
const serveDirectory = async (directory, requestedPort) => {
  const context = await esbuild.context({});
  const { port } = await context.serve({
    host: HOST,
    port: requestedPort,
    servedir: directory,
  });

  const stopServer = async () => {
    await context.dispose();
    await rm(directory, { recursive: true });
  };
  return { url: `http://localhost:${port}`, stopServer };
};

/** The page polls this file, and reloads when it changes. */
const buildIdPlugin = {
  name: 'build-id',
  setup: build =>
    build.onEnd(() =>
      writeFile(
        path.join(build.initialOptions.outdir, 'build-id'),
        String(Date.now()),
      ),
    ),
};

/** Serves the browser preview and rebuilds it on each change. */
export const startWatchingPreview = async ({ port, apiUrl }) => {
  const outdir = await createOutputDirectory();
  const context = await esbuild.context({
    ...buildOptions({ apiUrl, isWatching: true }),
    outdir,
    plugins: [workletsPlugin, buildIdPlugin],
  });
  await context.watch();
  await context.rebuild();
  const server = await serveDirectory(outdir, port);

  const stopServer = async () => {
    await context.dispose();
    await server.stopServer();
  };
  return { url: server.url, stopServer };
};

/** Builds the browser preview once and serves it on a free port. */
export const startStaticPreview = async options => {
  const outdir = await createOutputDirectory();
  await esbuild.build({ ...buildOptions(options), outdir });
  return serveDirectory(outdir, 0);
};
