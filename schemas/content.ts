import { z } from 'zod';
import { FIELD_LIMITS } from '@/api/generated/limits';
import type { ApiSchema } from '@/api/types';
import { createHttpsUrlRule, createTextRule } from './fields';

const { DocumentInput, PageInput, SponsorInput, SponsorLinkInput } = FIELD_LIMITS;

export const sponsorFormSchema = z.object({
  name: createTextRule(SponsorInput.name, "Enter the sponsor's name."),
  tier: z.custom<ApiSchema<'SponsorTier'>>(),
  logoUrl: z.string().nullable(),
  description: createTextRule(SponsorInput.description),
  links: z.array(
    z.object({
      label: createTextRule(SponsorLinkInput.label, 'Enter a label.'),
      url: createHttpsUrlRule(SponsorLinkInput.url, 'Enter the address.'),
    }),
  ),
});

export type SponsorFormValues = z.input<typeof sponsorFormSchema>;

export const pageFormSchema = z
  .object({
    kind: z.custom<ApiSchema<'PageKind'>>(),
    title: createTextRule(PageInput.title, 'Enter a title.'),
    body: createTextRule(PageInput.body),
    imageUrl: z.string().nullable(),
    inPersonOnly: z.boolean(),
    category: createTextRule(PageInput.category),
    distanceText: createTextRule(PageInput.distanceText),
    day: z.string(),
  })
  .refine(({ kind, imageUrl }) => kind !== 'map' || imageUrl !== null, {
    path: ['imageUrl'],
    message: "Choose the map's image.",
  })
  .refine(({ kind, category }) => kind !== 'guide' || category !== '', {
    path: ['category'],
    message: 'Enter a category.',
  });

export const documentFormSchema = z.object({
  title: createTextRule(DocumentInput.title, 'Enter a title.'),
  file: z.custom<(ApiSchema<'Upload'> & { name: string }) | null>(Boolean, 'Choose a file.'),
});

export type DocumentFormValues = z.input<typeof documentFormSchema>;
