import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'services/api/.venv/bin/python');

const HEALTH_POLL_INTERVAL_MS = 200;

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}

async function isHealthy(port: number): Promise<boolean> {
  const response = await fetch(`http://127.0.0.1:${port}/healthz`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts the API's dev entry. Resolves once /healthz responds. Rejects with stderr if it exits. */
export async function startDevApi(
  port: number,
  flags: readonly string[],
  environment: Record<string, string>,
): Promise<ChildProcess> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(
      "services/api/.venv is missing. Install the server's packages as README.md shows.",
    );
  }
  if (await isHealthy(port)) throw new Error(`Another API is already running on port ${port}.`);

  const child = spawn(PYTHON_PATH, ['-m', 'dev.api', '--port', String(port), ...flags], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  let startupErrors = '';
  const collectErrors = (chunk: Buffer): void => void (startupErrors += chunk.toString());
  child.stderr.on('data', collectErrors);
  while (!(await isHealthy(port))) {
    if (hasExited(child)) throw new Error(startupErrors.trim());
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  process.stderr.write(startupErrors);
  child.stderr.off('data', collectErrors).pipe(process.stderr);
  return child;
}
