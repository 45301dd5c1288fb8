import { desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { sessions, sessionSpeakers, type Speaker, speakers } from '../../db/schema/schedule.ts';
import { formatMediaUrl } from '../media/schemas.ts';

export function listSessions({ database }: Context, condition: SQL) {
  const speakerIds = database
    .select({ speakerId: sessionSpeakers.speakerId })
    .from(sessionSpeakers)
    .where(eq(sessionSpeakers.sessionId, sessions.id))
    .orderBy(sessionSpeakers.sortOrder);
  return database
    .select({ ...getTableColumns(sessions), speakerIds: sql<string[]>`array${speakerIds}` })
    .from(sessions)
    .where(condition)
    .orderBy(sessions.startsAt, sessions.endsAt, sessions.title, sessions.id);
}

export type SessionWithSpeakers = Awaited<ReturnType<typeof listSessions>>[number];

export function serializeSpeaker(speaker: Speaker) {
  return { ...speaker, photoUrl: formatMediaUrl(speaker.photoMediaId) };
}

export async function listSpeakers({ database }: Context, condition: SQL) {
  const rows = await database
    .select()
    .from(speakers)
    .where(condition)
    .orderBy(desc(speakers.featured), sql`lower(${speakers.name})`, speakers.id);
  return rows.map(serializeSpeaker);
}
