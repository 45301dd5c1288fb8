import { createDevDependencies } from '../../dev/dependencies.ts';
import { parseEnvironment, processEnvironmentSchema } from '../../src/config.ts';
import { createServer } from '../../src/server.ts';
import { registerShutdownHandler } from '../../src/utils/startup.ts';

const environment = parseEnvironment(processEnvironmentSchema, process.env);
const server = createServer(
  await createDevDependencies({
    databaseUrl: environment.DATABASE_URL,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    logLevel: environment.LOG_LEVEL,
  }),
);
registerShutdownHandler(server.close);
process.on('disconnect', () => process.exit(1));
process.on('message', () =>
  process.send?.({ peakMemoryKilobytes: process.resourceUsage().maxRSS }),
);
process.send?.({ port: await server.listen(environment.PORT, '127.0.0.1') });
