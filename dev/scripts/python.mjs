import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PYTHON_PATH = path.join('server', '.venv', 'bin', 'python');
const PYTHON_ENV = {
  ...process.env,
  PYTHONPATH: 'server',
  PYTHONUNBUFFERED: '1',
};

const requirePython = () => {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock',
    );
    process.exit(1);
  }
};

/** Runs the server's Python to completion, and exits with its status if it fails. */
export const runPython = (args, options) => {
  requirePython();
  const result = spawnSync(PYTHON_PATH, args, {
    env: PYTHON_ENV,
    stdio: 'inherit',
    encoding: 'utf8',
    ...options,
  });
  if (result.status !== 0) {
    process.exit(result.status ?? 1);
  }
  return result.stdout;
};

export const spawnPython = (args, options) => {
  requirePython();
  return spawn(PYTHON_PATH, args, {
    env: PYTHON_ENV,
    stdio: 'inherit',
    ...options,
  });
};
