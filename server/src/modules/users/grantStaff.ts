import { eq, or } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { type User, users } from '../../db/schema/users.ts';
import { StartupError } from '../../utils/startup.ts';

/** Promotes the one user whose verified email or OIDC subject is `identifier`. */
export async function grantStaffRole(database: Database, identifier: string): Promise<User> {
  const [user, ...otherUsers] = await database
    .select()
    .from(users)
    .where(or(eq(users.authSubject, identifier), eq(users.email, identifier.toLowerCase())));
  if (!user) {
    throw new StartupError(
      `No user has the verified email or subject "${identifier}". The user must sign in once first.`,
    );
  }
  if (otherUsers.length > 0) {
    const subjects = [user, ...otherUsers].map(({ authSubject }) => authSubject).join(', ');
    throw new StartupError(`Several users match "${identifier}". Pass one subject: ${subjects}`);
  }
  await database.update(users).set({ role: 'staff' }).where(eq(users.id, user.id));
  return user;
}
