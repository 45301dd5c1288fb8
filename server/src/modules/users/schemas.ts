import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { SOCIAL_LINK_TYPES, USER_ROLES } from '../../db/schema/users.ts';
import { createTextSchema, httpsUrlSchema, timeZoneSchema } from '../../http/fields.ts';
import { normalizeSearchText } from '../../utils/text.ts';
import { mediaUrlInputSchema } from '../media/schemas.ts';
import { normalizeSocialLink } from './socialLinks.ts';

export const MAX_DISPLAY_NAME_LENGTH = 80;

const socialLinkTypeSchema = z.enum(SOCIAL_LINK_TYPES).meta({ id: 'SocialLinkType' });

export const socialLinkSchema = z
  .object({ type: socialLinkTypeSchema, url: z.string() })
  .meta({ id: 'SocialLink' });

const socialLinkInputSchema = z
  .object({ type: socialLinkTypeSchema, url: createTextSchema({ minLength: 1, maxLength: 300 }) })
  .transform(normalizeSocialLink)
  .pipe(z.object({ type: socialLinkTypeSchema, url: httpsUrlSchema }));

/** What any member of a shared event may see of a user. */
export const memberSummarySchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    chapter: z.string(),
    position: z.string(),
  })
  .meta({ id: 'MemberSummary' });

export const profileSchema = z
  .object({
    ...memberSummarySchema.shape,
    interests: z.array(z.string()),
    socialLinks: z.array(socialLinkSchema),
    role: z.enum(USER_ROLES),
    timeZone: z.string(),
    isProfileComplete: z.boolean(),
  })
  .meta({ id: 'Profile' });

export const profileInputSchema = z
  .object({
    displayName: createTextSchema({ minLength: 1, maxLength: MAX_DISPLAY_NAME_LENGTH }),
    chapter: createTextSchema({ minLength: 1, maxLength: 80 }),
    position: createTextSchema({ maxLength: 80 }).optional(),
    photoUrl: mediaUrlInputSchema,
    interests: z
      .array(createTextSchema({ minLength: 1, maxLength: 30 }))
      .max(10)
      .transform((interests) => uniqBy(interests, normalizeSearchText))
      .optional(),
    socialLinks: z.array(socialLinkInputSchema).max(5).optional(),
    timeZone: timeZoneSchema.optional(),
  })
  .meta({ id: 'ProfileInput' });

export type ProfileInput = z.output<typeof profileInputSchema>;
