import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { FOREIGN_KEY_VIOLATION, getErrorCode, isDatabaseUnavailableError } from '../db/errors.ts';
import { type ErrorCode, STATUS_BY_ERROR_CODE } from './errorCodes.ts';

/** RFC 9457 problem details. */
export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    detail: z.string(),
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    fieldErrors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
    retryAfterSeconds: z.int().optional(),
    /** Set with `attendance_mode_required`, so that the app can name the event when it asks. */
    eventName: z.string().optional(),
    /** The row of an imported file that caused the error. */
    rowNumber: z.int().optional(),
  })
  .meta({ id: 'Problem' });

type ProblemExtensions = Omit<
  z.infer<typeof problemSchema>,
  'title' | 'status' | 'detail' | 'code'
>;

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    detail: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
  }
}

export function createValidationError(path: string, message: string): ApiError {
  return new ApiError('validation_failed', `${path}: ${message}`, {
    fieldErrors: [{ path, message }],
  });
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable', {
      retryAfterSeconds: 2,
    });
  }
  if (getErrorCode(error) === FOREIGN_KEY_VIOLATION) {
    return new ApiError('not_found', 'A referenced record was deleted during the request');
  }
  // Express and its body parser mark client errors with a 4xx `status`.
  const status = (error as { status?: number } | undefined)?.status ?? 500;
  if (status === 413) return new ApiError('payload_too_large', 'The request body is too large');
  if (status === 404) return new ApiError('not_found', 'The file does not exist');
  if (status < 500) return new ApiError('validation_failed', 'The request is malformed');
  return new ApiError('internal_error', 'The server failed to process the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error, request, response, _next) => {
    const { code, message, extensions } = convertToApiError(error);
    const status = STATUS_BY_ERROR_CODE[code];
    if (status >= 500) logger.error({ err: error, path: request.path }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (extensions.retryAfterSeconds)
      response.set('Retry-After', `${extensions.retryAfterSeconds}`);
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, detail: message, code, ...extensions });
  };
}
