import { z } from 'zod';
import { SPONSOR_TIERS } from '../../db/schema/sponsors.ts';
import { createTextSchema, expectedVersionSchema, httpsUrlSchema } from '../../http/fields.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';
import { mediaUrlInputSchema } from '../media/schemas.ts';

export const MAX_SPONSORS_PER_EVENT = 300;

const sponsorTierSchema = z.enum(SPONSOR_TIERS).meta({ id: 'SponsorTier' });

export const sponsorSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    name: z.string(),
    tier: sponsorTierSchema,
    logoUrl: z.string().nullable(),
    description: z.string(),
    links: z.array(z.object({ label: z.string(), url: z.string() })),
    version: z.int(),
  })
  .meta({ id: 'Sponsor' });

const sponsorLinkInputSchema = z
  .object({ label: createTextSchema({ minLength: 1, maxLength: 60 }), url: httpsUrlSchema })
  .meta({ id: 'SponsorLinkInput' });

const sponsorFieldsSchema = z.object({
  name: createTextSchema({ minLength: 1, maxLength: 120 }),
  tier: sponsorTierSchema,
  logoUrl: mediaUrlInputSchema,
  description: createTextSchema({ maxLength: 4000 }).optional(),
  links: z.array(sponsorLinkInputSchema).max(5).optional(),
});

export const sponsorInputSchema = sponsorFieldsSchema.meta({ id: 'SponsorInput' });
export const sponsorChangesSchema = sponsorFieldsSchema
  .partial()
  .extend({ version: expectedVersionSchema });

export type SponsorInput = z.output<typeof sponsorInputSchema>;
export type SponsorChanges = z.output<typeof sponsorChangesSchema>;

export const sponsorUpdateMessage = defineSocketMessage('sponsor.update', sponsorSchema);
