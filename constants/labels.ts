import type { ApiSchema } from '@/api/types';

export const EVENT_MODE_LABELS: Record<ApiSchema<'EventMode'>, string> = {
  in_person: 'In person',
  hybrid: 'Hybrid',
  virtual: 'Virtual',
};

export const ATTENDANCE_MODE_LABELS: Record<ApiSchema<'AttendanceMode'>, string> = {
  in_person: 'In person',
  remote: 'Remote',
};

export const SOCIAL_LINK_TYPES = {
  linkedin: { label: 'LinkedIn', icon: 'logo-linkedin' },
  instagram: { label: 'Instagram', icon: 'logo-instagram' },
  x: { label: 'X', icon: 'logo-x' },
  facebook: { label: 'Facebook', icon: 'logo-facebook' },
  website: { label: 'Website', icon: 'globe-outline' },
} as const satisfies Record<ApiSchema<'SocialLinkType'>, unknown>;
