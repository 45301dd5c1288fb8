import type { ApiSchema } from '@/api/types';
import { compareStrings } from './collections';
import { createSearchMatcher, normalizeSearchText } from './search';
import { getDayKey, HOUR_MS } from './time';

type Session = ApiSchema<'Session'>;

/** Sessions longer than this, such as an exhibit hall, do not decide where the schedule opens. */
const MAX_ANCHOR_DURATION_MS = 3 * HOUR_MS;

export type ScheduleRow =
  | { type: 'day' | 'time'; key: string; startsAt: string }
  | { type: 'session'; key: string; session: Session };

export function compareSessions(left: Session, right: Session): number {
  return (
    compareStrings(left.startsAt, right.startsAt) ||
    compareStrings(left.endsAt, right.endsAt) ||
    compareStrings(left.title, right.title)
  );
}

/** Organizers list several tracks in one field, as in "DIY, Tech". */
export function getTrackNames({ track }: Pick<Session, 'track'>): string[] {
  return track?.split(/\s*[,;]\s*/).filter(Boolean) ?? [];
}

export function listTracks(sessions: Session[]): string[] {
  const trackFields = [...new Set(sessions.map(({ track }) => track))];
  return [...new Set(trackFields.flatMap((track) => getTrackNames({ track })))].sort();
}

export function formatSpeakerNames(session: Session, speakerNames: Map<string, string>): string {
  return session.speakerIds.flatMap((id) => speakerNames.get(id) ?? []).join(', ');
}

/** Groups sorted sessions by the calendar day of their start. */
export function groupSessionsByDay(sessions: Session[], timeZone: string): Map<string, Session[]> {
  const sessionsByDay = new Map<string, Session[]>();
  let daySessions: Session[] = [];
  for (const session of sessions) {
    // Parallel sessions share a start, whose day is worked out once.
    if (session.startsAt !== daySessions.at(-1)?.startsAt) {
      const dayKey = getDayKey(session.startsAt, timeZone);
      daySessions = sessionsByDay.get(dayKey) ?? [];
      sessionsByDay.set(dayKey, daySessions);
    }
    daySessions.push(session);
  }
  return sessionsByDay;
}

/** Returns a search over `sessions`. Their text is normalized once, on the first query. */
export function createSessionSearch(sessions: Session[], speakerNames: Map<string, string>) {
  let searchTexts: string[] | undefined;
  return (query: string): Session[] => {
    searchTexts ??= sessions.map((session) => {
      const { title, room, track, description } = session;
      const names = formatSpeakerNames(session, speakerNames);
      return normalizeSearchText([title, names, room, track, description].join(' '));
    });
    const isMatch = createSearchMatcher(query);
    return sessions.filter((_session, index) => isMatch(searchTexts?.[index] ?? ''));
  };
}

/** Interleaves sorted sessions with a header for each start time and, optionally, each day. */
export function createScheduleRows(sessions: Session[], dayHeaderTimeZone?: string): ScheduleRow[] {
  const rows: ScheduleRow[] = [];
  let previousStart: string | undefined;
  let previousDayKey: string | undefined;
  for (const session of sessions) {
    const { startsAt } = session;
    if (startsAt !== previousStart) {
      const dayKey = dayHeaderTimeZone && getDayKey(startsAt, dayHeaderTimeZone);
      if (dayKey && dayKey !== previousDayKey) rows.push({ type: 'day', key: dayKey, startsAt });
      rows.push({ type: 'time', key: startsAt, startsAt });
      previousStart = startsAt;
      previousDayKey = dayKey;
    }
    rows.push({ type: 'session', key: session.id, session });
  }
  return rows;
}

/** The earliest session that is in progress or still to come. */
export function findCurrentSession(sessions: Session[], nowMs: number): Session | undefined {
  const nowText = new Date(nowMs).toISOString();
  return sessions.find(
    ({ startsAt, endsAt }) =>
      endsAt > nowText && Date.parse(startsAt) > nowMs - MAX_ANCHOR_DURATION_MS,
  );
}

/** Maps the id of each overlapping session to the sessions it overlaps. Takes sorted sessions. */
export function findOverlaps(sessions: Session[]): Map<string, Session[]> {
  const overlaps = new Map<string, Session[]>();
  const addOverlap = ({ id }: Session, other: Session) =>
    overlaps.set(id, [...(overlaps.get(id) ?? []), other]);
  let runningSessions: Session[] = [];
  for (const session of sessions.filter(({ isCancelled }) => !isCancelled)) {
    // Strictly later, so that back-to-back sessions do not overlap.
    runningSessions = runningSessions.filter(({ endsAt }) => endsAt > session.startsAt);
    for (const runningSession of runningSessions) {
      addOverlap(session, runningSession);
      addOverlap(runningSession, session);
    }
    runningSessions.push(session);
  }
  return overlaps;
}

/** The next starred session, or when there is none the next session of the schedule. */
export function findUpNextSession(sessions: Session[], starredIds: Set<string>, nowMs: number) {
  const nowText = new Date(nowMs).toISOString();
  const upcoming = sessions.filter(
    ({ startsAt, isCancelled }) => startsAt > nowText && !isCancelled,
  );
  return upcoming.find(({ id }) => starredIds.has(id)) ?? upcoming[0];
}
