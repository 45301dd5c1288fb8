import { eq } from 'drizzle-orm';
import { mean, range } from 'es-toolkit';
import type { Context } from '../../context.ts';
import {
  type Survey,
  type SurveyAnswer,
  type SurveyQuestion,
  surveyResponses,
} from '../../db/schema/surveys.ts';
import { MAX_RATING } from './schemas.ts';

const MAX_TEXT_ANSWER_COUNT = 200;

type AnswerValue = SurveyAnswer['value'] | null;

/**
 * Returns one row per response, with one value per question and null where it was skipped. Rows
 * are ordered by their random ids, so that neither order nor content identifies a respondent.
 */
async function listAnswerRows({ database }: Context, survey: Survey): Promise<AnswerValue[][]> {
  const responses = await database
    .select({ answers: surveyResponses.answers })
    .from(surveyResponses)
    .where(eq(surveyResponses.surveyId, survey.id))
    .orderBy(surveyResponses.id);
  return responses.map(({ answers }) =>
    survey.questions.map(
      ({ id }) => answers.find(({ questionId }) => questionId === id)?.value ?? null,
    ),
  );
}

/** The questions and anonymous answers as a table, with each choice as its option's text. */
export async function getSurveyAnswerTable(context: Context, survey: Survey) {
  const { questions } = survey;
  const rows = (await listAnswerRows(context, survey)).map((values) =>
    questions.map(({ type, options }, index) => {
      const value = values[index] ?? null;
      return type === 'single_choice' && value !== null ? (options[Number(value)] ?? null) : value;
    }),
  );
  return { questions, rows };
}

function summarizeQuestion(question: SurveyQuestion, values: (AnswerValue | undefined)[]) {
  const numbers = values.filter((value) => typeof value === 'number');
  const texts = values.filter((value) => typeof value === 'string');
  const isRating = question.type === 'rating';
  const possibleValues = isRating ? range(1, MAX_RATING + 1) : range(question.options.length);
  return {
    ...question,
    answerCount: numbers.length + texts.length,
    counts: possibleValues.map((possible) => numbers.filter((value) => value === possible).length),
    averageRating: isRating && numbers.length > 0 ? mean(numbers) : null,
    textAnswers: texts.slice(0, MAX_TEXT_ANSWER_COUNT),
  };
}

export async function getSurveyResults(context: Context, survey: Survey) {
  const rows = await listAnswerRows(context, survey);
  return {
    title: survey.title,
    responseCount: rows.length,
    questions: survey.questions.map((question, index) =>
      summarizeQuestion(
        question,
        rows.map((values) => values[index]),
      ),
    ),
  };
}
