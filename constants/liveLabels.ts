import type { ApiSchema } from '@/api/types';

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
