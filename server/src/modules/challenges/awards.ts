import { chunk, keyBy } from 'es-toolkit';
import { type Context, runTransaction } from '../../context.ts';
import { INSERT_BATCH_SIZE } from '../../db/queries.ts';
import { type Challenge, challengeProgress, pointsLedger } from '../../db/schema/challenges.ts';
import { broadcastMessage } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { createNotifications } from '../notifications/service.ts';
import { selectMemberPoints } from './points.ts';
import { challengeCompleteMessage } from './schemas.ts';

export interface Award {
  userId: string;
  challenge: Pick<Challenge, 'id' | 'kind' | 'title' | 'points' | 'targetCount'>;
}

/** Returns the awards that were new. The primary key of `challengeProgress` rejects the others. */
async function insertAwards({ database, clock }: Context, eventId: string, awards: Award[]) {
  const completedAt = clock.now();
  const progressRows = await database
    .insert(challengeProgress)
    .values(
      awards.map(({ userId, challenge }) => ({
        eventId,
        userId,
        challengeId: challenge.id,
        count: challenge.targetCount,
        completedAt,
      })),
    )
    .onConflictDoNothing()
    .returning();
  const insertedKeys = new Set(progressRows.map((row) => `${row.challengeId}:${row.userId}`));
  const newAwards = awards.filter((award) =>
    insertedKeys.has(`${award.challenge.id}:${award.userId}`),
  );
  if (newAwards.length === 0) return [];

  await database.insert(pointsLedger).values(
    newAwards.map(({ userId, challenge }) => ({
      eventId,
      userId,
      challengeId: challenge.id,
      points: challenge.points,
      createdAt: completedAt,
    })),
  );
  return newAwards;
}

async function announceAwards(context: Context, eventId: string, awards: Award[]): Promise<void> {
  const userIds = awards.map(({ userId }) => userId);
  const pointsRows = await selectMemberPoints(context, { eventId, userIds });
  const pointsByUserId = keyBy(pointsRows, ({ userId }) => userId);
  for (const { userId, challenge } of awards) {
    const points = pointsByUserId[userId];
    if (!points) continue;
    const completion = { ...challenge, ...points, eventId, challengeId: challenge.id };
    broadcastMessage(context, challengeCompleteMessage, rooms.user(userId), completion);
  }
  await createNotifications(
    context,
    awards.map(({ userId, challenge }) => ({
      userId,
      eventId,
      kind: 'challenge',
      payload: {
        title: `Challenge complete: +${challenge.points}`,
        body: challenge.title,
        link: { type: 'challenges' },
      },
    })),
  );
}

/** Credits each award at most once, notifies its member, and returns the number credited. */
export function awardChallengePoints(context: Context, eventId: string, awards: Award[]) {
  return runTransaction(context, async (context) => {
    let creditedCount = 0;
    for (const batch of chunk(awards, INSERT_BATCH_SIZE)) {
      const newAwards = await insertAwards(context, eventId, batch);
      if (newAwards.length > 0) await announceAwards(context, eventId, newAwards);
      creditedCount += newAwards.length;
    }
    return creditedCount;
  });
}
