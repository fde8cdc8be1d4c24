import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '../../dev/api-process';
import type { SmtpServer } from './smtp-server';

const VENV_BIN_DIRECTORY = path.join(ROOT_DIRECTORY, 'services/api/.venv/bin');
const READY_MESSAGE = 'Uvicorn running on';

const CREATE_DATABASE_SCRIPT = `
import sys
from dev.api.database import create_database, drop_database
from dev.api.settings import build_database_url

database_url = build_database_url(sys.argv[1])
drop_database(database_url)
create_database(database_url)
print(database_url)
`;
const DROP_DATABASE_SCRIPT = `
import sys
from dev.api.database import drop_database
from dev.api.settings import build_database_url

drop_database(build_database_url(sys.argv[1]))
`;

interface ProductionServer {
  url: string;
  /** Runs `ruckcall` on the server's database and returns its output. Rejects when it fails. */
  runCommand: (commandArguments: string[]) => Promise<string>;
  stop: () => Promise<void>;
}

async function runVenvProgram(
  program: string,
  programArguments: string[],
  environment = process.env,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    path.join(VENV_BIN_DIRECTORY, program),
    programArguments,
    { cwd: ROOT_DIRECTORY, env: environment },
  );
  return stdout.trim();
}

/** Resolves once uvicorn accepts connections. Rejects with its log if it exits first. */
function waitUntilListening(uvicorn: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    let log = '';
    uvicorn.stdout?.on('data', (chunk: Buffer) => {
      log += chunk.toString();
      if (log.includes(READY_MESSAGE)) {
        resolve();
      }
    });
    uvicorn.on('close', (exitCode) => {
      reject(new Error(`uvicorn exited with code ${String(exitCode)}:\n${log}`));
    });
  });
}

/** Starts the production entry on an empty database, which `stop` drops. */
export async function startProductionServer({
  smtpServer,
  port,
}: {
  smtpServer: SmtpServer;
  port: number;
}): Promise<ProductionServer> {
  const url = `http://127.0.0.1:${port}`;
  const databaseName = `ruckcall_e2e_production_${port}`;
  const databaseUrl = await runVenvProgram('python', ['-c', CREATE_DATABASE_SCRIPT, databaseName]);
  const uploadDirectory = mkdtempSync(path.join(tmpdir(), 'ruckcall-uploads-'));
  const environment = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: url,
    UPLOAD_DIRECTORY: uploadDirectory,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpServer.port),
    SMTP_SECURITY: 'starttls',
    SMTP_FROM: 'Ruckcall <ruckcall@example.com>',
    SSL_CERT_FILE: smtpServer.certificatePath,
  };

  function runCommand(commandArguments: string[]): Promise<string> {
    return runVenvProgram('ruckcall', commandArguments, environment);
  }

  await runCommand(['migrate']);
  const uvicorn = spawn(
    path.join(VENV_BIN_DIRECTORY, 'uvicorn'),
    ['ruckcall.main:app', '--port', String(port)],
    // Outside the repository, so that nothing from dev/ can be imported.
    { cwd: uploadDirectory, env: environment, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exitEvent = once(uvicorn, 'close');

  async function stopServer(): Promise<void> {
    uvicorn.kill();
    await exitEvent;
    await runVenvProgram('python', ['-c', DROP_DATABASE_SCRIPT, databaseName]);
    rmSync(uploadDirectory, { recursive: true });
  }

  try {
    await waitUntilListening(uvicorn);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { url, runCommand, stop: stopServer };
}
