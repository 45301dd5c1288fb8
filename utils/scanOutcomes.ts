import { getErrorMessage } from '@/api/errorMessages';
import { isRefusal, RequestError, type RequestErrorCode } from '@/api/requestError';
import type { ApiSchema } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/palette';
import { formatCount } from './text';
import { formatDayAndTime } from './time';

type ScanResult = ApiSchema<'ScanResult'>;
type ResultOf<Outcome> = Extract<ScanResult, { outcome: Outcome }>;

/** How a scan's result or failure is presented. */
export interface ScanOutcome {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
  member?: ApiSchema<'MemberSummary'>;
  earnedPoints?: number;
  /** The request never reached a decision, so the same code may succeed. */
  isRetryable?: boolean;
}

const SUCCESS_STYLE = { icon: 'checkmark', tone: 'accent' } as const;
const REPEAT_STYLE = { icon: 'checkmark-done', tone: 'tertiary' } as const;

const FAILURE_STYLES: Partial<Record<RequestErrorCode, { title: string; icon: IconName }>> = {
  scan_code_not_found: { title: 'Code not found', icon: 'help' },
  validation_failed: { title: 'Code not found', icon: 'help' },
  different_event: { title: 'Wrong event', icon: 'swap-horizontal' },
  badge_scan_not_allowed: { title: 'Check in first', icon: 'location' },
  badge_owner_not_on_site: { title: "He isn't checked in", icon: 'location' },
  self_connection: { title: "That's your badge", icon: 'person' },
  session_check_in_closed: { title: "Check-in isn't open", icon: 'time' },
  badge_code_required: { title: 'Not a badge', icon: 'qr-code' },
  member_is_remote: { title: 'Registered as remote', icon: 'videocam' },
};

export function describeConnection(
  connection: ApiSchema<'Connection'>,
  isRepeat: boolean,
): ScanOutcome {
  const member = connection.attendee;
  if (connection.status === 'accepted') {
    const message = "You can see each other's links.";
    return isRepeat
      ? { ...REPEAT_STYLE, member, message, title: 'Already connected' }
      : { ...SUCCESS_STYLE, member, message, title: "You're connected" };
  }
  return {
    member,
    title: isRepeat ? 'Already requested' : 'Request sent',
    message: "You're connected once he accepts, or scans your badge.",
    icon: 'paper-plane',
    tone: 'secondary',
  };
}

export function describePoints({ totalPoints, isQualified }: ApiSchema<'Points'>): string {
  const total = `You have ${formatCount(totalPoints, 'point')}.`;
  return isQualified ? `${total} You're in the drawing!` : total;
}

function describeChallenge(result: ResultOf<'challenge'>): ScanOutcome {
  const message = `${result.title}\n${describePoints(result)}`;
  return result.isRepeat
    ? { ...REPEAT_STYLE, message, title: 'Already completed' }
    : {
        icon: 'trophy',
        tone: 'gold',
        message,
        title: 'Challenge complete',
        earnedPoints: result.points,
      };
}

function describeCheckIn(
  result: ResultOf<'event_check_in' | 'session_check_in'>,
  nowMs: number,
  timeZone: string,
): ScanOutcome {
  const { member, isRepeat } = result;
  const isSession = result.outcome === 'session_check_in';
  const checkedInAt = isSession ? result.checkedInAt : member.registration.checkedInAt;
  const time = formatDayAndTime(checkedInAt ?? nowMs, nowMs, timeZone);
  const message = isSession ? `${result.sessionTitle}\n${time}` : time;
  return isRepeat
    ? { ...REPEAT_STYLE, member, message, title: 'Already checked in' }
    : { ...SUCCESS_STYLE, member, message, title: 'Checked in' };
}

export function describeScanResult(
  result: ScanResult,
  nowMs: number,
  timeZone: string,
): ScanOutcome {
  if (result.outcome === 'connection')
    return describeConnection(result.connection, result.isRepeat);
  if (result.outcome === 'challenge') return describeChallenge(result);
  return describeCheckIn(result, nowMs, timeZone);
}

export function describeScanFailure(error: unknown): ScanOutcome {
  const style = error instanceof RequestError ? FAILURE_STYLES[error.code] : undefined;
  return {
    title: "That didn't go through",
    icon: 'alert',
    ...style,
    message: getErrorMessage(error),
    tone: 'error',
    isRetryable: !isRefusal(error),
  };
}
