import { normalizeSearchText } from '../../utils/text.ts';
import type { SessionWithSpeakers } from '../schedule/queries.ts';
import { getNaturalKey, type SessionRow } from './rows.ts';

type Matchable = Pick<SessionRow, 'externalId' | 'title' | 'startsAt' | 'room'>;

/** In order of confidence. A stage pairs a row and a session only if each is alone with its key. */
const KEY_FUNCTIONS: ((item: Matchable) => string | null | undefined)[] = [
  ({ externalId }) => externalId,
  getNaturalKey,
  ({ title, startsAt }) => getNaturalKey({ title, startsAt }),
  ({ title }) => normalizeSearchText(title),
];

function groupByKey<Item extends Matchable>(
  items: Iterable<Item>,
  getKey: (typeof KEY_FUNCTIONS)[number],
) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** Pairs the file's rows with stored sessions, and returns the sessions that no row matched. */
export function matchSessions(rows: SessionRow[], sessions: SessionWithSpeakers[]) {
  const sessionByRow = new Map<SessionRow, SessionWithSpeakers>();
  const unmatchedSessions = new Set(sessions);

  for (const getKey of KEY_FUNCTIONS) {
    const sessionGroups = groupByKey(unmatchedSessions, getKey);
    const rowGroups = groupByKey(
      rows.filter((row) => !sessionByRow.has(row)),
      getKey,
    );
    for (const [key, [row, ...otherRows]] of rowGroups) {
      const [session, ...otherSessions] = sessionGroups.get(key) ?? [];
      // Stored twins with the same title, start and room are interchangeable, so either matches.
      const isAmbiguous =
        otherRows.length > 0 || (otherSessions.length > 0 && getKey !== getNaturalKey);
      if (!row || !session || isAmbiguous) continue;
      sessionByRow.set(row, session);
      unmatchedSessions.delete(session);
    }
  }
  return { sessionByRow, unmatchedSessions: [...unmatchedSessions] };
}
