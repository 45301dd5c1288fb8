import { type Context, runTransaction } from '../../context.ts';
import {
  type SurveyAnswer,
  type SurveyQuestion,
  surveyResponses,
} from '../../db/schema/surveys.ts';
import { ApiError, createValidationError } from '../../http/errors.ts';
import { MAX_RATING, type SurveyResponseInput } from './schemas.ts';
import { lockSurvey } from './service.ts';

/** Returns why `value` does not answer `question`, or undefined when it does. */
function findValueError({ type, options }: SurveyQuestion, value: SurveyAnswer['value']) {
  if (type === 'text') return typeof value === 'string' ? undefined : 'must be text';
  const [minimum, maximum] = type === 'rating' ? [1, MAX_RATING] : [0, options.length - 1];
  const isInRange = typeof value === 'number' && value >= minimum && value <= maximum;
  return isInRange ? undefined : `must be an integer from ${minimum} to ${maximum}`;
}

function assertValidAnswers(questions: SurveyQuestion[], answers: SurveyAnswer[]): void {
  const unansweredById = new Map(questions.map((question) => [question.id, question]));
  for (const [index, { questionId, value }] of answers.entries()) {
    const question = unansweredById.get(questionId);
    if (!question) {
      throw createValidationError(`answers.${index}.questionId`, 'is unknown or repeated');
    }
    const valueError = findValueError(question, value);
    if (valueError) throw createValidationError(`answers.${index}.value`, valueError);
    unansweredById.delete(questionId);
  }
  const missing = [...unansweredById.values()].find((question) => question.isRequired);
  if (missing) throw createValidationError('answers', `must answer question ${missing.id}`);
}

export function submitSurveyResponse(
  context: Context,
  userId: string,
  surveyId: string,
  { answers, version }: SurveyResponseInput,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const survey = await lockSurvey(context, surveyId, 'share');
    // An option index chosen on an older version could name another option now.
    if (version !== undefined && version !== survey.version) {
      throw new ApiError('survey_changed', `version ${version} of survey ${surveyId} is outdated`);
    }
    assertValidAnswers(survey.questions, answers);
    const rows = await context.database
      .insert(surveyResponses)
      .values({
        surveyId,
        userId,
        answers,
        eventId: survey.eventId,
        submittedAt: context.clock.now(),
      })
      .onConflictDoNothing()
      .returning({ id: surveyResponses.id });
    if (rows.length === 0) {
      throw new ApiError('survey_already_answered', `The user has answered survey ${surveyId}`);
    }
  });
}
