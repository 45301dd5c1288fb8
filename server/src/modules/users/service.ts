import { and, count, desc, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Identity } from '../../adapters/identityProvider.ts';
import { type Context, defineInstanceState } from '../../context.ts';
import { createRowLoader, getFirstRow, matchAnyId } from '../../db/queries.ts';
import { type User, users } from '../../db/schema/users.ts';
import { normalizeSearchText } from '../../utils/text.ts';
import { resolveMediaId } from '../media/attachments.ts';
import { formatMediaUrl } from '../media/schemas.ts';
import { MAX_DISPLAY_NAME_LENGTH, type ProfileInput } from './schemas.ts';

const MAX_CHAPTER_SUGGESTION_COUNT = 1000;

/** The columns to select for `serializeUser` when the response is a `MemberSummary`. */
export const memberSummaryColumns = {
  id: users.id,
  displayName: users.displayName,
  photoMediaId: users.photoMediaId,
  chapter: users.chapter,
  position: users.position,
};

export function serializeUser<Row extends Pick<User, 'photoMediaId'>>(user: Row) {
  return { ...user, photoUrl: formatMediaUrl(user.photoMediaId) };
}

export function createUserSearchText(user: Pick<User, 'displayName' | 'chapter' | 'interests'>) {
  return normalizeSearchText([user.displayName, user.chapter, ...user.interests].join(' '));
}

export async function getUser({ database }: Context, userId: string): Promise<User> {
  return getFirstRow(await database.select().from(users).where(eq(users.id, userId)));
}

const getUserLoader = defineInstanceState(({ database }) =>
  createRowLoader(
    database
      .select()
      .from(users)
      .where(matchAnyId(users.id, sql.placeholder('ids')))
      .prepare('load_users'),
    ({ id }) => id,
  ),
);

/** Batched with concurrent calls, and therefore outside any transaction. */
export async function getProfile(context: Context, userId: string) {
  return serializeUser(getFirstRow(await getUserLoader(context)(userId)));
}

export async function upsertUserFromIdentity(
  { database }: Context,
  { subject, verifiedEmail, name = '' }: Identity,
): Promise<User> {
  const email = verifiedEmail?.toLowerCase() ?? null;
  const displayName = [...name.trim()].slice(0, MAX_DISPLAY_NAME_LENGTH).join('');
  const rows = await database
    .insert(users)
    .values({
      authSubject: subject,
      email,
      displayName,
      searchText: normalizeSearchText(displayName),
    })
    .onConflictDoUpdate({ target: users.authSubject, set: { email } })
    .returning();
  return getFirstRow(rows);
}

/** Omitted optional fields keep their stored values. */
export async function updateProfile(
  context: Context,
  userId: string,
  { photoUrl, ...fields }: ProfileInput,
): Promise<User> {
  const user = await getUser(context, userId);
  const photoMediaId = await resolveMediaId(context, photoUrl, {
    purpose: 'profile_photo',
    uploaderId: userId,
  });
  const searchText = createUserSearchText({ interests: user.interests, ...fields });
  const rows = await context.database
    .update(users)
    .set({ ...fields, photoMediaId, searchText, isProfileComplete: true })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .returning();
  return getFirstRow(rows);
}

/** Returns the chapters that members have entered, most used first. */
export async function listChapters({ database }: Context): Promise<string[]> {
  const rows = await database
    .select({ chapter: users.chapter })
    .from(users)
    .where(ne(users.chapter, ''))
    .groupBy(users.chapter)
    .orderBy(desc(count()), users.chapter)
    .limit(MAX_CHAPTER_SUGGESTION_COUNT);
  return rows.map((row) => row.chapter);
}
