import { z } from 'zod';
import { FIELD_LIMITS } from '@/api/generated/limits';
import type { ApiSchema } from '@/api/types';
import { createIntegerRule, createTextRule } from './fields';

const { ChallengeInput, DrawingInput } = FIELD_LIMITS;

/** The `sessionId` of a challenge that counts any session. */
export const ANY_SESSION = 'any';

export interface ChallengeFormValues {
  kind: ApiSchema<'ChallengeKind'>;
  title: string;
  description: string;
  points: string;
  targetCount: string;
  sessionId: string;
  inPersonOnly: boolean;
}

/** Resets the fields that the kind hides, so that a value left in one cannot fail validation. */
function resetHiddenFields(values: ChallengeFormValues) {
  const hasSession = values.kind === 'attend_session' && values.sessionId !== ANY_SESSION;
  return {
    ...values,
    sessionId: hasSession ? values.sessionId : null,
    targetCount: hasSession || values.kind === 'qr_scan' ? '1' : values.targetCount,
  };
}

export const challengeFormSchema = z
  .custom<ChallengeFormValues>()
  .transform(resetHiddenFields)
  .pipe(
    z.object({
      kind: z.enum(['qr_scan', 'meet_brothers', 'attend_session']),
      title: createTextRule(ChallengeInput.title, 'Enter a title.'),
      description: createTextRule(ChallengeInput.description),
      points: createIntegerRule(1, 10_000),
      targetCount: createIntegerRule(1, 500),
      sessionId: z.string().min(1, 'Choose a session.').nullable(),
      inPersonOnly: z.boolean(),
    }),
  );

export const drawingFormSchema = z.object({
  prize: createTextRule(DrawingInput.prize, 'Enter the prize.'),
});
