import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, lt } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import { accessGrants, authorizationCodes, authorizationRequests } from '../../db/schema/auth.ts';
import { ApiError } from '../../http/errors.ts';
import type { Job } from '../../jobs.ts';
import { disconnectSockets } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time.ts';
import { upsertUserFromIdentity } from '../users/service.ts';
import { signAccessToken } from './tokens.ts';

const AUTHORIZATION_REQUEST_LIFETIME_MS = 15 * MINUTE_MS;
const AUTHORIZATION_CODE_LIFETIME_MS = MINUTE_MS;
const ACCESS_TOKEN_LIFETIME_MS = 30 * DAY_MS;

const generateSecret = () => randomBytes(32).toString('base64url');
/** The PKCE S256 transformation, also used to store authorization codes. */
const hashSecret = (secret: string) => createHash('sha256').update(secret).digest('base64url');
const getExpiry = ({ clock }: Context, lifetimeMs: number) =>
  new Date(clock.now().getTime() + lifetimeMs);

function createAppRedirectUrl(redirectUri: string, parameters: Record<string, string>): string {
  return `${redirectUri}?${new URLSearchParams(parameters)}`;
}

/** Returns the URL to redirect the browser to: the provider's page, or the app with an error. */
export async function startAuthorization(
  context: Context,
  { redirectUri, codeChallenge }: { redirectUri: string; codeChallenge: string },
): Promise<string> {
  if (!context.settings.isRedirectUriAllowed(redirectUri)) {
    throw new ApiError('invalid_redirect_uri', 'redirectUri is not listed in APP_REDIRECT_URIS');
  }
  const checks = {
    state: generateSecret(),
    nonce: generateSecret(),
    codeVerifier: generateSecret(),
  };
  await context.database.insert(authorizationRequests).values({
    state: checks.state,
    nonce: checks.nonce,
    providerCodeVerifier: checks.codeVerifier,
    appCodeChallenge: codeChallenge,
    appRedirectUri: redirectUri,
    expiresAt: getExpiry(context, AUTHORIZATION_REQUEST_LIFETIME_MS),
  });
  return context.identityProvider.createAuthorizationUrl(checks).catch((error: unknown) => {
    context.logger.error({ err: error }, 'Identity provider discovery failed');
    return createAppRedirectUrl(redirectUri, { error: 'provider_unavailable' });
  });
}

/** Completes the provider's flow and returns the app URL that carries a single-use code. */
export async function completeAuthorization(
  context: Context,
  state: string,
  callbackQuery: URLSearchParams,
): Promise<string> {
  const [request] = await context.database
    .delete(authorizationRequests)
    .where(eq(authorizationRequests.state, state))
    .returning();
  if (!request) throw new ApiError('invalid_authorization_code', 'state is unknown or was used');
  const { nonce, providerCodeVerifier, appCodeChallenge, appRedirectUri, expiresAt } = request;
  if (expiresAt <= context.clock.now()) {
    return createAppRedirectUrl(appRedirectUri, { error: 'request_expired' });
  }

  const identity = await context.identityProvider
    .resolveIdentity(callbackQuery, { state, nonce, codeVerifier: providerCodeVerifier })
    .catch((error: unknown) => context.logger.warn({ err: error }, 'Provider sign-in failed'));
  if (!identity) return createAppRedirectUrl(appRedirectUri, { error: 'access_denied' });

  const user = await upsertUserFromIdentity(context, identity);
  const code = generateSecret();
  await context.database.insert(authorizationCodes).values({
    codeHash: hashSecret(code),
    userId: user.id,
    appCodeChallenge,
    expiresAt: getExpiry(context, AUTHORIZATION_CODE_LIFETIME_MS),
  });
  return createAppRedirectUrl(appRedirectUri, { code });
}

export async function issueAccessToken(context: Context, userId: string): Promise<string> {
  const grants = await context.database
    .insert(accessGrants)
    .values({ userId, expiresAt: getExpiry(context, ACCESS_TOKEN_LIFETIME_MS) })
    .returning();
  return signAccessToken(context, getFirstRow(grants));
}

export function exchangeAuthorizationCode(
  context: Context,
  { code, codeVerifier }: { code: string; codeVerifier: string },
): Promise<string> {
  return runTransaction(context, async (context) => {
    const [authorization] = await context.database
      .delete(authorizationCodes)
      .where(
        and(
          eq(authorizationCodes.codeHash, hashSecret(code)),
          eq(authorizationCodes.appCodeChallenge, hashSecret(codeVerifier)),
          gt(authorizationCodes.expiresAt, context.clock.now()),
        ),
      )
      .returning();
    if (!authorization) {
      throw new ApiError(
        'invalid_authorization_code',
        'code is unknown, used or expired, or codeVerifier does not match its challenge',
      );
    }
    return issueAccessToken(context, authorization.userId);
  });
}

/** The previous token stays valid until its own expiry, so a lost response signs nobody out. */
export async function renewAccessToken(context: Context, grantId: string): Promise<string> {
  const grants = await context.database
    .update(accessGrants)
    .set({ expiresAt: getExpiry(context, ACCESS_TOKEN_LIFETIME_MS) })
    .where(eq(accessGrants.id, grantId))
    .returning();
  return signAccessToken(context, getFirstRow(grants));
}

export async function revokeAccessGrant(context: Context, grantId: string): Promise<void> {
  await context.database.delete(accessGrants).where(eq(accessGrants.id, grantId));
  disconnectSockets(context, rooms.accessGrant(grantId));
}

export const authCleanupJob: Job = {
  name: 'deleteExpiredAuthRows',
  intervalMs: HOUR_MS,
  async run({ database, clock }) {
    for (const table of [authorizationRequests, authorizationCodes, accessGrants]) {
      await database.delete(table).where(lt(table.expiresAt, clock.now()));
    }
  },
};
