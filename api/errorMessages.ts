import { RequestError, type RequestErrorCode } from './requestError';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

export const BADGE_SCAN_REFUSAL = 'Badge scanning is for in-person attendees.';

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

  // Printing and schedule import
  nothing_to_print: 'There is nothing of that kind to print yet.',
  schedule_unreadable: "That file can't be read. Save it as CSV or XLSX, without a password.",
  schedule_unclosed_quote:
    'A quotation mark is opened and never closed. Save the file again from your spreadsheet.',
  schedule_header_not_found:
    'No row names the columns. The file needs a title, a date, a start time and an end time, as in the template.',
  schedule_duplicate_column: 'Two columns have the same name. Rename or remove one.',
  schedule_ambiguous_dates:
    "The dates could be day/month or month/day. Write them like 2027-07-15, or check the event's dates.",
  schedule_ambiguous_times:
    'The times could be morning or afternoon. Add AM and PM, or use a 24-hour clock.',
  schedule_too_many_rows: 'A schedule can have at most 5,000 rows.',

  // Content and notifications

  // Badges, connections and challenges
  scan_code_not_found: 'Check the code, or ask staff for a current one.',
  different_event: 'This code belongs to a different event.',
  badge_scan_not_allowed: BADGE_SCAN_REFUSAL,
  badge_owner_not_on_site: BADGE_SCAN_REFUSAL,
  badge_code_required: "Scan a member's badge to check him in.",
  member_is_remote: 'Switch him to in person under Members, then check him in.',
  session_check_in_closed: 'Check-in runs from 15 minutes before a session until it ends.',
  self_connection: "Scan another brother's badge to connect.",
  connection_not_pending: 'This request is no longer open.',
  no_eligible_members: 'Nobody is eligible for this drawing yet.',
  own_role_locked: 'Ask another staff member to change your role.',

  // Live sessions and moderation
  poll_not_live: "This poll has closed, so your vote wasn't counted.",
  poll_frozen: "This poll has been opened, so its wording can't change.",
  survey_frozen: 'Members have started answering, so only the title can change.',
  survey_changed: 'Staff just edited this survey. Check your answers and send them again.',
  survey_already_answered: "You've already answered this survey.",
  virtual_room_closed: 'The room is open from 10 minutes before the session until it ends.',
};

/** The text that a member sees for a failed request. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof RequestError && ERROR_MESSAGES[error.code]) || FALLBACK_MESSAGE;
}
