import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { mkdirSync, openSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseEnv, promisify } from 'node:util';

import pg from 'pg';

export const rootDirectory = path.resolve(__dirname, '../..');
/** Build output, keys and uploads of development runs. Git ignores it. */
export const workDirectory = path.join(rootDirectory, '.dev');

const serverBinary = path.join(workDirectory, 'fallbuch');
const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/fallbuch_dev';
const START_TIMEOUT_MS = 60_000;
const runFile = promisify(execFile);

export type Environment = Record<string, string>;

/** `DATABASE_URL`, or another database on the same PostgreSQL server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase<Row extends object>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(databaseUrl: string, templateName?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryDatabase(getDatabaseUrl('postgres'), 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  const template = templateName ? `TEMPLATE ${pg.escapeIdentifier(templateName)} STRATEGY FILE_COPY` : '';
  if (rows.length === 0)
    await queryDatabase(
      getDatabaseUrl('postgres'),
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ${template}`,
    );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryDatabase(getDatabaseUrl('postgres'), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

export async function buildServer(): Promise<void> {
  mkdirSync(workDirectory, { recursive: true });
  await runFile('go', ['build', '-o', serverBinary, './cmd/fallbuch'], {
    cwd: path.join(rootDirectory, 'server'),
  });
}

/** Runs a `fallbuch` command and returns its output. */
export async function runCommand(environment: Environment, ...args: string[]): Promise<string> {
  return (await runFile(serverBinary, args, { env: { ...process.env, ...environment } })).stdout;
}

export async function generateKeys(): Promise<Environment> {
  return parseEnv(await runCommand({}, 'generate-keys')) as Environment;
}

/** Resolves to any free port, or to `requiredPort` if that one is free. */
export function findFreePort(requiredPort = 0): Promise<number> {
  return new Promise((resolve, reject) => {
    const server = createServer().on('error', reject);
    server.listen(requiredPort, '127.0.0.1', () => {
      const { port } = server.address() as AddressInfo;
      server.close(() => resolve(port));
    });
  });
}

/** Starts `fallbuch serve` and resolves once it is ready. Its log goes to `logPath`. */
export async function startServer(
  environment: Environment,
  apiUrl: string,
  logPath: string,
): Promise<ChildProcess> {
  const server = spawn(serverBinary, ['serve'], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', openSync(logPath, 'w')],
  });
  for (const deadline = Date.now() + START_TIMEOUT_MS; Date.now() < deadline;) {
    await sleep(100);
    if (server.exitCode !== null) break;
    const response = await fetch(`${apiUrl}/readyz`).catch(() => null);
    if (response?.ok) return server;
  }
  server.kill();
  throw new Error(`The server did not start; see ${logPath}.`);
}
