import { and, eq, isNull, sql } from 'drizzle-orm';
import { type Context, defineInstanceState } from '../../context.ts';
import { createBatchLoader } from '../../db/queries.ts';
import { accessGrants } from '../../db/schema/auth.ts';
import { type Registration, registrations } from '../../db/schema/events.ts';
import { type User, users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import { verifyAccessToken } from './tokens.ts';

/** The authenticated caller, as stored at the time of the request. */
export interface Account {
  grantId: string;
  user: Pick<User, 'id' | 'role'>;
  registrations: Registration[];
}

const getAccountLoader = defineInstanceState(({ database }) => {
  const query = database
    .select({
      grantId: accessGrants.id,
      user: { id: users.id, role: users.role },
      registration: registrations,
    })
    .from(accessGrants)
    .innerJoin(users, and(eq(users.id, accessGrants.userId), isNull(users.deletedAt)))
    .leftJoin(registrations, eq(registrations.userId, users.id))
    .where(sql`${accessGrants.id} = any(${sql.placeholder('grantIds')})`)
    .prepare('load_accounts');

  return createBatchLoader(async (grantIds: readonly string[]) => {
    const accounts = new Map<string, Account>();
    for (const { grantId, user, registration } of await query.execute({ grantIds })) {
      const account = accounts.get(grantId) ?? { grantId, user, registrations: [] };
      if (registration) account.registrations.push(registration);
      accounts.set(grantId, account);
    }
    return grantIds.map((grantId) => accounts.get(grantId));
  });
});

/** The role and registrations come from the database on every call, never from the token. */
export async function authenticateAccessToken(
  context: Context,
  accessToken: unknown,
): Promise<Account> {
  const grantId =
    typeof accessToken === 'string' && (await verifyAccessToken(context, accessToken));
  const account = grantId && (await getAccountLoader(context)(grantId));
  if (!account) {
    throw new ApiError('unauthenticated', 'The access token is missing, expired or revoked');
  }
  return account;
}
