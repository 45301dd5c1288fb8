import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { assertBelowListLimit, getFirstRow, updateVersionedRow } from '../../db/queries.ts';
import { sessionSpeakers, type Speaker, speakers } from '../../db/schema/schedule.ts';
import type { EventActor } from '../../http/access.ts';
import { resolveMediaId } from '../media/attachments.ts';
import { MAX_SPEAKERS_PER_EVENT, type SpeakerChanges, type SpeakerInput } from './schemas.ts';
import { runScheduleTransaction } from './transaction.ts';

export function createSpeaker(
  context: Context,
  { event, user }: EventActor,
  { photoUrl, ...fields }: SpeakerInput,
): Promise<Speaker> {
  return runScheduleTransaction(context, event.id, async (context) => {
    await assertBelowListLimit(context.database, speakers, event.id, MAX_SPEAKERS_PER_EVENT);
    const photoMediaId = await resolveMediaId(context, photoUrl, {
      purpose: 'speaker_photo',
      uploaderId: user.id,
    });
    const speaker = getFirstRow(
      await context.database
        .insert(speakers)
        .values({ ...fields, photoMediaId, eventId: event.id })
        .returning(),
    );
    return { result: speaker, speakerIds: [speaker.id] };
  });
}

export function updateSpeaker(
  context: Context,
  { event, user }: EventActor,
  speaker: Speaker,
  { photoUrl, version, ...fields }: SpeakerChanges,
): Promise<Speaker> {
  return runScheduleTransaction(context, event.id, async (context) => {
    const photoMediaId = await resolveMediaId(context, photoUrl, {
      purpose: 'speaker_photo',
      uploaderId: user.id,
      currentId: speaker.photoMediaId,
    });
    const result = await updateVersionedRow(
      context.database,
      speakers,
      { id: speaker.id, expectedVersion: version },
      { ...fields, photoMediaId },
    );
    return { result, speakerIds: [speaker.id] };
  });
}

export function deleteSpeaker(context: Context, { id, eventId }: Speaker): Promise<void> {
  return runScheduleTransaction(context, eventId, async ({ database }) => {
    const assignments = await database
      .delete(sessionSpeakers)
      .where(eq(sessionSpeakers.speakerId, id))
      .returning();
    await database.delete(speakers).where(eq(speakers.id, id));
    const sessionIds = assignments.map(({ sessionId }) => sessionId);
    return { result: undefined, speakerIds: [id], sessionIds };
  });
}
