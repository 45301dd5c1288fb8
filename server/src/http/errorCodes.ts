/** Every problem `code` with its HTTP status. Codes are stable: the app maps them to user text. */
export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_reference: 400,
  invalid_redirect_uri: 400,
  invalid_authorization_code: 400,
  unauthenticated: 401,
  staff_required: 403,
  membership_required: 403,
  registration_required: 403,
  member_removed: 403,
  in_person_required: 403,
  not_found: 404,
  event_code_not_found: 404,
  stale_version: 409,
  attendance_mode_required: 409,
  attendance_mode_locked: 409,
  payload_too_large: 413,
  list_limit_reached: 413,
  unsupported_file_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
