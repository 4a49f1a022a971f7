import { appendFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-handler';

import { buildServer, findFreePort, workDirectory } from '../../dev/scripts/backend';
import { exportPreview, previewOutputDirectory } from '../../dev/scripts/expo';
import { getMailEnvironment, startMailSink } from '../../dev/scripts/mail-sink';
import { startTemporaryServer } from '../../dev/scripts/temporary-server';
import { seedDatabase } from '../../dev/seed';

/** Starts the real server on a new database and serves the preview's production build. */
export default async function setUpEnvironment() {
  await buildServer();
  // REUSE_PREVIEW saves the export while only tests change.
  if (!process.env.REUSE_PREVIEW) exportPreview();

  const mailPort = await findFreePort();
  const mailPath = path.join(workDirectory, `e2e-mail-${process.pid}.jsonl`);
  writeFileSync(mailPath, '');
  const mailSink = startMailSink(mailPort, (mail) => appendFileSync(mailPath, `${JSON.stringify(mail)}\n`));
  const server = await startTemporaryServer('e2e', { extraEnvironment: getMailEnvironment(mailPort) });

  const previewPort = await findFreePort();
  const preview = createServer(
    (request, response) => void serveStatic(request, response, { public: previewOutputDirectory }),
  );
  preview.listen(previewPort, '127.0.0.1');
  Object.assign(process.env, {
    E2E_API_URL: server.apiUrl,
    E2E_DATABASE_URL: server.databaseUrl,
    E2E_MAIL_PATH: mailPath,
    E2E_PREVIEW_URL: `http://127.0.0.1:${previewPort}`,
  });

  async function tearDownEnvironment() {
    preview.close();
    mailSink.close();
    rmSync(mailPath);
    await server.stop();
  }

  try {
    if (process.argv.includes('--project=screenshots')) await seedDatabase(server);
  } catch (error) {
    await tearDownEnvironment();
    throw error;
  }
  return tearDownEnvironment;
}
