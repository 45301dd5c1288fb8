import { z } from 'zod';
import { CHALLENGE_KINDS } from '../../db/schema/challenges.ts';
import {
  createListSchema,
  createTextSchema,
  expectedVersionSchema,
  idSchema,
} from '../../http/fields.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';
import { memberSummarySchema } from '../users/schemas.ts';

export const MAX_CHALLENGES_PER_EVENT = 200;

const challengeKindSchema = z.enum(CHALLENGE_KINDS).meta({ id: 'ChallengeKind' });

const sharedChallengeSchema = z.object({
  id: z.uuid(),
  eventId: z.uuid(),
  title: z.string(),
  description: z.string(),
  kind: challengeKindSchema,
  points: z.int(),
  targetCount: z.int(),
  sessionId: z.uuid().nullable(),
  sessionTitle: z.string().nullable(),
  inPersonOnly: z.boolean(),
});

/** A challenge with the caller's progress. Once completed, `points` is what he was credited. */
export const challengeSchema = sharedChallengeSchema
  .extend({ count: z.int(), completedAt: z.date().nullable() })
  .meta({ id: 'Challenge' });

export const staffChallengeSchema = sharedChallengeSchema
  .extend({
    qrSecret: z.string().nullable(),
    completionCount: z.int(),
    isSessionUnavailable: z.boolean().describe('Its session was cancelled or deleted.'),
    version: z.int(),
  })
  .meta({ id: 'StaffChallenge' });

export const staffChallengeListSchema = createListSchema(staffChallengeSchema)
  .extend({
    shortfalls: z
      .array(z.object({ attendanceMode: z.enum(['in_person', 'remote']), maxPoints: z.int() }))
      .describe('The attendance modes whose members cannot reach `drawingThreshold`.'),
  })
  .meta({ id: 'StaffChallengeList' });

const challengeFieldsSchema = z.object({
  title: createTextSchema({ minLength: 1, maxLength: 120 }),
  description: createTextSchema({ maxLength: 500 }).optional(),
  points: z.int().min(1).max(10_000),
  targetCount: z.int().min(1).max(500).optional(),
  sessionId: idSchema.nullish().describe('For `attend_session`. Null counts any session.'),
  inPersonOnly: z.boolean().optional(),
});

export const challengeInputSchema = challengeFieldsSchema
  .extend({ kind: challengeKindSchema })
  .meta({ id: 'ChallengeInput' });
export const challengeChangesSchema = challengeFieldsSchema
  .partial()
  .extend({ version: expectedVersionSchema });

export type ChallengeInput = z.output<typeof challengeInputSchema>;
export type ChallengeChanges = z.output<typeof challengeChangesSchema>;

export const pointsSchema = z
  .object({ totalPoints: z.int(), isQualified: z.boolean() })
  .meta({ id: 'Points' });

const leaderboardEntrySchema = z
  .object({ rank: z.int(), totalPoints: z.int(), member: memberSummarySchema })
  .meta({ id: 'LeaderboardEntry' });

export const leaderboardSchema = createListSchema(leaderboardEntrySchema)
  .extend({
    ownEntry: z.union([leaderboardEntrySchema, z.null()]).describe('Null without any points.'),
  })
  .meta({ id: 'Leaderboard' });

const challengeCompletionSchema = z
  .object({
    eventId: z.uuid(),
    challengeId: z.uuid(),
    kind: challengeKindSchema,
    title: z.string(),
    points: z.int(),
    ...pointsSchema.shape,
  })
  .meta({ id: 'ChallengeCompletion' });

export const challengeCompleteMessage = defineSocketMessage(
  'challenge.complete',
  challengeCompletionSchema,
);

/** Carries no challenge, because each member's list holds his own progress. */
export const challengesChangeMessage = defineSocketMessage(
  'challenges.change',
  z.object({ eventId: z.uuid() }),
);
