import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { seedDatabase } from '../seed';
import { TEST_PASSWORD } from '../seed/api';
import { EMPTY_ORGANISATION, MAIN_ORGANISATION, staff } from '../seed/people';
import {
  buildServer,
  createDatabaseIfMissing,
  findFreePort,
  generateKeys,
  getDatabaseUrl,
  queryDatabase,
  rootDirectory,
  runCommand,
  startServer,
  workDirectory,
  type Environment,
} from './backend';
import { expoCli, expoEnvironment, previewDirectory } from './expo';
import { getMailEnvironment, startMailSink } from './mail-sink';

const apiPort = Number(process.env.API_PORT ?? 8080);
const metroPort = Number(process.env.METRO_PORT ?? 8081);
const previewPort = Number(process.env.PREVIEW_PORT ?? 8082);
const localApiUrl = `http://127.0.0.1:${apiPort}`;
/** A phone reaches the server over the local network. Without --lan the test logins stay on this computer. */
const servesLan = process.argv.includes('--lan');

const children: ChildProcess[] = [];

function stopAll(exitCode: number): never {
  children.forEach((child) => child.kill());
  process.exit(exitCode);
}

async function checkPrerequisites(): Promise<void> {
  if (spawnSync('go', ['version']).error)
    throw new Error('Go is missing: install Go 1.26 or newer and put it on PATH.');
  await queryDatabase(getDatabaseUrl('postgres'), 'SELECT').catch((error: Error) => {
    const { host } = new URL(getDatabaseUrl());
    throw new Error(`PostgreSQL is not usable at ${host} (${error.message}): start it, or set DATABASE_URL.`);
  });
  for (const port of [apiPort, metroPort, previewPort]) {
    await findFreePort(port).catch(() => {
      throw new Error(`Port ${port} is in use: free it, or set API_PORT, METRO_PORT or PREVIEW_PORT.`);
    });
  }
}

/** The keys are kept, so that sessions and uploaded files outlast a restart. */
async function loadKeys(): Promise<Environment> {
  const keysPath = path.join(workDirectory, 'keys.json');
  if (!existsSync(keysPath)) writeFileSync(keysPath, JSON.stringify(await generateKeys()), { mode: 0o600 });
  return JSON.parse(readFileSync(keysPath, 'utf8'));
}

async function startBackend(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  const mailPort = await findFreePort();
  startMailSink(mailPort, (mail) =>
    console.log(`\nMail to ${mail.recipient}: ${mail.subject}\n${mail.text}`),
  );
  const environment = {
    ...(await loadKeys()),
    ...getMailEnvironment(mailPort),
    DATABASE_URL: databaseUrl,
    LISTEN_ADDRESS: `${servesLan ? '' : '127.0.0.1'}:${apiPort}`,
    FILE_DIRECTORY: path.join(workDirectory, 'files'),
  };
  await createDatabaseIfMissing(databaseUrl);
  await runCommand(environment, 'migrate');
  children.push(await startServer(environment, localApiUrl, path.join(workDirectory, 'server.log')));
  if ((await queryDatabase(databaseUrl, 'SELECT FROM organisations')).length > 0) return;
  console.log('Seeding the database…');
  await seedDatabase({ apiUrl: localApiUrl, databaseUrl });
}

async function startMetro(directory: string, port: number, apiUrl: string, args: string[]): Promise<void> {
  const metro = spawn(process.execPath, [expoCli, 'start', '--port', String(port), ...args], {
    cwd: directory,
    env: { ...process.env, ...expoEnvironment, BROWSER: 'none', EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  children.push(metro);
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) {
    if (metro.exitCode !== null) throw new Error(`Metro for port ${port} ended with code ${metro.exitCode}.`);
    await sleep(300);
  }
}

function getPhoneHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  return (servesLan && lanAddress) || '127.0.0.1';
}

function printSummary(): void {
  const logins = Object.values(staff).map(({ username, role }) => `    ${username.padEnd(12)} ${role}`);
  console.log(`
Fallbuch is running. Ctrl-C stops it.

  Browser preview   http://localhost:${previewPort}
  Metro for phones  http://${getPhoneHost()}:${metroPort}${servesLan ? '' : ' (npm run dev -- --lan serves a phone on your network)'}
  API               http://${getPhoneHost()}:${apiPort} (log: .dev/server.log)

  Organisation code ${MAIN_ORGANISATION.code} (with sample work) or ${EMPTY_ORGANISATION.code} (accounts only)
  Password          ${TEST_PASSWORD}
  Usernames
${logins.join('\n')}
`);
}

async function main(): Promise<void> {
  await checkPrerequisites();
  console.log('Building the server…');
  await buildServer();
  await startBackend();
  await startMetro(rootDirectory, metroPort, `http://${getPhoneHost()}:${apiPort}`, ['--dev-client']);
  await startMetro(previewDirectory, previewPort, localApiUrl, []);
  printSummary();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));
main().catch((error: Error) => {
  console.error(error.message);
  stopAll(1);
});
