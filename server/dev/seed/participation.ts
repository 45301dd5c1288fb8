import { getFirstRow } from '../../src/db/queries.ts';
import type { Demo } from './events.ts';

const LOGIN_COUNT = 4;

export function getSessionId({ sessions }: Demo, title: string): string {
  return getFirstRow(sessions.filter((session) => session.title === title)).id;
}

/** The members other than the demo logins, who are left with everything still to do. */
export function listParticipantIds({ members }: Demo): string[] {
  return members.slice(LOGIN_COUNT).map(({ id }) => id);
}

/** Turns `[2, 1]` into `[0, 0, 1]`. */
export function expandCounts(counts: number[]): number[] {
  return counts.flatMap((count, index) => Array<number>(count).fill(index));
}
