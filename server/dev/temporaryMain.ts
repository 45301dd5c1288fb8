// The dev server on a database and a media directory that last as long as the process.
// The journeys and the screenshot run use it.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { registerShutdownHandler, runEntryPoint } from '../src/utils/startup.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { createDevServer } from './devServer.ts';

runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'conclave-media-'));
  const server = await createDevServer({ databaseUrl, mediaDirectory, logLevel: 'warn' });
  await server.listen(Number(process.env.PORT), '127.0.0.1');
  registerShutdownHandler(async () => {
    await server.close();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  });
});
