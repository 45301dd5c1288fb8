import { z } from 'zod';
import { FIELD_LIMITS } from '@/api/generated/limits';
import type { ApiSchema } from '@/api/types';
import { RATING_LABELS } from '@/constants/labels';
import { createTextRule } from './fields';
import { optionsRule } from './polls';

type SurveyQuestion = ApiSchema<'SurveyQuestion'>;

const { SurveyInput, SurveyQuestionInput, SurveyAnswerInput } = FIELD_LIMITS;

const questionShape = {
  id: z.string(),
  prompt: createTextRule(SurveyQuestionInput.prompt, 'Enter the question.'),
  isRequired: z.boolean(),
};

export const surveyFormSchema = z.object({
  title: createTextRule(SurveyInput.title, "Enter the survey's title."),
  sessionId: z.string().transform((sessionId) => sessionId || null),
  questions: z.array(
    z.discriminatedUnion('type', [
      z.object({ ...questionShape, type: z.literal('single_choice'), options: optionsRule }),
      z.object({
        ...questionShape,
        type: z.enum(['rating', 'text']),
        // The form keeps typed answers while the type is switched back and forth.
        options: z.array(z.string()).overwrite(() => []),
      }),
    ]),
  ),
});

export type SurveyFormValues = z.input<typeof surveyFormSchema>;

/**
 * A response form holds each answer as text under its question's id: a rating's or option's label,
 * or what was typed. Answers therefore stay right if staff reorder the survey while it is open.
 */
export type AnswerValues = Record<string, string>;

export function getAnswerFieldName({ id }: SurveyQuestion): string {
  return `answer_${id}`;
}

function listAnswerLabels({ type, options }: SurveyQuestion): string[] {
  return type === 'rating' ? RATING_LABELS : options;
}

function createAnswerRule(question: SurveyQuestion) {
  const { type, isRequired } = question;
  if (type === 'text') {
    return createTextRule(SurveyAnswerInput.value, isRequired ? 'Enter an answer.' : undefined);
  }
  return z
    .string()
    .overwrite((label) => (listAnswerLabels(question).includes(label) ? label : ''))
    .refine(
      (label) => !isRequired || label !== '',
      type === 'rating' ? 'Choose a rating.' : 'Choose an answer.',
    );
}

export function createAnswersSchema(
  questions: SurveyQuestion[],
): z.ZodType<AnswerValues, AnswerValues> {
  const rules = questions.map((question) => [
    getAnswerFieldName(question),
    createAnswerRule(question).prefault(''),
  ]);
  const [firstName = ''] = questions.map(getAnswerFieldName);
  return z
    .object<Record<string, z.ZodString>>(Object.fromEntries(rules))
    .refine(
      (values) =>
        questions.some(({ isRequired }) => isRequired) || Object.values(values).some(Boolean),
      { path: [firstName], message: 'Answer at least one question.' },
    );
}

export function convertToAnswers(questions: SurveyQuestion[], values: AnswerValues) {
  return questions.flatMap((question): ApiSchema<'SurveyAnswerInput'>[] => {
    const text = values[getAnswerFieldName(question)];
    if (!text) return [];
    const index = listAnswerLabels(question).indexOf(text);
    const valueByType = { text, single_choice: index, rating: index + 1 };
    return [{ questionId: question.id, value: valueByType[question.type] }];
  });
}
