import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { type Context, defineInstanceState } from '../context.ts';
import { ApiError } from './errors.ts';

interface RateLimitOptions {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/**
 * Declares a limit that is shared by all instances and counted per user, because a whole hotel
 * shares one IP address. Call it outside a transaction: it takes a pool connection of its own.
 */
export function defineRateLimit({ name, maxCount, windowSeconds }: RateLimitOptions) {
  const getLimiter = defineInstanceState(
    ({ pool }) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      }),
  );

  /** Counts one request, and throws `rate_limited` when it exceeds `maxCount`. */
  async function countRequest(context: Context, userId: string): Promise<void> {
    try {
      await getLimiter(context).consume(userId);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ApiError('rate_limited', `${name} exceeds ${maxCount} per ${windowSeconds} s`, {
        retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)),
      });
    }
  }

  /** Counts `lookup` only if it finds nothing. It is charged in advance to bound parallel guesses. */
  async function countFailedLookup<Match>(
    context: Context,
    userId: string,
    lookup: () => Promise<Match | undefined>,
  ): Promise<Match | undefined> {
    await countRequest(context, userId);
    const match = await lookup();
    if (match !== undefined) await getLimiter(context).reward(userId);
    return match;
  }

  return { countRequest, countFailedLookup };
}
