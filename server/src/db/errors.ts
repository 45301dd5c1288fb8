import { DrizzleQueryError } from 'drizzle-orm';

export const UNIQUE_VIOLATION = '23505';
export const FOREIGN_KEY_VIOLATION = '23503';
export const DEADLOCK_DETECTED = '40P01';

/** SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), and socket errors. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOST)/;
/** node-postgres raises these without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** Returns the driver's error. Drizzle's wrapper has the query parameters in its message. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getErrorCode(error: unknown): string | undefined {
  return (unwrapQueryError(error) as NodeJS.ErrnoException | undefined)?.code;
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return (
    UNAVAILABLE_CODE_PATTERN.test(getErrorCode(error) ?? '') ||
    (cause instanceof Error && UNAVAILABLE_MESSAGE_PATTERN.test(cause.message))
  );
}
