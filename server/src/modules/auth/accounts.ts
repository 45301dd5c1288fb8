import { and, eq, isNull, sql } from 'drizzle-orm';
import { type Context, defineInstanceState } from '../../context.ts';
import { createRowLoader, matchAnyId } from '../../db/queries.ts';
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
    .where(matchAnyId(accessGrants.id, sql.placeholder('ids')))
    .prepare('load_accounts');
  return createRowLoader(query, ({ grantId }) => grantId);
});

/** The role and registrations come from the database on every call, never from the token. */
export async function authenticateAccessToken(
  context: Context,
  accessToken: unknown,
): Promise<Account> {
  const grantId =
    typeof accessToken === 'string' && (await verifyAccessToken(context, accessToken));
  const rows = grantId ? await getAccountLoader(context)(grantId) : [];
  const [firstRow] = rows;
  if (!firstRow) {
    throw new ApiError('unauthenticated', 'The access token is missing, expired or revoked');
  }
  return {
    grantId: firstRow.grantId,
    user: firstRow.user,
    registrations: rows.flatMap(({ registration }) => registration ?? []),
  };
}
