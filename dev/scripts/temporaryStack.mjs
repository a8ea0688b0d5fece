import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { startStaticPreview } from './previewServer.mjs';
import { spawnPython } from './python.mjs';

/** Starts the API and worker on a free port and a temporary database. */
export const startTemporaryServer = async ({ hasDemoData = false } = {}) => {
  const args = [
    '-m',
    'dev.server',
    'run-temporary',
    ...(hasDemoData ? ['--demo-data'] : []),
  ];
  const server = spawnPython(args, { stdio: ['pipe', 'pipe', 'inherit'] });
  const exit = once(server, 'exit');

  const [apiUrl] = await Promise.race([
    once(createInterface({ input: server.stdout }), 'line'),
    exit,
  ]);
  if (typeof apiUrl !== 'string') {
    throw new Error(`temporary server exited with code=${apiUrl}`);
  }

  const stopServer = async () => {
    server.stdin.end();
    await exit;
  };
  return { apiUrl, stopServer };
};

/** A temporary server, and a preview that is connected to it. */
export const startTemporaryStack = async ({
  hasDemoData,
  isProduction,
} = {}) => {
  const { apiUrl, stopServer } = await startTemporaryServer({ hasDemoData });
  const preview = await startStaticPreview({ apiUrl, isProduction });

  const stopStack = async () => {
    await preview.stopServer();
    await stopServer();
  };
  return { apiUrl, previewUrl: preview.url, stopStack };
};
