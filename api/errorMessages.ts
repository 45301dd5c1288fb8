import { RequestError, type RequestErrorCode } from './requestError';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const ERROR_MESSAGES: Partial<Record<RequestErrorCode, string>> = {
  // Any request
  network_error: "We can't reach Conclave. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  service_unavailable: 'Conclave is briefly unavailable. Try again in a moment.',
  rate_limited: 'Too many tries. Wait a little and try again.',
  validation_failed: "Some of that isn't valid. Check it and try again.",
  invalid_reference: 'Something you picked is no longer available. Pick it again.',
  not_found: 'This is no longer available.',
  unauthenticated: 'Please sign in again.',
  staff_required: 'Only staff can do that.',
  stale_version: 'Someone else edited this while you had it open.',
  payload_too_large: 'That file is too large.',
  unsupported_file_type: "That kind of file isn't supported.",
  list_limit_reached: 'This event has reached its limit for these. Delete one to add another.',

  // Sign-in and events
  invalid_authorization_code: "Sign-in didn't finish in time. Please try again.",
  event_code_not_found: 'Code not found',
  membership_required: "You're not a member of this event.",
  registration_required: 'Join this event as an attendee first.',
  member_removed: 'Staff removed you from this event. Contact them to find out more.',
  attendance_mode_locked: "You're already checked in. Ask staff to change how you attend.",
  in_person_required: 'This is for in-person attendees.',

  // Content and notifications

  // Badges, connections and challenges

  // Live sessions and moderation
};

/** The text that a member sees for a failed request. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof RequestError && ERROR_MESSAGES[error.code]) || FALLBACK_MESSAGE;
}
