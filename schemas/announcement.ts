import { z } from 'zod';
import { FIELD_LIMITS } from '@/api/generated/limits';
import type { ApiSchema } from '@/api/types';
import { createHttpsUrlRule, createTextRule } from './fields';

type Link = NonNullable<ApiSchema<'AnnouncementInput'>['link']>;

const { AnnouncementInput, SponsorLinkInput } = FIELD_LIMITS;
const urlRule = createHttpsUrlRule(SponsorLinkInput.url, 'Enter the address.');

const announcementFieldsSchema = z.object({
  title: createTextRule(AnnouncementInput.title, 'Enter a title.'),
  body: createTextRule(AnnouncementInput.body, 'Enter the message.'),
  imageUrl: z.string().nullable(),
  targetType: z.custom<ApiSchema<'AnnouncementTargetType'>>(),
  targetId: z.string(),
  linkType: z.custom<Link['type'] | 'none'>(),
  /** One value per link type, so that switching the type keeps what was entered. */
  linkTargets: z.object({
    session: z.string(),
    page: z.string(),
    sponsor: z.string(),
    url: z.string().trim(),
  }),
});

export type AnnouncementFormValues = z.infer<typeof announcementFieldsSchema>;

export function getAnnouncementLink({
  linkType: type,
  linkTargets,
}: Pick<AnnouncementFormValues, 'linkType' | 'linkTargets'>): Link | null {
  if (type === 'none') return null;
  if (type === 'challenges' || type === 'surveys') return { type };
  return type === 'url' ? { type, url: linkTargets.url } : { type, id: linkTargets[type] };
}

export const announcementFormSchema = announcementFieldsSchema.superRefine((values, context) => {
  const addIssue = (path: string[], message?: string) =>
    message && context.addIssue({ code: 'custom', path, message });
  const link = getAnnouncementLink(values);
  if (values.targetType === 'session' && !values.targetId)
    addIssue(['targetId'], 'Choose a session.');
  if (link && 'id' in link && !link.id)
    addIssue(['linkTargets', link.type], `Choose a ${link.type}.`);
  if (link?.type === 'url')
    addIssue(['linkTargets', 'url'], urlRule.safeParse(link.url).error?.issues[0]?.message);
});

export function createAnnouncementInput(
  values: AnnouncementFormValues,
): ApiSchema<'AnnouncementInput'> {
  const { title, body, imageUrl, targetType } = values;
  const targetId = targetType === 'session' ? values.targetId : null;
  return { title, body, imageUrl, targetType, targetId, link: getAnnouncementLink(values) };
}

/** The audience is always the default: that of a sent announcement cannot be changed. */
export function getAnnouncementFormValues(
  announcement?: ApiSchema<'Announcement'>,
): AnnouncementFormValues {
  const link = announcement?.link as Link | null | undefined;
  return {
    title: announcement?.title ?? '',
    body: announcement?.body ?? '',
    imageUrl: announcement?.imageUrl ?? null,
    targetType: 'all',
    targetId: '',
    linkType: link?.type ?? 'none',
    linkTargets: {
      session: '',
      page: '',
      sponsor: '',
      url: link?.type === 'url' ? link.url : '',
      ...(link && 'id' in link && { [link.type]: link.id }),
    },
  };
}
