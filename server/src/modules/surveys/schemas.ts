import { z } from 'zod';
import { SURVEY_QUESTION_TYPES } from '../../db/schema/surveys.ts';
import { createTextSchema, expectedVersionSchema, idSchema } from '../../http/fields.ts';
import { optionsSchema } from '../polls/schemas.ts';

export const MAX_SURVEYS_PER_EVENT = 1000;
export const MAX_RATING = 5;
const MAX_QUESTIONS_PER_SURVEY = 30;

const questionTypeSchema = z.enum(SURVEY_QUESTION_TYPES).meta({ id: 'SurveyQuestionType' });
const questionIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits, _ or -');

const surveyQuestionSchema = z
  .object({
    id: z.string(),
    type: questionTypeSchema,
    prompt: z.string(),
    isRequired: z.boolean(),
    options: z.array(z.string()),
  })
  .meta({ id: 'SurveyQuestion' });

export const surveySchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    sessionId: z.uuid().nullable(),
    title: z.string(),
    questions: z.array(surveyQuestionSchema),
    isSubmitted: z.boolean().describe('Whether the caller has responded.'),
    responseCount: z.int().nullable().describe('Null unless the caller is staff.'),
    version: z.int(),
  })
  .meta({ id: 'Survey' });

const surveyQuestionInputSchema = z
  .object({
    id: questionIdSchema,
    type: questionTypeSchema,
    prompt: createTextSchema({ minLength: 1, maxLength: 200 }),
    isRequired: z.boolean().default(false),
    options: optionsSchema.default([]),
  })
  .refine(
    ({ type, options }) => (type === 'single_choice' ? options.length >= 2 : !options.length),
    {
      path: ['options'],
      error: 'must have at least 2 items for single_choice, and none for other types',
    },
  )
  .meta({ id: 'SurveyQuestionInput' });

const surveyFieldsSchema = z.object({
  title: createTextSchema({ minLength: 1, maxLength: 120 }),
  sessionId: idSchema.nullable().optional(),
  questions: z
    .array(surveyQuestionInputSchema)
    .min(1)
    .max(MAX_QUESTIONS_PER_SURVEY)
    .refine(
      (questions) => new Set(questions.map(({ id }) => id)).size === questions.length,
      'must have distinct ids',
    ),
});

export const surveyInputSchema = surveyFieldsSchema.meta({ id: 'SurveyInput' });
export const surveyChangesSchema = surveyFieldsSchema
  .partial()
  .extend({ version: expectedVersionSchema });

const MAX_TEXT_ANSWER_LENGTH = 1000;

const surveyAnswerInputSchema = z
  .object({
    questionId: questionIdSchema,
    value: z
      .union([z.int32(), createTextSchema({ minLength: 1, maxLength: MAX_TEXT_ANSWER_LENGTH })])
      .meta({
        description: 'A rating from 1 to 5, an option index, or text.',
        maxLength: MAX_TEXT_ANSWER_LENGTH,
      }),
  })
  .meta({ id: 'SurveyAnswerInput' });

export const surveyResponseInputSchema = z
  .object({
    answers: z.array(surveyAnswerInputSchema).min(1).max(MAX_QUESTIONS_PER_SURVEY),
    version: expectedVersionSchema,
  })
  .meta({ id: 'SurveyResponseInput' });

const questionResultSchema = z
  .object({
    ...surveyQuestionSchema.shape,
    answerCount: z.int(),
    counts: z.array(z.int()).describe('By option, or by rating from 1 to 5. Empty for text.'),
    averageRating: z.number().nullable(),
    textAnswers: z.array(z.string()),
  })
  .meta({ id: 'SurveyQuestionResult' });

export const surveyResultsSchema = z
  .object({ title: z.string(), responseCount: z.int(), questions: z.array(questionResultSchema) })
  .meta({ id: 'SurveyResults' });

export type SurveyInput = z.output<typeof surveyInputSchema>;
export type SurveyChanges = z.output<typeof surveyChangesSchema>;
export type SurveyResponseInput = z.output<typeof surveyResponseInputSchema>;
