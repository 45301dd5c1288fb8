import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { matchAnyId } from '../../db/queries.ts';
import { type Registration, registrations } from '../../db/schema/events.ts';

/** The members `userIds` of an event, or all of its members when `userIds` is omitted. */
export interface MemberSelection {
  eventId: string;
  userIds?: string[];
}

export function matchRegistrations({ eventId, userIds }: MemberSelection) {
  return and(
    eq(registrations.eventId, eventId),
    userIds && matchAnyId(registrations.userId, userIds),
  );
}

/**
 * Serializes the writes to these members' connections and points until the transaction ends.
 * Locks in id order to prevent a deadlock.
 */
export function lockRegistrations(
  { database }: Context,
  members: MemberSelection,
): Promise<Registration[]> {
  return database
    .select()
    .from(registrations)
    .where(matchRegistrations(members))
    .orderBy(registrations.id)
    .for('no key update');
}
