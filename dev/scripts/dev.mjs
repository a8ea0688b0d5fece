import { once } from 'node:events';
import { startWatchingPreview } from './previewServer.mjs';
import { runPython, spawnPython } from './python.mjs';

const apiPort = process.env.API_PORT ?? '8000';
const previewPort = Number(process.env.PREVIEW_PORT ?? 3000);

runPython(['-m', 'dev.server', 'prepare-data']);

const preview = await startWatchingPreview({
  port: previewPort,
  apiUrl: `http://localhost:${apiPort}`,
});
console.log(`Waypost preview: ${preview.url}`);

// Detached, so that Ctrl-C reaches only this process. The server stops when its stdin closes.
const server = spawnPython(
  ['-m', 'dev.server', 'run-persistent', '--port', apiPort],
  { detached: true, stdio: ['pipe', 'inherit', 'inherit'] },
);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => server.stdin.end());
}

const [exitCode] = await once(server, 'exit');
process.exitCode = exitCode ?? 1;
await preview.stopServer();
