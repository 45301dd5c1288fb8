import { z } from 'zod';
import { FIELD_LIMITS } from '@/api/generated/limits';
import type { ApiSchema } from '@/api/types';
import { normalizeSearchText } from '@/utils/search';
import { countCodePoints } from '@/utils/text';
import { createTextRule } from './fields';

const LIMITS = FIELD_LIMITS.ProfileInput;

/** Adds the comma-separated interests in `draft` that are not in the list yet. */
export function mergeInterests(interests: string[], draft: string): string[] {
  const allInterests = [...interests, ...draft.split(',').map((interest) => interest.trim())];
  const keys = allInterests.map(normalizeSearchText);
  return allInterests.filter(
    (interest, index) => interest && keys.indexOf(keys[index] ?? '') === index,
  );
}

export const profileFormSchema = z
  .object({
    displayName: createTextRule(LIMITS.displayName, 'Enter your name.'),
    photoUrl: z.string().nullable(),
    chapter: createTextRule(LIMITS.chapter, 'Enter your chapter.'),
    position: createTextRule(LIMITS.position),
    interests: z.array(z.string()),
    /** Typed but not added yet. It is saved with the rest. */
    interestDraft: z.string(),
    socialLinks: z.array(
      z.object({
        type: z.custom<ApiSchema<'SocialLinkType'>>(),
        url: z.string().trim().regex(/^\S+$/, 'Enter a handle or a link, without spaces.'),
      }),
    ),
  })
  .superRefine(({ interests, interestDraft }, context) => {
    const mergedInterests = mergeInterests(interests, interestDraft);
    const addIssue = (message: string) =>
      context.addIssue({ code: 'custom', path: ['interestDraft'], message });
    if (mergedInterests.length > LIMITS.interests)
      addIssue(`Choose at most ${LIMITS.interests} interests.`);
    if (mergedInterests.some((interest) => countCodePoints(interest) > LIMITS.interestsItem)) {
      addIssue(`Keep each interest to ${LIMITS.interestsItem} characters.`);
    }
  });

export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export function convertToProfileInput({
  interestDraft,
  ...values
}: ProfileFormValues): ApiSchema<'ProfileInput'> {
  return { ...values, interests: mergeInterests(values.interests, interestDraft) };
}
