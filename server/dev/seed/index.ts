import { sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../src/context.ts';
import { users } from '../../src/db/schema/users.ts';
import { StartupError } from '../../src/utils/startup.ts';
import { seedContent } from './content.ts';
import { seedEvents } from './events.ts';
import { seedLiveSessions } from './live.ts';
import { seedNetworking } from './networking.ts';
import { moveDemoToPresent } from './timeShift.ts';

async function isSeeded({ database }: Context): Promise<boolean> {
  const { rows } = await database.execute(sql`select to_regclass('demo_seed') as marker`);
  return rows[0]?.marker !== null;
}

async function seedDatabase(context: Context): Promise<void> {
  if ((await context.database.$count(users)) > 0) {
    throw new StartupError(
      'The database at DATABASE_URL has users but no demo seed. The dev server signs anyone in, so it refuses to use it.',
    );
  }
  const demo = await seedEvents(context);
  await seedContent(context, demo);
  await seedLiveSessions(context, demo);
  await seedNetworking(context, demo);
  await context.database.execute(sql`create table demo_seed (convention_id uuid, academy_id uuid)`);
  await context.database.execute(
    sql`insert into demo_seed values (${demo.convention.id}, ${demo.academy.id})`,
  );
}

/** Seeds an empty database, and on every start moves the demo so that it is in progress. */
export function prepareDemo(context: Context): Promise<void> {
  return runTransaction(context, async (context) => {
    if (!(await isSeeded(context))) await seedDatabase(context);
    await moveDemoToPresent(context);
  });
}
