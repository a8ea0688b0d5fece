import concurrently from 'concurrently';
import { startWatchingPreview } from './previewServer.mjs';
import { PYTHON_ENV, PYTHON_PATH, runPython } from './python.mjs';

const apiPort = Number(process.env.API_PORT ?? 8000);
const previewPort = Number(process.env.PREVIEW_PORT ?? 3000);
const apiUrl = `http://localhost:${apiPort}`;

runPython(['-m', 'dev.server', 'prepare-data']);

const preview = await startWatchingPreview({ port: previewPort, apiUrl });
const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${PYTHON_PATH} -m dev.server run-api --port ${apiPort}`,
      env: PYTHON_ENV,
    },
    {
      name: 'worker',
      command: `${PYTHON_PATH} -m dev.server run-worker`,
      env: PYTHON_ENV,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
console.log(`Waypost preview: ${preview.url}\nWaypost API: ${apiUrl}`);

await result.catch(() => {
  process.exitCode = 1;
});
await preview.stopServer();
