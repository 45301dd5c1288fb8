import { migrateDatabase } from '../src/db/migrate.ts';
import { createServer } from '../src/server.ts';
import { createDevDependencies } from './dependencies.ts';
import { createDevMiddleware } from './middleware.ts';
import { prepareDemo } from './seed/index.ts';

/** Migrates and seeds the database, and returns a server with the stand-ins and /dev routes. */
export async function createDevServer(options: Parameters<typeof createDevDependencies>[0]) {
  await migrateDatabase(options.databaseUrl);
  const dependencies = await createDevDependencies(options);
  const server = createServer(dependencies, {
    createMiddleware: (context) => createDevMiddleware(context, dependencies.clock),
  });
  await prepareDemo(server.context);
  return server;
}
