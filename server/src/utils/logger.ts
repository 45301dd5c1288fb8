import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';
import { getErrorCode, unwrapQueryError } from '../db/errors.ts';

/** An allowlist, because a PostgreSQL error's `detail` and `where` fields hold row values. */
export function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  return {
    type: cause.name,
    code: getErrorCode(cause),
    message: cause.message,
    stack: cause.stack,
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      hooks: {
        // Without a message, pino would log `err.message` as it is, bypassing the serializer.
        logMethod(parameters, method) {
          const [fields, message = ''] = parameters;
          method.apply(this, typeof fields === 'object' ? [fields, message] : parameters);
        },
      },
    },
    destination ?? pino.destination({ sync: false }),
  );
}
