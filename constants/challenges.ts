export const CHALLENGE_KIND_LABELS = {
  qr_scan: 'Scan a code',
  meet_brothers: 'Meet brothers',
  attend_session: 'Attend sessions',
};

export const CHALLENGE_KIND_ICONS = {
  qr_scan: 'qr-code-outline',
  meet_brothers: 'people-outline',
  attend_session: 'calendar-outline',
} as const;
