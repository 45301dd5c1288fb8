// Importing this module fills the test file's database with the demo, which has rows of every kind.
import { eq, sql } from 'drizzle-orm';
import { DEMO_EVENT_CODES, DEMO_LOGINS } from '../../dev/logins.ts';
import { prepareDemo } from '../../dev/seed/index.ts';
import { events } from '../../src/db/schema/events.ts';
import { users } from '../../src/db/schema/users.ts';
import { issueAccessToken } from '../../src/modules/auth/service.ts';
import { context, createApiClient, database } from './testServer.ts';

await prepareDemo(context);

export const [convention] = await database
  .select()
  .from(events)
  .where(eq(events.code, DEMO_EVENT_CODES.convention));

export async function signInDemoUser(loginName: keyof typeof DEMO_LOGINS) {
  const [user] = await database
    .select()
    .from(users)
    .where(eq(users.authSubject, DEMO_LOGINS[loginName].subject));
  const accessToken = await issueAccessToken(context, user.id);
  return { ...user, accessToken, api: createApiClient(accessToken) };
}

/** Returns the first column of each row. */
export async function queryValues(query) {
  return (await database.execute(query)).rows.map((row) => Object.values(row)[0]);
}

const TABLE_BY_ID_NAME = {
  announcementId: 'announcements',
  challengeId: 'challenges',
  commentId: 'comments',
  connectionId: 'connections',
  documentId: 'documents',
  drawingId: 'drawings',
  pageId: 'content_pages',
  pollId: 'polls',
  questionId: 'questions',
  registrationId: 'registrations',
  sessionId: 'sessions',
  speakerId: 'speakers',
  sponsorId: 'sponsors',
  surveyId: 'surveys',
  winId: 'drawing_wins',
};

/** The convention's ids for a path parameter. Throws for a name that the table above lacks. */
export async function listConventionIds(idName: string) {
  if (idName === 'eventId') return [convention.id];
  if (idName === 'mediaId') return [convention.bannerMediaId];
  const [column, table] =
    idName === 'userId' ? ['user_id', 'registrations'] : ['id', TABLE_BY_ID_NAME[idName]];
  if (!table) throw new Error(`TABLE_BY_ID_NAME has no entry for ${idName}`);
  const ids = await queryValues(
    sql`select ${sql.identifier(column)} from ${sql.identifier(table)} where event_id = ${convention.id} order by ctid`,
  );
  if (ids.length === 0) throw new Error(`The demo has no ${table} row`);
  return ids;
}

/** Every row of every table as text, by table name. */
export async function dumpTables() {
  const tableNames = await queryValues(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const queries = tableNames.map(
    (name) =>
      sql`select ${name}::text as name, string_agg(t::text, '\n' order by t::text) as text from ${sql.identifier(name)} t`,
  );
  const { rows } = await database.execute(sql.join(queries, sql` union all `));
  return Object.fromEntries(rows.map(({ name, text }) => [name, text ?? '']));
}
