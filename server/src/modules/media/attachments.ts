import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.ts';
import { matchAnyId } from '../../db/queries.ts';
import { announcements } from '../../db/schema/announcements.ts';
import { documents } from '../../db/schema/documents.ts';
import { events, registrations } from '../../db/schema/events.ts';
import { type Media, media, type MediaPurpose } from '../../db/schema/media.ts';
import { contentPages } from '../../db/schema/pages.ts';
import { speakers } from '../../db/schema/schedule.ts';
import { sponsors } from '../../db/schema/sponsors.ts';
import { users } from '../../db/schema/users.ts';
import { isStaff } from '../../http/access.ts';
import { ApiError } from '../../http/errors.ts';
import { matchReceivedAnnouncements } from '../announcements/audience.ts';
import type { Account } from '../auth/accounts.ts';
import { parseMediaUrl } from './schemas.ts';

interface AttachmentRule {
  /** The column that references media of this purpose. */
  column: PgColumn;
  /** Matches the rows of the column's table that an attendee may read. */
  matchReadableRows(account: Account): SQL | undefined;
}

function matchJoinedEvents(eventIdColumn: PgColumn, account: Pick<Account, 'registrations'>): SQL {
  return matchAnyId(
    eventIdColumn,
    account.registrations.map(({ eventId }) => eventId),
  );
}

function matchReadablePages({ registrations }: Account): SQL | undefined {
  const inPersonRegistrations = registrations.filter(
    ({ attendanceMode }) => attendanceMode === 'in_person',
  );
  return or(
    matchJoinedEvents(contentPages.eventId, { registrations: inPersonRegistrations }),
    and(
      matchJoinedEvents(contentPages.eventId, { registrations }),
      eq(contentPages.inPersonOnly, false),
    ),
  );
}

export const ATTACHMENT_RULES: Record<MediaPurpose, AttachmentRule> = {
  profile_photo: {
    column: users.photoMediaId,
    matchReadableRows: (account) => sql`exists (
      select from ${registrations}
      where ${registrations.userId} = ${users.id}
        and ${matchJoinedEvents(registrations.eventId, account)})`,
  },
  event_banner: {
    column: events.bannerMediaId,
    matchReadableRows: (account) => matchJoinedEvents(events.id, account),
  },
  speaker_photo: {
    column: speakers.photoMediaId,
    matchReadableRows: (account) => matchJoinedEvents(speakers.eventId, account),
  },
  sponsor_logo: {
    column: sponsors.logoMediaId,
    matchReadableRows: (account) => matchJoinedEvents(sponsors.eventId, account),
  },
  page_image: { column: contentPages.imageMediaId, matchReadableRows: matchReadablePages },
  announcement_image: {
    column: announcements.imageMediaId,
    matchReadableRows: ({ user }) => matchReceivedAnnouncements(user.id),
  },
  document: {
    column: documents.fileMediaId,
    matchReadableRows: (account) => matchJoinedEvents(documents.eventId, account),
  },
};

/** An upload is readable by its uploader, and once attached by whoever may read that record. */
export async function canReadMedia({ database }: Context, account: Account, upload: Media) {
  if (upload.uploaderId === account.user.id) return true;
  const { column, matchReadableRows } = ATTACHMENT_RULES[upload.purpose];
  const isReadable = isStaff(account) ? undefined : matchReadableRows(account);
  return (await database.$count(column.table, and(eq(column, upload.id), isReadable))) > 0;
}

interface AttachmentTarget {
  purpose: MediaPurpose;
  uploaderId: string;
  /** The media id that the record has now. It may stay, whoever uploaded it. */
  currentId?: string | null;
}

/** Converts a request's media URL to the id to store. Null and undefined pass through. */
export async function resolveMediaId<Absent extends null | undefined = never>(
  { database }: Context,
  url: string | Absent,
  { purpose, uploaderId, currentId }: AttachmentTarget,
): Promise<string | Absent> {
  if (typeof url !== 'string') return url;
  const id = parseMediaUrl(url);
  if (id && id === currentId) return id;
  const isOwnUpload = and(eq(media.purpose, purpose), eq(media.uploaderId, uploaderId));
  if (id && (await database.$count(media, and(eq(media.id, id), isOwnUpload))) > 0) return id;
  throw new ApiError(
    'invalid_reference',
    `The URL is not the caller's upload of purpose ${purpose}`,
  );
}
