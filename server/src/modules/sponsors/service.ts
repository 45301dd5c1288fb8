import { eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { assertBelowListLimit, getFirstRow, updateVersionedRow } from '../../db/queries.ts';
import { type Sponsor, SPONSOR_TIERS, sponsors } from '../../db/schema/sponsors.ts';
import type { EventActor } from '../../http/access.ts';
import { broadcastMessage } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { contentDeleteMessage } from '../content/messages.ts';
import { resolveMediaId } from '../media/attachments.ts';
import { formatMediaUrl } from '../media/schemas.ts';
import {
  MAX_SPONSORS_PER_EVENT,
  type SponsorChanges,
  type SponsorInput,
  sponsorUpdateMessage,
} from './schemas.ts';

function serializeSponsor(sponsor: Sponsor) {
  return { ...sponsor, logoUrl: formatMediaUrl(sponsor.logoMediaId) };
}

function publishSponsor(context: Context, row: Sponsor) {
  const sponsor = serializeSponsor(row);
  broadcastMessage(context, sponsorUpdateMessage, rooms.event(row.eventId), sponsor);
  return sponsor;
}

export async function listSponsors({ database }: Context, eventId: string) {
  const rows = await database.select().from(sponsors).where(eq(sponsors.eventId, eventId));
  return sortBy(rows.map(serializeSponsor), [
    ({ tier }) => SPONSOR_TIERS.indexOf(tier),
    ({ name }) => name.toLowerCase(),
  ]);
}

export async function createSponsor(
  context: Context,
  { event, user }: EventActor,
  { logoUrl, ...fields }: SponsorInput,
) {
  await assertBelowListLimit(context.database, sponsors, event.id, MAX_SPONSORS_PER_EVENT);
  const logoMediaId = await resolveMediaId(context, logoUrl, {
    purpose: 'sponsor_logo',
    uploaderId: user.id,
  });
  const rows = await context.database
    .insert(sponsors)
    .values({ ...fields, logoMediaId, eventId: event.id })
    .returning();
  return publishSponsor(context, getFirstRow(rows));
}

export async function updateSponsor(
  context: Context,
  { user }: EventActor,
  { id, logoMediaId: currentId }: Sponsor,
  { logoUrl, version, ...fields }: SponsorChanges,
) {
  const logoMediaId = await resolveMediaId(context, logoUrl, {
    purpose: 'sponsor_logo',
    uploaderId: user.id,
    currentId,
  });
  const row = await updateVersionedRow(
    context.database,
    sponsors,
    { id, expectedVersion: version },
    { ...fields, logoMediaId },
  );
  return publishSponsor(context, row);
}

export async function deleteSponsor(context: Context, { id, eventId }: Sponsor): Promise<void> {
  await context.database.delete(sponsors).where(eq(sponsors.id, id));
  broadcastMessage(context, contentDeleteMessage, rooms.event(eventId), {
    collection: 'sponsors',
    eventId,
    id,
  });
}
