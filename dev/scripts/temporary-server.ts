import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';

import {
  createDatabaseIfMissing,
  dropDatabase,
  findFreePort,
  generateKeys,
  getDatabaseUrl,
  runCommand,
  startServer,
  workDirectory,
  type Environment,
} from './backend';

export interface TemporaryServer {
  apiUrl: string;
  databaseUrl: string;
  /** For `runCommand`. */
  environment: Environment;
  getProcessId(): number | undefined;
  /** Without a graceful shutdown. */
  kill(): Promise<void>;
  /** Kills the process and starts another. */
  restart(): Promise<void>;
  /** Also deletes the database and the files. */
  stop(): Promise<void>;
}

/** Serves a new database, or a copy of `templateName`, on loopback. Call `buildServer` first. The log is .dev/<name>-server.log. */
export async function startTemporaryServer(
  name: string,
  { extraEnvironment, templateName }: { extraEnvironment?: Environment; templateName?: string } = {},
): Promise<TemporaryServer> {
  const databaseUrl = getDatabaseUrl(`fallbuch_${name}_${process.pid}`);
  const address = `127.0.0.1:${await findFreePort()}`;
  const apiUrl = `http://${address}`;
  const fileDirectory = path.join(workDirectory, `${name}-files-${process.pid}`);
  const environment = {
    ...(await generateKeys()),
    ...extraEnvironment,
    DATABASE_URL: databaseUrl,
    LISTEN_ADDRESS: address,
    FILE_DIRECTORY: fileDirectory,
  };
  await createDatabaseIfMissing(databaseUrl, templateName);
  await runCommand(environment, 'migrate');

  const startProcess = () => startServer(environment, apiUrl, path.join(workDirectory, `${name}-server.log`));
  let server = await startProcess();
  async function killProcess(): Promise<void> {
    if (server.kill('SIGKILL')) await once(server, 'exit');
  }

  return {
    apiUrl,
    databaseUrl,
    environment,
    getProcessId: () => server.pid,
    kill: killProcess,
    async restart() {
      await killProcess();
      server = await startProcess();
    },
    async stop() {
      await killProcess();
      await dropDatabase(databaseUrl);
      rmSync(fileDirectory, { recursive: true, force: true });
    },
  };
}
