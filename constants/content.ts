import type { ApiSchema } from '@/api/types';

/** In display order. */
export const SPONSOR_TIER_LABELS: Record<ApiSchema<'SponsorTier'>, string> = {
  platinum: 'Platinum',
  gold: 'Gold',
  silver: 'Silver',
  partner: 'Partner',
};

export const PAGE_KINDS = {
  page: {
    noun: 'page',
    title: 'Page',
    tabLabel: 'Pages',
    icon: 'document-text-outline',
    tone: 'primary',
  },
  map: { noun: 'map', title: 'Map', tabLabel: 'Maps', icon: 'map-outline', tone: 'secondary' },
  attire: {
    noun: 'dress code',
    title: 'Attire',
    tabLabel: 'Attire',
    icon: 'shirt-outline',
    tone: 'tertiary',
  },
  guide: {
    noun: 'place',
    title: 'Local guide',
    tabLabel: 'Nearby',
    icon: 'location-outline',
    tone: 'primary',
  },
} as const satisfies Record<ApiSchema<'PageKind'>, object>;

export const AUDIENCE_LABELS: Record<ApiSchema<'AnnouncementTargetType'>, string> = {
  all: 'Everyone',
  in_person: 'In person',
  remote: 'Remote',
  session: 'Session',
};

const OFFICE_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';
const IMAGE_TYPE = { label: 'Image', icon: 'image-outline', tone: 'tertiary' } as const;

interface DocumentType {
  label: string;
  extension: string;
  icon:
    | 'document-outline'
    | 'document-text-outline'
    | 'grid-outline'
    | 'easel-outline'
    | 'image-outline';
  tone: 'primary' | 'secondary' | 'tertiary' | 'error';
}

/** The file types that the server accepts as documents, by MIME type. */
export const DOCUMENT_TYPES: Record<string, DocumentType> = {
  'application/pdf': { label: 'PDF', extension: 'pdf', icon: 'document-outline', tone: 'error' },
  [`${OFFICE_TYPE_PREFIX}.wordprocessingml.document`]: {
    label: 'Word',
    extension: 'docx',
    icon: 'document-text-outline',
    tone: 'secondary',
  },
  [`${OFFICE_TYPE_PREFIX}.spreadsheetml.sheet`]: {
    label: 'Excel',
    extension: 'xlsx',
    icon: 'grid-outline',
    tone: 'primary',
  },
  [`${OFFICE_TYPE_PREFIX}.presentationml.presentation`]: {
    label: 'PowerPoint',
    extension: 'pptx',
    icon: 'easel-outline',
    tone: 'tertiary',
  },
  'image/jpeg': { ...IMAGE_TYPE, extension: 'jpg' },
  'image/png': { ...IMAGE_TYPE, extension: 'png' },
  'image/webp': { ...IMAGE_TYPE, extension: 'webp' },
};
