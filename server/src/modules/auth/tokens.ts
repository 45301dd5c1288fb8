import { createHmac } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { type Context, defineInstanceState } from '../../context.ts';
import { SECOND_MS } from '../../utils/time.ts';

const TOKEN_AUDIENCE = 'conclave';

interface AccessTokenClaims {
  grantId: string;
  exp: number;
}

/** Caches signature checks only. Expiry and revocation are checked on every request. */
const getVerifiedTokenCache = defineInstanceState(
  () => new LRUCache<string, AccessTokenClaims>({ max: 20_000 }),
);

function getSigningKey({ settings }: Context): Buffer {
  return Buffer.from(settings.tokenSecret);
}

export function signAccessToken(
  context: Context,
  grant: { id: string; userId: string; expiresAt: Date },
): Promise<string> {
  return new SignJWT({ grantId: grant.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(grant.userId)
    .setAudience(TOKEN_AUDIENCE)
    .setIssuedAt(context.clock.now())
    .setExpirationTime(grant.expiresAt)
    .sign(getSigningKey(context));
}

async function verifySignature(context: Context, accessToken: string) {
  try {
    const { payload } = await jwtVerify<AccessTokenClaims>(accessToken, getSigningKey(context), {
      algorithms: ['HS256'],
      audience: TOKEN_AUDIENCE,
      currentDate: context.clock.now(),
    });
    getVerifiedTokenCache(context).set(accessToken, payload);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

/** Returns the token's access grant id, or undefined when the token is invalid or expired. */
export async function verifyAccessToken(context: Context, accessToken: string) {
  const claims =
    getVerifiedTokenCache(context).get(accessToken) ??
    (await verifySignature(context, accessToken));
  const isUnexpired = claims && claims.exp * SECOND_MS > context.clock.now().getTime();
  return isUnexpired ? claims.grantId : undefined;
}

/** A keyed hash that recognizes a returning member without storing who he is. */
export function hashAuthSubject(context: Context, authSubject: string): string {
  return createHmac('sha256', getSigningKey(context))
    .update(`subject:${authSubject}`)
    .digest('hex');
}
