import { z } from 'zod';
import { FIELD_LIMITS } from '@/api/generated/limits';
import { countCodePoints } from '@/utils/text';
import { createTextRule } from './fields';

const { PollInput } = FIELD_LIMITS;

export const MIN_OPTION_COUNT = 2;

/** Blank answers are dropped. The errors belong to the list, under which they are shown. */
export const optionsRule = z
  .array(z.string().trim())
  .overwrite((options) => options.filter((option) => option !== ''))
  .min(MIN_OPTION_COUNT, 'Enter at least two answers.')
  .refine((options) => new Set(options).size === options.length, 'Make each answer different.')
  .refine(
    (options) => options.every((option) => countCodePoints(option) <= PollInput.optionsItem),
    `Use at most ${PollInput.optionsItem} characters in each answer.`,
  );

export const pollFormSchema = z.object({
  sessionId: z.string().min(1, 'Choose a session.'),
  question: createTextRule(PollInput.question, 'Enter the question.'),
  options: optionsRule,
  isLive: z.boolean(),
});
