import { integer, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** No `now()` default: every instant comes from the injected clock. */
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** Optimistic-lock counter, incremented by `updateVersionedRow`. */
export const versionColumn = () => integer().notNull().default(1);
