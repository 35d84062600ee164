import { spawn, spawnSync } from 'node:child_process';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { expect } from '@playwright/test';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/sorella_dev';

/** Starts the dev API on a new database of its own. Its output goes to `build/e2e-logs/`. */
export async function startServer(workerIndex) {
  const port = Number(process.env.E2E_PORT ?? 8400) + 1 + workerIndex;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname += `_e2e_${workerIndex}`;
  mkdirSync('build/e2e-logs', { recursive: true });
  const logFile = openSync(`build/e2e-logs/api-${workerIndex}.log`, 'w');
  const options = {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL: databaseUrl.href, API_PORT: String(port) },
    stdio: ['ignore', logFile, logFile],
  };

  function runDevCommand(...commandArguments) {
    const { status } = spawnSync('.venv/bin/python', ['-m', 'dev', ...commandArguments], options);
    expect(status, `exit status of "dev ${commandArguments.join(' ')}"`).toBe(0);
  }

  runDevCommand('prepare', '--empty');
  const serverProcess = spawn('.venv/bin/python', ['-m', 'dev', 'serve'], options);
  const apiUrl = `http://127.0.0.1:${port}`;
  await expect
    .poll(
      () =>
        fetch(`${apiUrl}/health`).then(
          response => response.ok,
          () => false,
        ),
      { timeout: 90_000 },
    )
    .toBe(true);

  function stop() {
    serverProcess.kill();
    closeSync(logFile);
  }

  return { apiUrl, runDevCommand, stop };
}
