import { createOidcIdentityProvider } from './adapters/identityProvider.ts';
import { createFileMediaStore } from './adapters/mediaStore.ts';
import { socketPushGateway } from './adapters/pushGateway.ts';
import { parseEnvironment, productionEnvironmentSchema } from './config.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createServer } from './server.ts';
import { createLogger } from './utils/logger.ts';
import { registerShutdownHandler, runEntryPoint } from './utils/startup.ts';
import { systemClock } from './utils/time.ts';

runEntryPoint(async () => {
  const environment = parseEnvironment(productionEnvironmentSchema, process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  await migrateDatabase(environment.DATABASE_URL);

  const server = createServer({
    databaseUrl: environment.DATABASE_URL,
    logger,
    clock: systemClock,
    mediaStore: await createFileMediaStore(environment.MEDIA_DIRECTORY),
    pushGateway: socketPushGateway,
    identityProvider: createOidcIdentityProvider({
      issuer: environment.OIDC_ISSUER,
      clientId: environment.OIDC_CLIENT_ID,
      clientSecret: environment.OIDC_CLIENT_SECRET,
      callbackUrl: `${environment.PUBLIC_URL.replace(/\/$/, '')}/auth/callback`,
    }),
    settings: {
      tokenSecret: environment.TOKEN_SECRET,
      isRedirectUriAllowed: (redirectUri) => environment.APP_REDIRECT_URIS.includes(redirectUri),
      embedHosts: environment.EMBED_HOSTS,
      termsUrl: environment.TERMS_URL,
      privacyUrl: environment.PRIVACY_URL,
      supportEmail: environment.SUPPORT_EMAIL,
    },
  });
  const port = await server.listen(environment.PORT);
  registerShutdownHandler(server.close);
  logger.info({ port }, 'Server listening');
});
