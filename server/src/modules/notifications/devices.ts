import { eq } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { devices } from '../../db/schema/notifications.ts';
import type { Account } from '../auth/accounts.ts';

/** A token identifies an installation, so it moves to whoever signed in there last. */
export function registerDevice(context: Context, { user, grantId }: Account, pushToken: string) {
  return runTransaction(context, async ({ database }) => {
    await database.delete(devices).where(eq(devices.pushToken, pushToken));
    await database
      .insert(devices)
      .values({ grantId, userId: user.id, pushToken })
      .onConflictDoUpdate({ target: devices.grantId, set: { pushToken } });
  });
}
