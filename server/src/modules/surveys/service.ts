import { and, eq, exists, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { type Context, runTransaction } from '../../context.ts';
import {
  assertBelowListLimit,
  assertRowsInEvent,
  getFirstRow,
  updateVersionedRow,
} from '../../db/queries.ts';
import { sessions } from '../../db/schema/schedule.ts';
import { type Survey, surveyResponses, surveys } from '../../db/schema/surveys.ts';
import { type EventActor, isStaff } from '../../http/access.ts';
import { ApiError } from '../../http/errors.ts';
import type { Account } from '../auth/accounts.ts';
import { MAX_SURVEYS_PER_EVENT, type SurveyChanges, type SurveyInput } from './schemas.ts';

export function listSurveys({ database }: Context, account: Account, condition: SQL) {
  const isOfSurvey = eq(surveyResponses.surveyId, surveys.id);
  const ownResponse = database
    .select({ id: surveyResponses.id })
    .from(surveyResponses)
    .where(and(isOfSurvey, eq(surveyResponses.userId, account.user.id)));
  return database
    .select({
      ...getTableColumns(surveys),
      isSubmitted: exists(ownResponse).mapWith(Boolean),
      responseCount: isStaff(account)
        ? database.$count(surveyResponses, isOfSurvey)
        : sql<null>`null`,
    })
    .from(surveys)
    .where(condition)
    .orderBy(surveys.createdAt, surveys.id);
}

async function getSurvey(context: Context, account: Account, surveyId: string) {
  return getFirstRow(await listSurveys(context, account, eq(surveys.id, surveyId)));
}

/** A response takes the `share` lock and an edit the `update` lock, so neither misses the other. */
export async function lockSurvey(context: Context, surveyId: string, strength: 'share' | 'update') {
  return getFirstRow(
    await context.database.select().from(surveys).where(eq(surveys.id, surveyId)).for(strength),
  );
}

async function assertNotFrozen({ database }: Context, survey: Survey, changes: SurveyChanges) {
  const { questions = survey.questions, sessionId = survey.sessionId } = changes;
  if (isEqual(questions, survey.questions) && sessionId === survey.sessionId) return;
  if ((await database.$count(surveyResponses, eq(surveyResponses.surveyId, survey.id))) > 0) {
    throw new ApiError(
      'survey_frozen',
      `Survey ${survey.id} has responses: its questions and sessionId cannot change`,
    );
  }
}

export async function createSurvey(context: Context, staff: EventActor, input: SurveyInput) {
  const { database, clock } = context;
  const eventId = staff.event.id;
  await assertBelowListLimit(database, surveys, eventId, MAX_SURVEYS_PER_EVENT);
  if (input.sessionId) await assertRowsInEvent(database, sessions, eventId, [input.sessionId]);
  const rows = await database
    .insert(surveys)
    .values({ ...input, eventId, createdAt: clock.now() })
    .returning();
  return getSurvey(context, staff, getFirstRow(rows).id);
}

export function updateSurvey(
  context: Context,
  staff: EventActor,
  surveyId: string,
  { version, ...changes }: SurveyChanges,
) {
  return runTransaction(context, async (context) => {
    const { database } = context;
    const { sessionId } = changes;
    if (sessionId) await assertRowsInEvent(database, sessions, staff.event.id, [sessionId]);
    await assertNotFrozen(context, await lockSurvey(context, surveyId, 'update'), changes);
    await updateVersionedRow(
      database,
      surveys,
      { id: surveyId, expectedVersion: version },
      changes,
    );
    return getSurvey(context, staff, surveyId);
  });
}

export async function deleteSurvey({ database }: Context, surveyId: string): Promise<void> {
  await database.delete(surveys).where(eq(surveys.id, surveyId));
}
