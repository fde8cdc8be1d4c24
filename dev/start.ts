// `npm run dev`: the API's dev entry, Metro for the phone, and the browser preview.
import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import accounts from './accounts.json';
import { hasExited, ROOT_DIRECTORY, startDevApi, stopProcess } from './api-process';

const PORTS = { api: 8000, metro: 8081, preview: 8082 };

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

function startExpo(
  directory: string,
  port: number,
  flags: string[],
  stdio: StdioOptions,
): ChildProcess {
  const args = [require.resolve('expo/bin/cli'), 'start', '--port', String(port), ...flags];
  return spawn(process.execPath, args, { cwd: path.join(ROOT_DIRECTORY, directory), stdio });
}

function printSummary(host: string): void {
  const logins = accounts.map(
    ({ role, email, password }) => `  ${role.padEnd(12)}${email.padEnd(24)}${password}`,
  );
  console.log(`
Ruckcall
  Preview     http://localhost:${PORTS.preview}
  API         http://${host}:${PORTS.api}
  Metro       http://${host}:${PORTS.metro}

Logins
${logins.join('\n')}
`);
}

function hasFailed(child: ChildProcess): boolean {
  return hasExited(child) && child.exitCode !== 0 && child.signalCode !== 'SIGINT';
}

async function runServices(): Promise<void> {
  const host = findNetworkAddress();
  const apiFlags = ['--host', '0.0.0.0', '--reload', ...process.argv.slice(2)];
  const api = await startDevApi(PORTS.api, apiFlags, { PUBLIC_URL: `http://${host}:${PORTS.api}` });
  printSummary(host);
  const children = [
    api,
    startExpo('dev/preview', PORTS.preview, [], ['ignore', 'ignore', 'inherit']),
    // Metro draws its QR code only when it owns the terminal.
    startExpo('mobile', PORTS.metro, ['--dev-client'], 'inherit'),
  ];
  await Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    ...children.map((child) => once(child, 'exit')),
  ]);
  const failedChild = children.find(hasFailed);
  await Promise.all(children.map(stopProcess));
  if (failedChild !== undefined) {
    throw new Error(`${failedChild.spawnargs.join(' ')} exited with an error.`);
  }
}

runServices().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
