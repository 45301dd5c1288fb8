import type { LevelWithSilent } from 'pino';
import { createFileMediaStore } from '../src/adapters/mediaStore.ts';
import { socketPushGateway } from '../src/adapters/pushGateway.ts';
import type { Dependencies } from '../src/context.ts';
import { createLogger } from '../src/utils/logger.ts';
import { fakeIdentityProvider } from './fakeIdentityProvider.ts';
import { OffsetClock } from './offsetClock.ts';

/** The app's own scheme, Expo Go, and the browser preview. */
const DEV_REDIRECT_URI_PATTERN =
  /^(conclave:\/\/|exp:\/\/|http:\/\/(localhost|127\.0\.0\.1):\d+\/)/;

interface DevOptions {
  databaseUrl: string;
  mediaDirectory: string;
  logLevel: LevelWithSilent;
}

export async function createDevDependencies({ databaseUrl, mediaDirectory, logLevel }: DevOptions) {
  return {
    databaseUrl,
    logger: createLogger(logLevel),
    clock: new OffsetClock(),
    identityProvider: fakeIdentityProvider,
    mediaStore: await createFileMediaStore(mediaDirectory),
    pushGateway: socketPushGateway,
    settings: {
      tokenSecret: 'dev-token-secret-that-is-public-and-never-used-in-production',
      isRedirectUriAllowed: (redirectUri) => DEV_REDIRECT_URI_PATTERN.test(redirectUri),
      embedHosts: ['stream.example.org'],
      termsUrl: 'https://example.org/terms',
      privacyUrl: 'https://example.org/privacy',
      supportEmail: 'conclave@example.org',
    },
  } satisfies Dependencies;
}
