import { fileURLToPath } from 'node:url';
import { parseEnvironment, processEnvironmentSchema } from '../src/config.ts';
import { registerShutdownHandler, runEntryPoint } from '../src/utils/startup.ts';
import { configuredDatabaseUrl, createDatabaseIfMissing } from './databases.ts';
import { createDevServer } from './devServer.ts';
import { DEMO_EVENT_CODES } from './logins.ts';

runEntryPoint(async () => {
  const environment = parseEnvironment(processEnvironmentSchema, {
    DATABASE_URL: configuredDatabaseUrl,
    MEDIA_DIRECTORY: fileURLToPath(new URL('../.data/media', import.meta.url)),
    LOG_LEVEL: 'warn',
    ...process.env,
  });
  await createDatabaseIfMissing(environment.DATABASE_URL);
  const server = await createDevServer({
    databaseUrl: environment.DATABASE_URL,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    logLevel: environment.LOG_LEVEL,
  });
  const port = await server.listen(environment.PORT);
  registerShutdownHandler(server.close);
  console.log(`API listening on http://localhost:${port}`);
  console.log(`Demo event codes: ${Object.values(DEMO_EVENT_CODES).join(', ')}`);
});
