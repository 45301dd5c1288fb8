import DataLoader from 'dataloader';
import { and, eq, getTableName, type InferSelectModel, Placeholder, sql } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { groupBy } from 'es-toolkit';
import { ApiError } from '../http/errors.ts';
import type { Database } from './client.ts';

/** Keeps a multi-row INSERT under PostgreSQL's limit of 65,535 parameters. */
export const INSERT_BATCH_SIZE = 1000;

export type EventScopedTable = PgTable & { id: PgColumn; eventId: PgColumn };
type VersionedTable = PgTable & { id: PgColumn; version: PgColumn };

/** Returns the first row of a result that has one unless a concurrent request deleted it. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError('not_found', 'The record no longer exists');
  return row;
}

/** `column = any(ids)`. Unlike `inArray`, it binds one parameter whatever the length of `ids`. */
export function matchAnyId(column: PgColumn, ids: readonly string[] | Placeholder) {
  return sql`${column} = any(${ids instanceof Placeholder ? ids : sql.param(ids)}::uuid[])`;
}

/** Applies `changes`, or throws `stale_version` when `expectedVersion` is set and outdated. */
export async function updateVersionedRow<Table extends VersionedTable>(
  database: Database,
  table: Table,
  { id, expectedVersion }: { id: string; expectedVersion: number | undefined },
  changes: PgUpdateSetSource<Table>,
): Promise<InferSelectModel<Table>> {
  const isExpectedVersion =
    expectedVersion === undefined ? undefined : eq(table.version, expectedVersion);
  const rows = (await database
    .update(table)
    .set({ ...changes, version: sql`${table.version} + 1` })
    .where(and(eq(table.id, id), isExpectedVersion))
    .returning()) as InferSelectModel<Table>[];
  if (rows.length === 0 && expectedVersion !== undefined) {
    throw new ApiError(
      'stale_version',
      `version ${expectedVersion} of ${getTableName(table)} row ${id} is outdated`,
    );
  }
  return getFirstRow(rows);
}

/** Throws `invalid_reference` unless every id is a row of `table` in the event. */
export async function assertRowsInEvent(
  database: Database,
  table: EventScopedTable,
  eventId: string,
  ids: readonly string[],
): Promise<void> {
  const rows = await database
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.eventId, eventId), matchAnyId(table.id, ids)));
  const existingIds = new Set(rows.map((row) => row.id));
  const missingId = ids.find((id) => !existingIds.has(id));
  if (missingId) {
    throw new ApiError(
      'invalid_reference',
      `${getTableName(table)} row ${missingId} does not belong to event ${eventId}`,
    );
  }
}

/** Throws `list_limit_reached` when the event already has `maxCount` rows in `table`. */
export async function assertBelowListLimit(
  database: Database,
  table: EventScopedTable,
  eventId: string,
  maxCount: number,
): Promise<void> {
  if ((await database.$count(table, eq(table.eventId, eventId))) >= maxCount) {
    throw new ApiError(
      'list_limit_reached',
      `event ${eventId} has reached the limit of ${maxCount} ${getTableName(table)} rows`,
    );
  }
}

/**
 * Merges the calls made in one event-loop iteration into a single call of `loadBatch`, which
 * returns one value per key, in order. Nothing is cached between batches.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<(Value | Error)[]>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize: 500,
    batchScheduleFn: setImmediate,
  });
  return (key) => loader.load(key);
}

/** A batch loader over a prepared query with the placeholder `ids`. It yields each id's rows. */
export function createRowLoader<Row>(
  query: { execute(values: { ids: readonly string[] }): Promise<Row[]> },
  getId: (row: Row) => string,
): (id: string) => Promise<Row[]> {
  return createBatchLoader(async (ids: readonly string[]) => {
    const rowsById = groupBy(await query.execute({ ids }), getId);
    return ids.map((id) => rowsById[id] ?? []);
  });
}
