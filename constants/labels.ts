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

export const REPORT_REASON_LABELS: Record<ApiSchema<'ReportReason'>, string> = {
  offensive: 'Offensive',
  harassment: 'Harassment',
  spam: 'Spam',
  other: 'Something else',
};

export const POLL_STATUS_TAGS = {
  draft: { label: 'Draft', tone: 'tertiary' },
  live: { label: 'Live', tone: 'error', icon: 'radio-outline' },
  closed: { label: 'Closed', tone: 'neutral' },
} as const satisfies Record<ApiSchema<'PollStatus'>, object>;

export const SURVEY_QUESTION_TYPE_LABELS: Record<ApiSchema<'SurveyQuestionType'>, string> = {
  rating: 'Rating',
  single_choice: 'Choice',
  text: 'Text',
};

/** From one star to five. */
export const RATING_LABELS = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];
